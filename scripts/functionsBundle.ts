import { join } from 'node:path';
import type { BuildOptions } from 'esbuild';
import { dependencies } from '../backend/package.json';

/** Bundles a folder's index.ts into its lib/, with the domain inlined. */
export function functionsBundle(folder: string) {
  return {
    entryPoints: [join(folder, 'index.ts')],
    outfile: join(folder, 'lib/index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    // The cloud installs these itself.
    external: Object.keys(dependencies),
    sourcemap: true,
  } satisfies BuildOptions;
}

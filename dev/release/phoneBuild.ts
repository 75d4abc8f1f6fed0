// The steps of a phone's release build that need neither Xcode nor the Android SDK.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { z } from 'zod';

export const platforms = ['android', 'ios'] as const;
export type Platform = (typeof platforms)[number];

const OUTPUT = 'build/release';

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

const autolinkingSchema = z.object({
  dependencies: z.record(
    z.string(),
    z.object({
      name: z.string(),
      platforms: z.record(z.enum(platforms), z.object({}).nullable()),
    }),
  ),
});

function reactNative(...args: string[]): string {
  return execFileSync('react-native', args, { encoding: 'utf8' });
}

/** A platform is null where autolinking found no code for it. */
export function nativeLibraries() {
  const config = autolinkingSchema.parse(JSON.parse(reactNative('config')));
  return Object.values(config.dependencies);
}

export function bundleApp(platform: Platform) {
  mkdirSync(OUTPUT, { recursive: true });
  const file = `${OUTPUT}/${platform}.jsbundle`;
  reactNative(
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    // As Gradle and Xcode do for Hermes.
    '--minify=false',
    '--max-workers=2',
    `--bundle-output=${file}`,
    `--sourcemap-output=${file}.map`,
  );
  const { sources } = sourceMapSchema.parse(
    JSON.parse(readFileSync(`${file}.map`, 'utf8')),
  );
  return { file, sources };
}

export function compileWithHermes(bundle: string): { bytes: number } {
  const host = process.platform === 'darwin' ? 'osx' : 'linux64';
  const bytecode = `${bundle}.hbc`;
  execFileSync(`node_modules/hermes-compiler/hermesc/${host}-bin/hermesc`, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bytecode}`,
    bundle,
  ]);
  return { bytes: statSync(bytecode).size };
}

import { execFile } from 'node:child_process';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import type { Precision } from '@kervan/domain/routes/route';
import { engineConfig } from '../../backend/routing/engine';
import { tilesIn } from '../../backend/routing/generated';

/** Builds Valhalla's tiles from an OpenStreetMap file into `tilesIn(workDir)`. */
export async function buildTiles(
  osmFile: string,
  workDir: string,
  precision: Precision,
): Promise<void> {
  const tileDir = tilesIn(workDir);
  const configFile = path.join(workDir, 'valhalla.json');
  await mkdir(tileDir, { recursive: true });
  await writeFile(configFile, JSON.stringify(engineConfig(tileDir, precision)));
  await promisify(execFile)(
    'npx',
    [
      '--no',
      '--',
      'valhalla',
      'build_tiles',
      '-c',
      configFile,
      path.resolve(osmFile),
    ],
    { cwd: __dirname },
  );

  const built = await readdir(tileDir, { recursive: true });
  if (!built.some(name => name.endsWith('.gph'))) {
    throw new Error(`${osmFile} holds no roads.`);
  }
}

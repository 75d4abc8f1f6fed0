import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { readGenerated, ROADS, tilesIn } from '../../backend/routing/generated';

const ROOT = path.resolve(__dirname, '../..');
export const GENERATED_DIR = path.join(ROOT, 'backend/generated');

const SOURCE_FOLDERS = ['scripts/roads', 'backend/routing', 'backend/places'];
const SOURCE_FILES = ['backend/gates/gates.json', 'backend/package.json'];

function fingerprintOfSources(): string {
  const inFolders = SOURCE_FOLDERS.flatMap(folder =>
    readdirSync(path.join(ROOT, folder), { recursive: true, encoding: 'utf8' })
      .filter(name => path.extname(name) !== '' && !name.endsWith('.test.ts'))
      .map(name => path.join(folder, name)),
  );
  const hash = createHash('sha256');
  for (const file of [...SOURCE_FILES, ...inFolders].sort()) {
    hash.update(readFileSync(path.join(ROOT, file)));
  }
  return hash.digest('hex');
}

const stampIn = (generatedDir: string) =>
  path.join(generatedDir, 'sources.sha256');

/** Replaces whatever roads there are: by an extract's, or without one by the default network. */
export async function replaceRoads(
  extract: string | null,
  generatedDir = GENERATED_DIR,
): Promise<void> {
  const { buildRoads } = await import('./build');
  await buildRoads(generatedDir, extract);
  writeFileSync(stampIn(generatedDir), fingerprintOfSources());
}

/** Builds what is missing or out of date. Real roads are never replaced. */
export async function ensureRoads(generatedDir = GENERATED_DIR): Promise<void> {
  const stamp = stampIn(generatedDir);
  const built = [
    tilesIn(generatedDir),
    path.join(generatedDir, ROADS.name),
  ].every(existsSync);
  if (
    built &&
    existsSync(stamp) &&
    readFileSync(stamp, 'utf8') === fingerprintOfSources()
  ) {
    return;
  }
  // An older build's links may no longer fit the schema.
  const kindOfRoads = {
    ...ROADS,
    schema: ROADS.schema.pick({ precision: true }),
  };
  if (
    built &&
    (await readGenerated(generatedDir, kindOfRoads)).precision === 'street'
  ) {
    const { refreshAroundRealRoads } = await import('./build');
    await refreshAroundRealRoads(generatedDir);
    writeFileSync(stamp, fingerprintOfSources());
  } else {
    await replaceRoads(null, generatedDir);
  }
}

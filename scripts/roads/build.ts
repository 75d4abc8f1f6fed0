// Builds everything in the generated folder. It is made beside the old files
// and moved over them at the end, so a failed build changes nothing.
import { mkdir, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  AMENITIES,
  DETOURS,
  ROADS,
  tilesIn,
  TOWNS,
  type GazetteerTown,
  type GeneratedFile,
} from '../../backend/routing/generated';
import { readAmenities } from './amenities';
import { measureDetours } from './detours';
import { buildGazetteer } from './gazetteer';
import { layOutNetwork, readNetwork } from './network';
import { toOsmXml } from './osmXml';
import { buildTiles } from './tiles';

async function write<T>(
  folder: string,
  { name, schema }: GeneratedFile<T>,
  content: T,
): Promise<void> {
  await writeFile(
    path.join(folder, name),
    JSON.stringify(schema.parse(content)),
  );
}

async function buildDefaultNetwork(
  workDir: string,
  towns: GazetteerTown[],
): Promise<void> {
  const links = await layOutNetwork(await readNetwork(), towns);
  const osmFile = path.join(workDir, 'network.osm');
  await writeFile(
    osmFile,
    toOsmXml(links.map(({ from, to, tags }) => ({ points: [from, to], tags }))),
  );
  await buildTiles(osmFile, workDir, 'approximate');
  await write(workDir, ROADS, { precision: 'approximate', links });
  await write(workDir, AMENITIES, []);
}

async function buildExtract(workDir: string, extract: string): Promise<void> {
  await buildTiles(extract, workDir, 'street');
  await write(workDir, ROADS, { precision: 'street', links: [] });
  await write(workDir, AMENITIES, await readAmenities(extract));
}

/** Builds real roads from an OpenStreetMap extract, or without one the default network. */
export async function buildRoads(
  generatedDir: string,
  extract: string | null,
): Promise<void> {
  await mkdir(generatedDir, { recursive: true });
  const workDir = await mkdtemp(path.join(generatedDir, 'building-'));
  try {
    const towns = await buildGazetteer();
    await write(workDir, TOWNS, towns);
    await (extract
      ? buildExtract(workDir, extract)
      : buildDefaultNetwork(workDir, towns));
    await write(workDir, DETOURS, await measureDetours(workDir));

    await rm(tilesIn(generatedDir), { recursive: true, force: true });
    await rename(tilesIn(workDir), tilesIn(generatedDir));
    for (const { name } of [ROADS, TOWNS, AMENITIES, DETOURS]) {
      await rename(path.join(workDir, name), path.join(generatedDir, name));
    }
  } finally {
    await rm(workDir, { recursive: true, force: true });
  }
}

/** Renews what does not come from the extract, and leaves its roads alone. */
export async function refreshAroundRealRoads(
  generatedDir: string,
): Promise<void> {
  await write(generatedDir, TOWNS, await buildGazetteer());
  await write(generatedDir, DETOURS, await measureDetours(generatedDir));
}

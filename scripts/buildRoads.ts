import { existsSync } from 'node:fs';
import { program } from 'commander';
import { amenityKindSchema } from '@kervan/domain/routes/requests';
import { AMENITIES, readGenerated, ROADS } from '../backend/routing/generated';
import { run } from './project';
import { ensureRoads, GENERATED_DIR, replaceRoads } from './roads/ensureRoads';

async function describeRoads(): Promise<string> {
  const { precision } = await readGenerated(GENERATED_DIR, ROADS);
  if (precision === 'approximate') {
    return 'The default road network is ready.';
  }
  const amenities = await readGenerated(GENERATED_DIR, AMENITIES);
  const counts = amenityKindSchema.options.map(
    kind =>
      `${kind}: ${amenities.filter(amenity => amenity.kind === kind).length}`,
  );
  return `Real roads are ready (${counts.join(', ')}). "npm run roads:build -- --default" returns to the default network.`;
}

async function build(extract: string | undefined, options: { default?: true }) {
  if (extract && options.default) {
    throw new Error('Give either an extract or --default.');
  }
  // Valhalla tells the format by the name.
  if (extract && !/\.(pbf|osm)$/.test(extract)) {
    throw new Error(`The name of ${extract} must end in .osm.pbf or .osm.`);
  }
  if (extract && !existsSync(extract)) {
    throw new Error(`There is no file ${extract}.`);
  }
  await (extract || options.default
    ? replaceRoads(extract ?? null)
    : ensureRoads());
  console.log(await describeRoads());
}

run(
  program
    .name('npm run roads:build --')
    .description(
      'Builds the roads and the list of towns that the functions use.',
    )
    .argument(
      '[extract]',
      'an OpenStreetMap file (.osm.pbf or .osm) to build real roads from',
    )
    .option('--default', 'replace real roads by the default network')
    .action(build),
);

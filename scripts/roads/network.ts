// Lays out the default network: straight links between the towns of each road,
// tagged as OpenStreetMap would tag them.
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { pairs, range } from 'd3-array';
import { pointAlong } from '@kervan/domain/geometry';
import type { Town } from '@kervan/domain/routes/route';
import type { GazetteerTown, Link } from '../../backend/routing/generated';
import {
  openCountryFinder,
  type CountryFinder,
} from '../../backend/routing/roads';
import {
  parseNetwork,
  type NetworkText,
  type Road,
  type RoadKind,
} from './networkText';
import type { Tags } from './osmXml';
import { townLookup } from './townLookup';

export type TaggedLink = Link & { tags: Tags };

/** The speeds are a car's average in light traffic. */
const KINDS: Record<
  RoadKind,
  { highway: string; kmh: number; extraPercent: number }
> = {
  motorway: { highway: 'motorway', kmh: 110, extraPercent: 7 },
  expressway: { highway: 'trunk', kmh: 92, extraPercent: 8 },
  main: { highway: 'primary', kmh: 68, extraPercent: 12 },
  minor: { highway: 'secondary', kmh: 52, extraPercent: 18 },
};
const NETWORK_DIR = path.join(__dirname, 'network');

export async function readNetwork(): Promise<NetworkText[]> {
  const names = (await readdir(NETWORK_DIR))
    .filter(name => name.endsWith('.txt'))
    .sort();
  return Promise.all(
    names.map(async name =>
      parseNetwork(name, await readFile(path.join(NETWORK_DIR, name), 'utf8')),
    ),
  );
}

function tagsOf({ kind, number, toll, light }: Road, bend: number): Tags {
  return {
    highway: KINDS[kind].highway,
    oneway: 'no',
    // The speed along the straight line. Unlike maxspeed, it claims no posted limit.
    'maxspeed:practical': (KINDS[kind].kmh / bend).toFixed(0),
    ...(number && { ref: number }),
    ...(toll && { toll: 'yes' }),
    ...(light && { hgv: 'no', bus: 'no' }),
  };
}

/** A link into another country is cut in two at the border. */
function sidesOfBorder(from: Town, to: Town, countryAt: CountryFinder) {
  if (from.country === to.country) {
    return [{ from, to, country: from.country }];
  }
  const along = (percent: number) => pointAlong({ from, to }, percent / 100);
  const border = along(
    range(1, 99).find(percent => countryAt(along(percent)) === to.country) ??
      99,
  );
  return [
    { from, to: border, country: from.country },
    { from: border, to, country: to.country },
  ];
}

function linksOf(
  road: Road,
  chain: Town[],
  countryAt: CountryFinder,
): TaggedLink[] {
  const bend = 1 + (road.extraPercent ?? KINDS[road.kind].extraPercent) / 100;
  return pairs(chain)
    .flatMap(([from, to]) => sidesOfBorder(from, to, countryAt))
    .map(side => ({
      ...side,
      bend,
      road: road.number,
      motorway: road.kind === 'motorway',
      toll: road.toll,
      tags: tagsOf(road, bend),
    }));
}

/** Throws one error that lists every unknown or ambiguous town. */
export async function layOutNetwork(
  texts: NetworkText[],
  towns: GazetteerTown[],
): Promise<TaggedLink[]> {
  const countryAt = await openCountryFinder();
  const lookUp = townLookup(
    towns,
    texts.flatMap(({ points }) => points),
  );
  const problems: string[] = [];

  const chainOf = (road: Road) =>
    road.chain.flatMap(name => {
      try {
        return lookUp(name, road.country);
      } catch (error) {
        problems.push(
          `${road.source}: ${error instanceof Error ? error.message : error}`,
        );
        return [];
      }
    });

  const links = texts
    .flatMap(({ roads }) => roads)
    .flatMap(road => linksOf(road, chainOf(road), countryAt));
  if (problems.length > 0) {
    throw new Error(problems.join('\n'));
  }
  return links;
}

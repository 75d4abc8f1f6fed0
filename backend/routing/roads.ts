// The built roads, and the few things in which real ones and the default
// network differ.
import { least, rollup } from 'd3-array';
import { countrySchema, type Country } from '@kervan/domain/countries';
import type { Point } from '@kervan/domain/geo';
import { pointAlong, project, type Segment } from '@kervan/domain/geometry';
import type { Precision } from '@kervan/domain/routes/route';
import { bundledGates } from '../gates/catalogue';
import { barrierAt } from './barriers';
import { openEngine, type Engine, type Ring } from './engine';
import { readGenerated, ROADS, tilesIn, type Link } from './generated';

/** A place further than this from the default network is outside the covered area. */
const REACH_KM = 100;

/** Null at sea and in countries that Kervan does not cover. */
export type CountryFinder = (point: Point) => Country | null;

type RoadFacts = Partial<Pick<Link, 'road' | 'motorway' | 'toll'>> & {
  country: Country | null;
  bend: number;
};

interface Network {
  /** What keeps a leg from passing a gate. The default network has a gap at each. */
  barriers: Ring[];
  /** Where to start looking for a road from this place. Null if none is in reach. */
  accessTo(place: Point, country: Country): Promise<Point | null>;
  /** What is known of a piece beyond what the engine says. */
  describe(piece: Segment): RoadFacts;
}

export interface Roads extends Network {
  precision: Precision;
  engine: Engine;
  countryAt: CountryFinder;
}

export async function openCountryFinder(): Promise<CountryFinder> {
  const { iso1A2Code } = await import('@rapideditor/country-coder');
  return ({ lat, lng }) =>
    countrySchema.safeParse(iso1A2Code([lng, lat])).data ?? null;
}

// A link knows its country, so a straight line that cuts a neighbour's corner
// adds no vignette. For the same reason a place joins a road in its own country.
function defaultNetwork(links: Link[]): Network {
  const nodeKey = ({ lat, lng }: Point) =>
    `${Math.round(lat * 1e6)} ${Math.round(lng * 1e6)}`;
  const linksAt = rollup(
    links.flatMap(link => [link.from, link.to].map(node => ({ node, link }))),
    ends => ends.map(({ link }) => link),
    ({ node }) => nodeKey(node),
  );
  return {
    barriers: [],
    async accessTo(place, country) {
      const nearest = least(
        links.filter(link => link.country === country),
        link => project(place, link).awayKm,
      );
      if (!nearest) {
        return null;
      }
      const { fraction, awayKm } = project(place, nearest);
      return awayKm > REACH_KM ? null : pointAlong(nearest, fraction);
    },
    describe(piece) {
      const middle = pointAlong(piece, 0.5);
      const candidates =
        linksAt.get(nodeKey(piece.from)) ??
        linksAt.get(nodeKey(piece.to)) ??
        links;
      const link = least(
        candidates,
        candidate => project(middle, candidate).awayKm,
      );
      if (!link) {
        throw new Error(`${ROADS.name} has no links.`);
      }
      return link;
    },
  };
}

function realNetwork(engine: Engine, countryAt: CountryFinder): Network {
  return {
    barriers: bundledGates.map(barrierAt),
    accessTo: async place => ((await engine.hasRoadNear(place)) ? place : null),
    describe: piece => ({ country: countryAt(piece.to), bend: 1 }),
  };
}

export async function openRoads(generatedDir: string): Promise<Roads> {
  const { precision, links } = await readGenerated(generatedDir, ROADS);
  const [engine, countryAt] = await Promise.all([
    openEngine(tilesIn(generatedDir), precision),
    openCountryFinder(),
  ]);
  const network =
    precision === 'street'
      ? realNetwork(engine, countryAt)
      : defaultNetwork(links);
  return { ...network, precision, engine, countryAt };
}

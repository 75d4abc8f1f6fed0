// Finds every sensible set of gates for a trip, hop by hop.
import { cross, groups, min, pairs, sort, sum } from 'd3-array';
import { kmBetween } from '@kervan/domain/geo';
import type {
  JourneyReply,
  JourneyRequest,
} from '@kervan/domain/routes/requests';
import { journeyOf, type FoundLeg } from './legs';
import { failure, hopsOf, type Hop } from './locate';
import { gateSequences, type GatePass } from './regions';
import type { Roads } from './roads';
import { pointOf, type LegEnd } from './track';

/** No queue is worth more extra driving than this. */
const LONGEST_DETOUR_MIN = 8 * 60;
/** Gates that add more than this as the crow flies are not even routed. */
const LONGEST_DETOUR_KM = 500;
const MAX_OPTIONS = 400;

export type LegFinder = (from: LegEnd, to: LegEnd) => Promise<FoundLeg | null>;

interface Way {
  legs: FoundLeg[];
  gateIds: string[];
  minutes: number;
}

/** A required gate may lie far off, so only candidates that use the same ones compete. */
function rivals<T extends { gateIds: string[] }>(
  candidates: T[],
  required: string[],
): T[][] {
  return groups(candidates, ({ gateIds }) =>
    required.filter(id => gateIds.includes(id)).join(),
  ).map(([, alike]) => alike);
}

function within<T>(
  candidates: T[],
  slack: number,
  measure: (candidate: T) => number,
): T[] {
  const least = min(candidates, measure) ?? 0;
  return candidates.filter(candidate => measure(candidate) <= least + slack);
}

async function waysOver(
  [from, to]: Hop,
  required: string[],
  findLeg: LegFinder,
): Promise<Way[]> {
  const sketchOf = (passes: GatePass[]) => {
    const ends = [from, ...passes, to];
    const gateIds = passes.map(({ gate }) => gate.id);
    return {
      ends,
      gateIds,
      straightKm: sum(pairs(ends.map(pointOf), kmBetween)),
    };
  };
  const sketches = rivals(
    gateSequences(from.country, to.country).map(sketchOf),
    required,
  ).flatMap(alike =>
    within(alike, LONGEST_DETOUR_KM, ({ straightKm }) => straightKm),
  );
  const ways = await Promise.all(
    sketches.map(async ({ ends, gateIds }) => {
      const legs = await Promise.all(pairs(ends, findLeg));
      return legs.every(leg => leg !== null)
        ? [{ legs, gateIds, minutes: sum(legs, leg => leg.durationMin) }]
        : [];
    }),
  );
  return ways.flat();
}

/** The quickest ways, and beyond those the quickest through each remaining gate. */
function shortlist(ways: Way[], limit: number): Way[] {
  const sensible = within(ways, LONGEST_DETOUR_MIN, ({ minutes }) => minutes);
  const offered = new Set<string>();
  return sort(sensible, ({ minutes }) => minutes).filter(
    ({ gateIds }, rank) => {
      const kept = rank < limit || gateIds.some(id => !offered.has(id));
      gateIds.forEach(id => offered.add(id));
      return kept;
    },
  );
}

function followedBy(before: Way, after: Way): Way {
  return {
    legs: [...before.legs, ...after.legs],
    gateIds: [...before.gateIds, ...after.gateIds],
    minutes: before.minutes + after.minutes,
  };
}

/** Of all pairs from two shortlists, only these can make the next shortlist. */
function promisingPairs(ways: Way[], onward: Way[], limit: number): Way[] {
  return ways.flatMap((way, rank) => {
    const partners =
      rank === 0 ? onward : onward.slice(0, Math.ceil(limit / (rank + 1)));
    return partners.map(next => followedBy(way, next));
  });
}

function extended(ways: Way[], onward: Way[], required: string[]): Way[] {
  // Every subset of the required gates has its own shortlist.
  const limit = MAX_OPTIONS / 2 ** required.length;
  const shortlists = (all: Way[]) =>
    rivals(all, required).map(alike => shortlist(alike, limit));
  const joined = cross(shortlists(ways), shortlists(onward), (before, after) =>
    promisingPairs(before, after, limit),
  );
  return shortlists(joined.flat()).flat();
}

export async function planJourney(
  roads: Roads,
  findLeg: LegFinder,
  request: JourneyRequest,
): Promise<JourneyReply> {
  const hops = await hopsOf(roads, request);
  if ('reason' in hops) {
    return hops;
  }

  let ways: Way[] = [{ legs: [], gateIds: [], minutes: 0 }];
  for (const hop of hops) {
    const onward = await waysOver(hop, request.gateIds, findLeg);
    if (onward.length === 0) {
      return failure('noRoute', hop[1].label);
    }
    ways = extended(ways, onward, request.gateIds);
  }

  for (const gateId of request.gateIds) {
    ways = ways.filter(({ gateIds }) => gateIds.includes(gateId));
    if (ways.length === 0) {
      return failure('gateNotOnTheWay', gateId);
    }
  }
  return {
    ok: true,
    journey: journeyOf(
      request,
      roads.precision,
      ways.map(({ legs }) => legs),
    ),
  };
}

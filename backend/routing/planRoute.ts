// One chosen set of gates in the detail that navigation needs.
import { bisectLeft, pairs, sort, sum } from 'd3-array';
import type { Point } from '@kervan/domain/geo';
import { encodeLine } from '@kervan/domain/routes/line';
import { outlineOf } from '@kervan/domain/routes/outline';
import type { RouteReply, RouteRequest } from '@kervan/domain/routes/requests';
import type {
  PostedLimit,
  Route,
  RouteOutline,
} from '@kervan/domain/routes/route';
import { journeyOf, summarise, thinned, type FoundLeg } from './legs';
import { failure, hopsOf, type Hop } from './locate';
import { withMarks } from './marks';
import { gateSequences } from './regions';
import type { Roads } from './roads';
import { stepsOf, type RoutePiece } from './steps';
import type { TownsAlong } from './townsOnTheWay';
import { findTrack, isGate, lineOf, type LegEnd, type Piece } from './track';

/** Well within GPS error, and it keeps a long route inside one Firestore document. */
const LINE_ERROR_KM = 0.003;

interface Driven {
  track: Piece[];
  leg: FoundLeg;
}

/** Shares the gates out among the hops. Null if they don't lead through the places. */
function legEndsOf(
  [hop, ...laterHops]: Hop[],
  gateIds: string[],
): [LegEnd, LegEnd][] | null {
  if (!hop) {
    return gateIds.length === 0 ? [] : null;
  }
  const [from, to] = hop;
  const fitting = gateSequences(from.country, to.country).filter(passes =>
    passes.every(({ gate }, index) => gate.id === gateIds[index]),
  );
  // The longest fit, because a gate on an open border can also be done without.
  const [passes] = sort(fitting, ({ length }) => -length);
  const later = passes && legEndsOf(laterHops, gateIds.slice(passes.length));
  return passes && later
    ? [...pairs<LegEnd>([from, ...passes, to]), ...later]
    : null;
}

function startOfLegAfter(
  previous: FoundLeg | undefined,
): RoutePiece['follows'] {
  return previous ? (previous.crossing ?? 'stop') : null;
}

function piecesOf(driven: Driven[]): RoutePiece[] {
  const pieces = driven.flatMap(({ track, leg }, legIndex) => {
    // A leg's totals are rounded, and the steps must add up to the same.
    const kmScale = leg.distanceKm / sum(track, ({ km }) => km) || 0;
    const minuteScale =
      leg.durationMin / sum(track, ({ minutes }) => minutes) || 0;
    return track.map((piece, index) => ({
      ...piece,
      km: piece.km * kmScale,
      minutes: piece.minutes * minuteScale,
      follows: index === 0 ? startOfLegAfter(driven[legIndex - 1]?.leg) : null,
    }));
  });
  return withMarks(pieces);
}

function limitsOf(pieces: Piece[]): PostedLimit[] {
  return pieces.flatMap(({ limitKmh }, pointIndex) =>
    limitKmh === (pieces[pointIndex - 1]?.limitKmh ?? null)
      ? []
      : { pointIndex, kmh: limitKmh },
  );
}

/** Thins a line between the points that something refers to. */
function thinAround(line: Point[], needed: number[]) {
  const numbered = line.map((point, index) => ({ ...point, index }));
  const kept = [
    ...numbered.slice(0, 1),
    ...pairs(sort(new Set(needed))).flatMap(([from, to]) =>
      thinned(numbered.slice(from, to + 1), LINE_ERROR_KM).slice(1),
    ),
  ];
  const keptIndexes = kept.map(({ index }) => index);
  const renumber = <T extends { pointIndex: number }>(item: T): T => ({
    ...item,
    pointIndex: bisectLeft(keptIndexes, item.pointIndex),
  });
  return { polyline: encodeLine(kept), renumber };
}

function inDetail(outline: RouteOutline, pieces: RoutePiece[]): Route {
  const steps = stepsOf(pieces, outline);
  const limits = limitsOf(pieces);
  const gateSteps = steps.filter(
    ({ kind, border }) => kind === 'border' && border?.gateId,
  );
  const { polyline, renumber } = thinAround(
    lineOf(pieces),
    [...steps, ...limits].map(({ pointIndex }) => pointIndex),
  );
  return {
    ...outline,
    polyline,
    gates: outline.gates.map((gate, index) =>
      renumber({ ...gate, pointIndex: gateSteps[index]?.pointIndex ?? 0 }),
    ),
    steps: steps.map(renumber),
    speedLimits: limits.map(renumber),
  };
}

export async function planRoute(
  roads: Roads,
  townsAlong: TownsAlong,
  request: RouteRequest,
): Promise<RouteReply> {
  const hops = await hopsOf(roads, request);
  if ('reason' in hops) {
    return hops;
  }
  const legEnds = legEndsOf(hops, request.gateIds);
  if (!legEnds) {
    return failure('gateNotOnTheWay', request.gateIds.join(', '));
  }

  const driven: Driven[] = [];
  for (const [from, to] of legEnds) {
    const track = await findTrack(roads, [from, to], request.vehicleClass);
    if (!track) {
      return failure('noRoute', isGate(to) ? to.gate.name : to.label);
    }
    driven.push({ track, leg: summarise(track, to, townsAlong) });
  }

  const legs = driven.map(({ leg }) => leg);
  const outline = outlineOf(journeyOf(request, roads.precision, [legs]), {
    legs: [...legs.keys()],
  });
  return { ok: true, route: inDetail(outline, piecesOf(driven)) };
}

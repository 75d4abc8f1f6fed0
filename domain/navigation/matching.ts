// Finds a position on the route. It looks only ahead, and only as far as the
// driver can have come, so the length of the route does not matter.
import { least, pairs } from 'd3-array';
import { kmBetween, type Fix } from '../geo';
import { project } from '../geometry';
import type { Precision } from '../routes/route';
import { countReached, markAlong, pointAt, type Course } from './course';

/** How far beside the line a driver on the route can be. */
const BESIDE_KM: Record<Precision, number> = { street: 0.05, approximate: 25 };
/** The most that a road is taken to be longer than the straight line. */
export const LARGEST_BEND = 3;
/** Where a route passes the same spot twice, this makes the earlier pass win. */
const COST_OF_A_KM_AHEAD: Record<Precision, number> = {
  street: 0.5,
  approximate: 0.1,
};

export interface Match {
  atKm: number;
  awayKm: number;
}

/** Null if the fix is not on the route from `fromKm` onwards. */
export function matchFix(
  course: Course,
  fromKm: number,
  fix: Fix,
): Match | null {
  const { points, route } = course;
  const besideKm = BESIDE_KM[route.precision] + fix.accuracyM / 1000;
  const start = pointAt(course, fromKm);
  const reachKm = besideKm + LARGEST_BEND * kmBetween(start, fix);
  const ahead = points.slice(
    countReached(points, fromKm),
    countReached(points, fromKm + reachKm) + 1,
  );
  // The start is a match of its own, for a driver at the very end of the line.
  const matches = pairs([start, start, ...ahead], (from, to) => {
    const { fraction, awayKm } = project(fix, { from, to });
    return { atKm: markAlong(from, to, fraction).atKm, awayKm };
  });
  return (
    least(
      matches.filter(({ awayKm }) => awayKm <= besideKm),
      ({ atKm, awayKm }) => awayKm + COST_OF_A_KM_AHEAD[route.precision] * atKm,
    ) ?? null
  );
}

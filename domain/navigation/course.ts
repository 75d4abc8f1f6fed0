// A route made ready for driving, once, so that no fix has to go through all of it.
import { bisector, bisectRight, cumsum, pairs } from 'd3-array';
import type { Country } from '../countries';
import { kmBetween, type Point } from '../geo';
import { pointAlong } from '../geometry';
import { decodeLine } from '../routes/line';
import type { Mark, Route, Step } from '../routes/route';
import { cuesOf, type Cue } from './cues';

export type CoursePoint = Point & Mark;

export interface Course {
  route: Route;
  /** The points of the route's line. */
  points: CoursePoint[];
  cues: Cue[];
}

const byKm = bisector(({ atKm }: Pick<Mark, 'atKm'>) => atKm);

/** How many of these marks lie at or before that kilometre. */
export function countReached(marks: Pick<Mark, 'atKm'>[], atKm: number) {
  return byKm.right(marks, atKm);
}

export function markAlong(from: Mark, to: Mark, fraction: number): Mark {
  return {
    atKm: from.atKm + (to.atKm - from.atKm) * fraction,
    atMin: from.atMin + (to.atMin - from.atMin) * fraction,
  };
}

/** The line is shorter than the road, so each step's own length is shared out over its points. */
function pointsOf({ polyline, steps }: Route): CoursePoint[] {
  const line = decodeLine(polyline);
  const start = line.slice(0, 1).map(at => ({ ...at, atKm: 0, atMin: 0 }));
  const onward = pairs(steps).flatMap(([step, next]) => {
    const part = line.slice(step.pointIndex, next.pointIndex + 1);
    const reached = cumsum(pairs(part, kmBetween));
    const length = reached[reached.length - 1] || 1;
    return part.slice(1).map(({ lat, lng }, index) => {
      const fraction = (reached[index] ?? 0) / length;
      const { atKm, atMin } = markAlong(step, next, fraction);
      return { lat, lng, atKm, atMin };
    });
  });
  return start.concat(onward);
}

export function courseOf(route: Route): Course {
  return { route, points: pointsOf(route), cues: cuesOf(route) };
}

export function pointAt({ points }: Course, atKm: number): CoursePoint {
  const reached = countReached(points, atKm);
  const from = points[reached - 1];
  const to = points[reached];
  if (!from) {
    throw new Error(`The route has no kilometre ${atKm}.`);
  }
  if (!to) {
    return from;
  }
  const fraction = (atKm - from.atKm) / (to.atKm - from.atKm);
  return {
    ...pointAlong({ from, to }, fraction),
    ...markAlong(from, to, fraction),
  };
}

export function countryAt({ stretches }: Route, atKm: number): Country {
  const borders = cumsum(stretches.slice(0, -1), ({ km }) => km);
  const stretch = stretches[bisectRight(borders, atKm)];
  if (!stretch) {
    throw new Error('The route passes through no country.');
  }
  return stretch.country;
}

export function stepAt({ steps }: Route, stepIndex: number): Step {
  const step = steps[stepIndex];
  if (!step) {
    throw new Error(`The route has no step ${stepIndex}.`);
  }
  return step;
}

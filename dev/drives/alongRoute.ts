// The drive simulator: the fixes that a phone would get along a route.
import { min } from 'd3-array';
import { randomLcg, randomNormal } from 'd3-random';
import type { Fix } from '@kervan/domain/geo';
import { courseOf, pointAt } from '@kervan/domain/navigation/course';
import type { Route } from '@kervan/domain/routes/route';
import { HOUR, SECOND } from '@kervan/domain/time/units';
import { shifted } from './shifted';

/** The real road swings once round the line in this distance. */
const SWING_KM = 150;
/** It meets the line at the gates and places, closing in over this distance. */
const CLOSING_KM = 20;
const PACE_OVER_KM = 0.01;
const SLOWEST_KMH = 10;

export interface Simulation {
  startAt: number;
  fromKm?: number;
  toKm?: number;
  /** The time between two fixes. */
  every?: number;
  noiseM?: number;
  /** How far from the line the real road runs. */
  asideKm?: number;
  seed?: number;
}

function shareAside(route: Route, atKm: number): number {
  const places = [...route.gates, ...route.stops].map(place => place.atKm);
  const nearest = min([0, ...places, route.distanceKm], km =>
    Math.abs(km - atKm),
  );
  return Math.min(1, (nearest ?? 0) / CLOSING_KM);
}

/** Drives at the route's own speeds, and meets no queue. */
export function fixesAlong(
  route: Route,
  {
    startAt,
    fromKm = 0,
    toKm = route.distanceKm,
    every = SECOND,
    noiseM = 5,
    asideKm = 0,
    seed = 1,
  }: Simulation,
): Fix[] {
  const course = courseOf(route);
  const random = randomLcg(seed);
  const noise = randomNormal.source(random)(0, noiseM / 1000);
  const fixes: Fix[] = [];
  for (let km = fromKm, there = false; !there;) {
    there = km >= toKm;
    const onLine = pointAt(course, Math.min(km, toKm));
    const aside = asideKm * shareAside(route, onLine.atKm);
    const onRoad = shifted(onLine, aside, (360 * km) / SWING_KM);
    const soon = pointAt(course, onLine.atKm + PACE_OVER_KM);
    const pace = (soon.atKm - onLine.atKm) / (soon.atMin - onLine.atMin);
    const speedKmh = Math.max(SLOWEST_KMH, 60 * pace || 0);
    fixes.push({
      ...shifted(onRoad, noise(), 360 * random()),
      at: startAt + fixes.length * every,
      accuracyM: Math.max(5, noiseM),
      speedKmh,
    });
    km += (speedKmh * every) / HOUR;
  }
  return fixes;
}

// What is left of a route from where the driver is.
import { groups, sum } from 'd3-array';
import type { Direction, Gate } from '../gates/gate';
import type { Place } from '../geo';
import { likelyLeft, type Queueing } from '../queue/timer';
import type { RouteRequest } from '../routes/requests';
import type { GateOnRoute, Route, Town } from '../routes/route';
import { placeOf } from '../routes/stops';
import { MINUTE } from '../time/units';
import type { ExpectedWait } from '../waits/expectedWait';
import type { WaitAt } from '../waits/waitAt';
import { countryAt, pointAt, type Course } from './course';

const A_TOWN_EVERY_MIN = 90;

export function gatesAhead(route: Route, atKm: number): GateOnRoute[] {
  return route.gates.filter(gate => gate.atKm > atKm);
}

export function gateIdsAhead(route: Route, atKm: number): string[] {
  return gatesAhead(route, atKm).map(({ gateId }) => gateId);
}

/** Asks for the same stops and gates, from a new origin. */
export function restOfRoute(
  route: Route,
  atKm: number,
  origin: Place,
): RouteRequest {
  return {
    origin,
    destination: route.destination,
    stops: route.stops.filter(stop => stop.atKm > atKm).map(placeOf),
    vehicleClass: route.vehicleClass,
    gateIds: gateIdsAhead(route, atKm),
  };
}

export interface WaitAhead {
  gate: Gate;
  direction: Direction;
  inKm: number;
  wait: ExpectedWait;
}

export interface Remainder {
  km: number;
  /** Driving and waiting, with no breaks. */
  minutes: number;
  arriveAt: number;
  waits: WaitAhead[];
}

interface Conditions {
  gates: Gate[];
  waitAt: WaitAt;
  now: number;
  /** The queue timer, if it is running. */
  queueing: Pick<Queueing, 'series' | 'startedAt'> | null;
}

const waitingMinutes = (waits: WaitAhead[]) =>
  sum(waits, ({ wait }) => wait.minutes);

/** Each gate counts with the wait expected on getting there, less any time already queued. */
export function remainderOf(
  course: Course,
  atKm: number,
  { gates, waitAt, now, queueing }: Conditions,
): Remainder {
  const { route } = course;
  const { atMin } = pointAt(course, atKm);
  const waits: WaitAhead[] = [];
  for (const crossing of route.gates) {
    const gate = gates.find(({ id }) => id === crossing.gateId);
    const queued = queueing?.series.gateId === crossing.gateId;
    if (gate && (queued || crossing.atKm > atKm)) {
      const inMin = Math.max(0, crossing.atMin - atMin) + waitingMinutes(waits);
      const whole = waitAt(gate, crossing.direction, now + inMin * MINUTE);
      const left = queued ? likelyLeft(whole, queueing.startedAt, now) : whole;
      const wait = { ...whole, minutes: 0, low: 0, high: 0, ...left };
      const inKm = Math.max(0, crossing.atKm - atKm);
      waits.push({ gate, direction: crossing.direction, inKm, wait });
    }
  }
  const minutes = route.durationMin - atMin + waitingMinutes(waits);
  const arriveAt = now + Math.round(minutes * MINUTE);
  return { km: route.distanceKm - atKm, minutes, arriveAt, waits };
}

/** A town for each hour and a half of driving, and the destination, with when each is reached. */
export function townsAhead(
  route: Route,
  { km, arriveAt, waits }: Remainder,
): (Town & { at: number })[] {
  const atKm = route.distanceKm - km;
  const spans = groups(route.towns, ({ atMin }) =>
    Math.floor(atMin / A_TOWN_EVERY_MIN),
  );
  const towns = spans
    // The destination stands for the last span.
    .slice(0, -1)
    .flatMap(([, inSpan]) => inSpan.slice(-1))
    .filter(town => town.atKm > atKm)
    .map(town => {
      const beyond = waits.filter(({ inKm }) => atKm + inKm >= town.atKm);
      const minutesOn = route.durationMin - town.atMin + waitingMinutes(beyond);
      return { ...town, at: arriveAt - Math.round(minutesOn * MINUTE) };
    });
  const country = countryAt(route, route.distanceKm);
  return [...towns, { ...route.destination, country, at: arriveAt }];
}

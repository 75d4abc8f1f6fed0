// The preview's buttons that drive along whichever route is being navigated.
import { range } from 'd3-array';
import { kmBetween, type Fix, type Point } from '@kervan/domain/geo';
import { pointAt } from '@kervan/domain/navigation/course';
import { HOUR, MINUTE, SECOND } from '@kervan/domain/time/units';
import { activeDrive, startDrive } from '../../src/store/drive';
import type { FakeLocation } from '../standIns/FakeLocation';
import { fixesAlong, type Simulation } from './alongRoute';
import { shifted } from './shifted';
import { streetRoute } from './streetRoute';

const JUMP_KMH = 200;

/** A simulated drive runs ahead of the clock, and guidance ignores a jump that no car can make. */
function earliestAt(point: Point): number {
  const last = activeDrive()?.session.progress.movement?.last;
  const reached = last
    ? last.at + (kmBetween(last, point) / JUMP_KMH) * HOUR
    : 0;
  return Math.max(Date.now(), Math.round(reached) + SECOND);
}

/** The next kilometres of the drive under way. */
export function fixesOnward(
  km: number,
  simulation: Partial<Simulation> = {},
): Fix[] {
  const drive = activeDrive();
  if (!drive) {
    return [];
  }
  const { route } = drive.course;
  const fromKm = drive.session.progress.atKm;
  const toKm = Math.min(fromKm + km, route.distanceKm);
  return fixesAlong(route, {
    startAt: earliestAt(pointAt(drive.course, fromKm)),
    fromKm,
    toKm,
    ...simulation,
  });
}

/** Turns left at 60 km/h, and goes far enough to have left the route. */
export function fixesAstray(): Fix[] {
  const drive = activeDrive();
  const movement = drive?.session.progress.movement;
  if (!movement) {
    return [];
  }
  const stepKm = drive.course.route.precision === 'street' ? 0.01 : 2;
  return range(1, 26).map(step => ({
    ...shifted(movement.last, step * stepKm, (movement.heading ?? 0) - 90),
    at: earliestAt(movement.last) + step * stepKm * MINUTE,
    accuracyM: 5,
    speedKmh: 60,
  }));
}

export function simulatorActions(location: FakeLocation) {
  return {
    'Drive 1 km of the route': () => location.replay(fixesOnward(1)),
    'Drive 20 km of the route': () =>
      location.replay(fixesOnward(20, { every: 10 * SECOND }), 50),
    'Drive all the route, at speed': () =>
      location.replay(fixesOnward(Infinity, { every: MINUTE })),
    'Leave the route': () => location.replay(fixesAstray()),
    'Start a street-level sample route': () => {
      const route = streetRoute();
      location.standAt(route.origin);
      startDrive(route);
    },
  };
}

import type { Point } from '../geo';
import { pointAt, type Course } from './course';
import type { Progress } from './guidance';
import { headingOf } from './movement';

const LOOK_AHEAD_KM = 0.02;

/**
 * Where to draw the driver. On the route its line gives the heading, and on a
 * real road the position too, since GPS noise would make the map swing.
 */
export function poseOf(
  course: Course,
  { status, atKm, awaySince, movement }: Progress,
): (Point & { heading: number }) | null {
  if (!movement) {
    return null;
  }
  const onRoute = status === 'onRoute' && awaySince === null;
  const onLine = pointAt(course, atKm);
  const { lat, lng } =
    onRoute && course.route.precision === 'street' ? onLine : movement.last;
  const heading = onRoute
    ? headingOf(onLine, pointAt(course, atKm + LOOK_AHEAD_KM))
    : (movement.heading ?? 0);
  return { lat, lng, heading };
}

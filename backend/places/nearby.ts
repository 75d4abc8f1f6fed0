import { around } from 'geokdbush';
import KDBush from 'kdbush';
import type { Point } from '@kervan/domain/geo';

/** The things within a distance of a point, the nearest first. */
export type Nearby<T> = (point: Point, withinKm: number, limit?: number) => T[];

export function indexByPosition<T extends Point>(things: T[]): Nearby<T> {
  const index = new KDBush(things.length);
  things.forEach(({ lng, lat }) => index.add(lng, lat));
  index.finish();
  return ({ lng, lat }, withinKm, limit = Infinity) =>
    around(index, lng, lat, limit, withinKm).flatMap(
      found => things[found] ?? [],
    );
}

import { around } from 'geokdbush';
import KDBush from 'kdbush';
import type { Point } from '@kervan/domain/geo';

/** The things within a distance of a point, the nearest first. */
export type Nearby<T> = (point: Point, withinKm: number, limit?: number) => T[];

export function spatialIndexOf(points: Point[]): KDBush {
  const index = new KDBush(points.length);
  points.forEach(({ lng, lat }) => index.add(lng, lat));
  return index.finish();
}

export function indexByPosition<T extends Point>(things: T[]): Nearby<T> {
  const index = spatialIndexOf(things);
  return ({ lng, lat }, withinKm, limit = Infinity) =>
    around(index, lng, lat, limit, withinKm).flatMap(
      found => things[found] ?? [],
    );
}

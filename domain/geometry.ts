// Flat-earth geometry, which is close enough over the length of one link.
import type { Point } from './geo';

export const KM_PER_DEGREE = 111.2;

export interface Segment {
  from: Point;
  to: Point;
}

export function pointAlong({ from, to }: Segment, fraction: number): Point {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lng: from.lng + (to.lng - from.lng) * fraction,
  };
}

export interface Projection {
  /** Where the nearest point of the segment lies, from 0 to 1. */
  fraction: number;
  awayKm: number;
}

export function project(point: Point, { from, to }: Segment): Projection {
  const narrowing = Math.cos((point.lat * Math.PI) / 180);
  const east = (to.lng - from.lng) * narrowing;
  const north = to.lat - from.lat;
  const x = (point.lng - from.lng) * narrowing;
  const y = point.lat - from.lat;
  const along = (x * east + y * north) / (east ** 2 + north ** 2 || 1);
  const fraction = Math.min(1, Math.max(0, along));
  const away = Math.sqrt(
    (x - east * fraction) ** 2 + (y - north * fraction) ** 2,
  );
  return { fraction, awayKm: away * KM_PER_DEGREE };
}

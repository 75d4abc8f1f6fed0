import { destination } from '@turf/destination';
import { lngLat, type Point } from '@kervan/domain/geo';

export function shifted(from: Point, km: number, heading: number): Point {
  const [lng = 0, lat = 0] = destination(lngLat(from), km, heading).geometry
    .coordinates;
  return { lat, lng };
}

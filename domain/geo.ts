import { distance } from '@turf/distance';
import { z } from 'zod';

export const pointSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Point = z.infer<typeof pointSchema>;

/** A point with the name that the driver knows it by. */
export const placeSchema = pointSchema.extend({
  label: z.string().min(1).max(120),
});
export type Place = z.infer<typeof placeSchema>;

/** One reading of the phone's position. */
export const fixSchema = pointSchema.extend({
  at: z.number(),
  accuracyM: z.number(),
  speedKmh: z.number().nullable(),
});
export type Fix = z.infer<typeof fixSchema>;

/** The order that Turf and GeoJSON use. */
export function lngLat({ lat, lng }: Point): [number, number] {
  return [lng, lat];
}

export function kmBetween(from: Point, to: Point): number {
  return distance(lngLat(from), lngLat(to));
}

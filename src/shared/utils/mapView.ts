// What a map shows and how thickly it draws, whoever draws it.
import { extent } from 'd3-array';
import type { Point } from '@kervan/domain/geo';
import type { MapSegment, RouteMapProps } from '../types/map';

export const FOLLOWING_ZOOM = 15;

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

const EUROPE_TO_TURKIYE: Bounds = { south: 37, west: 5, north: 53, east: 36 };
/** In degrees, around a place that has no line yet. */
const SURROUNDINGS = 2;

function boundsAround(points: Point[], margin: number): Bounds | null {
  const [south, north] = extent(points, ({ lat }) => lat);
  const [west, east] = extent(points, ({ lng }) => lng);
  if (south === undefined || west === undefined) {
    return null;
  }
  return {
    south: south - margin,
    west: west - margin,
    north: north + margin,
    east: east + margin,
  };
}

export function boundsOf({
  segments,
  markers,
}: Pick<RouteMapProps, 'segments' | 'markers'>): Bounds {
  const line = segments.flatMap(({ points }) => points);
  return (
    boundsAround(line, 0) ??
    boundsAround(markers, SURROUNDINGS) ??
    EUROPE_TO_TURKIYE
  );
}

export function widthOf({ tone }: MapSegment): number {
  return tone === 'neutral' ? 2 : 5;
}

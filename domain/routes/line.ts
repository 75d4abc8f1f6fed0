import polyline from '@mapbox/polyline';
import type { Point } from '../geo';

export function encodeLine(points: Point[]): string {
  return polyline.encode(points.map(({ lat, lng }) => [lat, lng]));
}

export function decodeLine(encoded: string, decimals = 5): Point[] {
  return polyline.decode(encoded, decimals).map(([lat, lng]) => ({ lat, lng }));
}

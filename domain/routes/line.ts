import polyline from '@mapbox/polyline';
import { pairs } from 'd3-array';
import { kmBetween, type Point } from '../geo';

export function encodeLine(points: Point[]): string {
  return polyline.encode(points.map(({ lat, lng }) => [lat, lng]));
}

export function decodeLine(encoded: string, decimals = 5): Point[] {
  return polyline.decode(encoded, decimals).map(([lat, lng]) => ({ lat, lng }));
}

/** The last kilometres of a line, or all of a shorter one. */
export function endOfLine(line: Point[], km: number): Point[] {
  const backwards = line.slice(-1);
  let kmLeft = km;
  for (const [to, from] of pairs([...line].reverse())) {
    const length = kmBetween(from, to);
    if (length > kmLeft) {
      const share = kmLeft / length;
      backwards.push({
        lat: to.lat + (from.lat - to.lat) * share,
        lng: to.lng + (from.lng - to.lng) * share,
      });
      break;
    }
    backwards.push(from);
    kmLeft -= length;
  }
  return backwards.reverse();
}

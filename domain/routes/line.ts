import polyline from '@mapbox/polyline';
import { pairs } from 'd3-array';
import { kmBetween, type Point } from '../geo';
import { pointAlong } from '../geometry';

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
  for (const [from, to] of pairs([...line].reverse())) {
    const length = kmBetween(from, to);
    if (length > kmLeft) {
      backwards.push(pointAlong({ from, to }, kmLeft / length));
      break;
    }
    backwards.push(to);
    kmLeft -= length;
  }
  return backwards.reverse();
}

import { range } from 'd3-array';
import { pointAlong, type Segment } from '@kervan/domain/geometry';
import type { Mark } from '@kervan/domain/routes/route';
import type { Piece } from './track';

/** A piece with the distance and time at which it begins. */
export type MarkedPiece = Piece & Mark;

export function withMarks<T extends Piece>(pieces: T[]): (T & Mark)[] {
  let atKm = 0;
  let atMin = 0;
  return pieces.map(piece => {
    const marked = { atKm, atMin, ...piece };
    atKm += piece.km;
    atMin += piece.minutes;
    return marked;
  });
}

/** A short length of a piece. */
export type Sample = Segment & Mark & { km: number };

export function cutUp(piece: MarkedPiece, longestKm: number): Sample[] {
  const count = Math.ceil(piece.km / longestKm);
  const km = piece.km / count;
  const minutes = piece.minutes / count;
  return range(count).map(index => ({
    from: pointAlong(piece, index / count),
    to: pointAlong(piece, (index + 1) / count),
    km,
    atKm: piece.atKm + index * km,
    atMin: piece.atMin + index * minutes,
  }));
}

export function tenths(value: number): number {
  return Math.round(value * 10) / 10;
}

export function roundedMark({ atKm, atMin }: Mark): Mark {
  return { atKm: tenths(atKm), atMin: tenths(atMin) };
}

import { greatest, groups } from 'd3-array';
import type { Mark } from '@kervan/domain/routes/route';
import { indexByPosition } from '../places/nearby';
import type { GazetteerTown } from './generated';
import { pointAlong, project } from './geometry';
import type { MarkedPiece } from './marks';

/** Large enough to have a hotel. */
const SMALLEST_POPULATION = 8000;
const BESIDE_THE_ROAD_KM = 10;
const SPACING_KM = 60;

export type TownPassed = Mark & { town: GazetteerTown };
export type TownsAlong = (pieces: MarkedPiece[]) => TownPassed[];

/** Finds the largest town beside each part of a leg. */
export function townFinder(gazetteer: GazetteerTown[]): TownsAlong {
  const nearby = indexByPosition(
    gazetteer.filter(town => town.population >= SMALLEST_POPULATION),
  );

  return pieces => {
    const closest = new Map<GazetteerTown, TownPassed & { awayKm: number }>();
    for (const piece of pieces) {
      for (const town of nearby(
        pointAlong(piece, 0.5),
        piece.km / 2 + BESIDE_THE_ROAD_KM,
      )) {
        const { fraction, awayKm } = project(town, piece);
        if (
          town.country === piece.country &&
          awayKm < (closest.get(town)?.awayKm ?? BESIDE_THE_ROAD_KM)
        ) {
          const atKm = piece.atKm + fraction * piece.km;
          const atMin = piece.atMin + fraction * piece.minutes;
          closest.set(town, { town, awayKm, atKm, atMin });
        }
      }
    }
    return groups(closest.values(), ({ atKm }) => Math.floor(atKm / SPACING_KM))
      .flatMap(
        ([, passed]) => greatest(passed, ({ town }) => town.population) ?? [],
      )
      .map(({ town, atKm, atMin }) => ({
        town,
        atKm: Math.floor(atKm),
        atMin: Math.floor(atMin),
      }))
      .sort((a, b) => a.atKm - b.atKm);
  };
}

import { greatest, groups } from 'd3-array';
import { project, type Segment } from '@kervan/domain/geometry';
import type { Mark } from '@kervan/domain/routes/route';
import { spatialIndexOf } from '../places/nearby';
import type { GazetteerTown } from './generated';
import type { MarkedPiece } from './marks';

/** Large enough to have a hotel. */
const SMALLEST_POPULATION = 8000;
const BESIDE_THE_ROAD_KM = 10;
/** Covers that distance as far north as Denmark. */
const BOX_MARGIN_DEGREES = 0.17;
const SPACING_KM = 60;

export type TownPassed = Mark & { town: GazetteerTown };
export type TownsAlong = (pieces: MarkedPiece[]) => TownPassed[];

/** Finds the largest town beside each part of a leg. */
export function townFinder(gazetteer: GazetteerTown[]): TownsAlong {
  const towns = gazetteer.filter(
    town => town.population >= SMALLEST_POPULATION,
  );
  const index = spatialIndexOf(towns);
  const inBoxAround = ({ from, to }: Segment) =>
    index
      .range(
        Math.min(from.lng, to.lng) - BOX_MARGIN_DEGREES,
        Math.min(from.lat, to.lat) - BOX_MARGIN_DEGREES,
        Math.max(from.lng, to.lng) + BOX_MARGIN_DEGREES,
        Math.max(from.lat, to.lat) + BOX_MARGIN_DEGREES,
      )
      .map(found => towns[found])
      .filter(town => town !== undefined);

  return pieces => {
    const closest = new Map<GazetteerTown, TownPassed & { awayKm: number }>();
    for (const piece of pieces) {
      for (const town of inBoxAround(piece)) {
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

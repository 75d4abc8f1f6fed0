// Towns, gates and stops. Each file and index is loaded when it is first needed.
import type { Point } from '@kervan/domain/geo';
import type {
  Amenity,
  AmenityKind,
  PlaceSearch,
} from '@kervan/domain/routes/requests';
import { bundledGates } from '../gates/catalogue';
import { AMENITIES, lazily, readGenerated, TOWNS } from '../routing/generated';
import { indexByPosition } from './nearby';
import { foundTown, indexPlaces, type KnownPlace } from './search';

export interface Places {
  search(request: PlaceSearch): Promise<KnownPlace[]>;
  /** Exact names only, for picking places out of a sentence. */
  named(name: string): Promise<KnownPlace[]>;
  /** The nearest first. */
  townsNear(point: Point, withinKm: number): Promise<KnownPlace[]>;
  /** The nearest first. There are none until real roads are built. */
  amenitiesNear(
    kind: AmenityKind,
    point: Point,
    withinKm: number,
  ): Promise<Amenity[]>;
}

export function openPlaces(generatedDir: string): Places {
  const towns = lazily(() => readGenerated(generatedDir, TOWNS));
  const byName = lazily(async () => indexPlaces(await towns(), bundledGates));
  const nearbyTowns = lazily(async () => indexByPosition(await towns()));
  const nearbyAmenities = lazily(async () =>
    indexByPosition(await readGenerated(generatedDir, AMENITIES)),
  );
  return {
    search: async ({ query }) => (await byName()).search(query),
    named: async name => (await byName()).named(name),
    townsNear: async (point, withinKm) =>
      (await nearbyTowns())(point, withinKm).map(foundTown),
    amenitiesNear: async (kind, point, withinKm) =>
      (await nearbyAmenities())(point, withinKm).filter(
        amenity => amenity.kind === kind,
      ),
  };
}

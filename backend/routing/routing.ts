// The routing functions' handlers. Nothing is loaded until the first request.
import type {
  JourneyReply,
  JourneyRequest,
  RouteReply,
  RouteRequest,
} from '@kervan/domain/routes/requests';
import type { VehicleClass } from '@kervan/domain/vehicle';
import { lazily, readGenerated, TOWNS } from './generated';
import { summarise, type FoundLeg } from './legs';
import { planJourney, type LegFinder } from './planJourney';
import { planRoute } from './planRoute';
import { openRoads } from './roads';
import { townFinder } from './townsOnTheWay';
import { findTrack, isGate, type LegEnd } from './track';

export interface Routing {
  /** Every sensible set of gates, for ranking, drawing and pricing. */
  planJourney(request: JourneyRequest): Promise<JourneyReply>;
  /** One set of gates with its steps and speed limits, for saving and navigating. */
  planRoute(request: RouteRequest): Promise<RouteReply>;
}

type LegMemory = Map<string, () => Promise<FoundLeg | null>>;

function keyOf(end: LegEnd): string {
  return isGate(end)
    ? `${end.gate.id} ${end.direction}`
    : `${end.lat} ${end.lng} ${end.country}`;
}

export function openRouting(generatedDir: string): Routing {
  const roads = lazily(() => openRoads(generatedDir));
  const townsAlong = lazily(async () =>
    townFinder(await readGenerated(generatedDir, TOWNS)),
  );
  // Legs between two gates are the same for everyone, and there are few of them.
  const betweenGates: LegMemory = new Map();

  function legFinder(vehicleClass: VehicleClass): LegFinder {
    const ofThisRequest: LegMemory = new Map();
    return (from, to) => {
      const memory = isGate(from) && isGate(to) ? betweenGates : ofThisRequest;
      const key = [vehicleClass, keyOf(from), keyOf(to)].join();
      const leg =
        memory.get(key) ??
        lazily(async () => {
          const track = await findTrack(
            await roads(),
            [from, to],
            vehicleClass,
          );
          return track && summarise(track, to, await townsAlong());
        });
      memory.set(key, leg);
      return leg();
    };
  }

  return {
    planJourney: async request =>
      planJourney(await roads(), legFinder(request.vehicleClass), request),
    planRoute: async request =>
      planRoute(await roads(), await townsAlong(), request),
  };
}

// Trips on the default network, for tests.
import { gateIdsOf, type Journey } from '@kervan/domain/routes/journey';
import type {
  FoundPlace,
  JourneyRequest,
} from '@kervan/domain/routes/requests';
import type { Route } from '@kervan/domain/routes/route';
import { openPlaces } from '../../backend/places/places';
import { openRouting } from '../../backend/routing/routing';
import { GENERATED_DIR } from '../../scripts/roads/ensureRoads';

export const places = openPlaces(GENERATED_DIR);
export const routing = openRouting(GENERATED_DIR);

export async function placeCalled(name: string): Promise<FoundPlace> {
  const [place] = await places.named(name);
  if (!place) {
    throw new Error(`There is no place called ${name}.`);
  }
  return place;
}

export async function tripRequest(
  from: string,
  to: string,
  changes: Partial<JourneyRequest> = {},
): Promise<JourneyRequest> {
  return {
    origin: await placeCalled(from),
    destination: await placeCalled(to),
    stops: [],
    vehicleClass: 'car',
    gateIds: [],
    ...changes,
  };
}

export async function journeyBetween(
  from: string,
  to: string,
  changes?: Partial<JourneyRequest>,
): Promise<Journey> {
  const reply = await routing.planJourney(await tripRequest(from, to, changes));
  if (!reply.ok) {
    throw new Error(`${reply.reason}: ${reply.subject}`);
  }
  return reply.journey;
}

/** The shortest drive, in full. */
export async function routeBetween(
  from: string,
  to: string,
  changes?: Partial<JourneyRequest>,
): Promise<Route> {
  const journey = await journeyBetween(from, to, changes);
  const gateIds = journey.options
    .slice(0, 1)
    .flatMap(option => gateIdsOf(journey, option));
  const reply = await routing.planRoute(
    await tripRequest(from, to, { ...changes, gateIds }),
  );
  if (!reply.ok) {
    throw new Error(`${reply.reason}: ${reply.subject}`);
  }
  return reply.route;
}

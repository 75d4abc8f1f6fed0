// The roads under a plan. They depend only on its places and its vehicle's
// class, so no other edit needs the server.
import type { Way } from '../costs/trip';
import type { Journey } from '../routes/journey';
import type { JourneyRequest } from '../routes/requests';
import { haveSamePlaces, placeOf } from '../routes/stops';
import type { Travel } from './plan';

export interface Journeys {
  out: Journey;
  back: Journey | null;
}

/** It names no gate, so that the driver can choose any of them on the phone. */
export function journeyRequest(plan: Travel, way: Way): JourneyRequest {
  return {
    origin: placeOf(way === 'out' ? plan.origin : plan.destination),
    destination: placeOf(way === 'out' ? plan.destination : plan.origin),
    stops: plan[way]?.stops.map(placeOf) ?? [],
    vehicleClass: plan.vehicle.vehicleClass,
    gateIds: [],
  };
}

/** For the way out, and then for the way back if there is one. */
export function journeyRequests(plan: Travel): JourneyRequest[] {
  const ways: Way[] = plan.back ? ['out', 'back'] : ['out'];
  return ways.map(way => journeyRequest(plan, way));
}

/** False after an edit of the places, until the new journey has arrived. */
export function journeyFits(journey: Journey, plan: Travel, way: Way): boolean {
  return haveSamePlaces(journey, journeyRequest(plan, way));
}

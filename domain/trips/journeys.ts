// The roads under a plan. They depend only on its places and its vehicle's
// class, so no other edit needs the server.
import { z } from 'zod';
import type { Way } from '../costs/trip';
import { lngLat, type Place } from '../geo';
import { journeySchema, type Journey } from '../routes/journey';
import type { JourneyRequest } from '../routes/requests';
import type { Plan } from './plan';

export const journeysSchema = z.object({
  out: journeySchema,
  back: journeySchema.nullable(),
});
export type Journeys = z.infer<typeof journeysSchema>;

const placeOf = ({ label, lat, lng }: Place): Place => ({ label, lat, lng });

/** It names no gate, so that the driver can choose any of them on the phone. */
export function journeyRequest(plan: Plan, way: Way): JourneyRequest {
  return {
    origin: placeOf(way === 'out' ? plan.origin : plan.destination),
    destination: placeOf(way === 'out' ? plan.destination : plan.origin),
    stops: plan[way]?.stops.map(placeOf) ?? [],
    vehicleClass: plan.vehicle.vehicleClass,
    gateIds: [],
  };
}

function pathOf({
  origin,
  stops,
  destination,
}: Journey | JourneyRequest): string {
  return [origin, ...stops, destination].map(lngLat).join(' ');
}

/** False after an edit of the places, until the new journey has arrived. */
export function journeyFits(journey: Journey, plan: Plan, way: Way): boolean {
  return pathOf(journey) === pathOf(journeyRequest(plan, way));
}

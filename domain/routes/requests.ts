// What the phone asks the routing functions, and what they answer.
import { z } from 'zod';
import { gateIdSchema } from '../gates/gate';
import { placeSchema, pointSchema } from '../geo';
import { vehicleClassSchema } from '../vehicle';
import {
  gateIdsOf,
  journeySchema,
  type Journey,
  type JourneyOption,
} from './journey';
import { routeSchema, townSchema } from './route';

export const MAX_STOPS = 20;
export const MAX_QUERY_LENGTH = 80;
export const MAX_REQUIRED_GATES = 4;
const MAX_GATES_BETWEEN_STOPS = 5;

export const journeyRequestSchema = z.object({
  origin: placeSchema,
  destination: placeSchema,
  stops: z.array(placeSchema).max(MAX_STOPS),
  vehicleClass: vehicleClassSchema,
  /** Gates that every option must use. */
  gateIds: z.array(gateIdSchema).max(MAX_REQUIRED_GATES),
});
export type JourneyRequest = z.infer<typeof journeyRequestSchema>;

export const routeRequestSchema = journeyRequestSchema.extend({
  /** Exactly the gates of the chosen option, in order. */
  gateIds: z.array(gateIdSchema).max((MAX_STOPS + 1) * MAX_GATES_BETWEEN_STOPS),
  /** Which way a driver under way is facing at the origin, in degrees from north. */
  heading: z.number().min(0).max(360).nullish(),
});
export type RouteRequest = z.infer<typeof routeRequestSchema>;

/** Asks for one of a journey's options in full. */
export function routeRequestOf(
  journey: Journey,
  option: JourneyOption,
): RouteRequest {
  const { origin, destination, stops, vehicleClass } = journey;
  const gateIds = gateIdsOf(journey, option);
  return { origin, destination, stops, vehicleClass, gateIds };
}

const failureSchema = z.object({
  ok: z.literal(false),
  reason: z.enum(['samePlace', 'outsideArea', 'gateNotOnTheWay', 'noRoute']),
  /** The label of the place at fault, or the id of the gate. */
  subject: z.string(),
});
export type RoutingFailure = z.infer<typeof failureSchema>;

export const journeyReplySchema = z.discriminatedUnion('ok', [
  z.object({ ok: z.literal(true), journey: journeySchema }),
  failureSchema,
]);
export type JourneyReply = z.infer<typeof journeyReplySchema>;

export const routeReplySchema = z.discriminatedUnion('ok', [
  z.object({ ok: z.literal(true), route: routeSchema }),
  failureSchema,
]);
export type RouteReply = z.infer<typeof routeReplySchema>;

export const placeSearchSchema = z.object({
  query: z.string().trim().min(1).max(MAX_QUERY_LENGTH),
});
export type PlaceSearch = z.infer<typeof placeSearchSchema>;

export const foundPlaceSchema = townSchema.extend({
  /** Tells namesakes apart. */
  province: z.string().nullable(),
  /** Null for a town. */
  gateId: gateIdSchema.nullable(),
});
export type FoundPlace = z.infer<typeof foundPlaceSchema>;

export const amenityKindSchema = z.enum(['fuel', 'rest', 'pharmacy']);
export type AmenityKind = z.infer<typeof amenityKindSchema>;

export const amenitySchema = pointSchema.extend({
  kind: amenityKindSchema,
  name: z.string().nullable(),
});
export type Amenity = z.infer<typeof amenitySchema>;

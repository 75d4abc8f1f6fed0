// Every sensible way through the gates between the same places. The options
// share their legs, which keeps hundreds of them small enough for one reply.
import { z } from 'zod';
import { placeSchema } from '../geo';
import {
  crossingSchema,
  markSchema,
  routeOutlineSchema,
  townSchema,
  type Crossing,
  type PlaceOnRoute,
} from './route';

const index = z.int().nonnegative();

/** From a place or a gate to the next. Its marks count from its own start. */
export const legSchema = routeOutlineSchema
  .pick({
    polyline: true,
    distanceKm: true,
    durationMin: true,
    estimatedKm: true,
    stretches: true,
    tolls: true,
  })
  .extend({
    /** `town` is an index into the journey's towns. */
    towns: z.array(markSchema.extend({ town: index })),
    /** The gate at its end. Null if it ends at a stop or the destination. */
    crossing: crossingSchema.nullable(),
  });
export type Leg = z.infer<typeof legSchema>;

/** One set of gates, as indexes into the journey's legs. */
const optionSchema = z.object({ legs: z.array(index).min(1) });
export type JourneyOption = z.infer<typeof optionSchema>;

export const journeySchema = routeOutlineSchema
  .pick({
    origin: true,
    destination: true,
    vehicleClass: true,
    precision: true,
  })
  .extend({
    stops: z.array(placeSchema),
    towns: z.array(townSchema),
    legs: z.array(legSchema).min(1),
    /** The shortest drive first. Gates that would turn the driver away are included. */
    options: z.array(optionSchema).min(1),
  });
export type Journey = z.infer<typeof journeySchema>;

function partAt<T>(parts: T[], position: number): T {
  const part = parts[position];
  if (part === undefined) {
    throw new Error('The option or leg belongs to another journey.');
  }
  return part;
}

export function legsOf(journey: Journey, option: JourneyOption): Leg[] {
  return option.legs.map(position => partAt(journey.legs, position));
}

export function townsOf(journey: Journey, leg: Leg): PlaceOnRoute[] {
  return leg.towns.map(({ town, ...mark }) => ({
    ...partAt(journey.towns, town),
    ...mark,
  }));
}

export function crossingsOf(
  journey: Journey,
  option: JourneyOption,
): Crossing[] {
  return legsOf(journey, option).flatMap(leg => leg.crossing ?? []);
}

export function gateIdsOf(journey: Journey, option: JourneyOption): string[] {
  return crossingsOf(journey, option).map(({ gateId }) => gateId);
}

/** The options that use all of these gates, the shortest drive first. */
export function optionsThrough(
  journey: Journey,
  gateIds: string[],
): JourneyOption[] {
  return journey.options.filter(option =>
    gateIds.every(id =>
      legsOf(journey, option).some(leg => leg.crossing?.gateId === id),
    ),
  );
}

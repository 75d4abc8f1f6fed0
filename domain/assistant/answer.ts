// What the assistant answers: facts without words, which the phone shows and speaks.
import { z } from 'zod';
import { countryCostSchema } from '../costs/tariff';
import { countrySchema } from '../countries';
import { placeSchema } from '../geo';
import {
  amenityKindSchema,
  journeyReplySchema,
  journeyRequestSchema,
} from '../routes/requests';
import { fuelTypeSchema, laneSchema, vehicleSchema } from '../vehicle';
import { weatherPointSchema } from '../weather/weather';
import { adviceSchema, gateWaitSchema } from './gateFacts';

/** What the assistant must ask back for. */
// prettier-ignore
const missingSchema = z.enum([
  'place', 'gate', 'country', 'trip', 'origin', 'destination', 'time',
]);
export type Missing = z.infer<typeof missingSchema>;

export const tripSchema = journeyRequestSchema.omit({ vehicleClass: true });
export type Trip = z.infer<typeof tripSchema>;

/** A null origin is where the driver is. The thread is stored, so it holds no position. */
const answeredTripSchema = tripSchema.extend({
  origin: placeSchema.nullable(),
});
export type AnsweredTrip = z.infer<typeof answeredTripSchema>;

const stopCardSchema = z.object({
  /** Labelled with its own name, or else with the nearest town's. */
  place: placeSchema,
  country: countrySchema,
  /** A town stands in where no station, rest area or pharmacy is known. */
  is: z.enum(['named', 'unnamed', 'town']),
  /** From the route's start, or as the crow flies from the place that was asked about. */
  km: z.number(),
});
export type StopCard = z.infer<typeof stopCardSchema>;

const [, routingFailureSchema] = journeyReplySchema.options;

export const answerSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('help') }),
  z.object({
    kind: z.literal('askBack'),
    missing: missingSchema,
    unfinished: z.string(),
  }),
  z.object({ kind: z.literal('noRoute'), failure: routingFailureSchema }),
  z.object({
    kind: z.literal('waits'),
    lane: laneSchema,
    waits: z.array(gateWaitSchema),
    leastBusy: z
      .object({
        gateId: z.string(),
        savesMinutes: z.number(),
        comparedWith: z.string(),
      })
      .nullable(),
  }),
  z.object({
    kind: z.literal('route'),
    trip: answeredTripSchema,
    /** Null for now. */
    departAt: z.number().nullable(),
    advice: adviceSchema,
  }),
  z.object({
    kind: z.literal('tripCost'),
    trip: answeredTripSchema,
    vehicle: vehicleSchema,
    bothWays: z.boolean(),
    vignettesFor: z.array(countrySchema),
    cost: z.object({
      totalEur: z.number(),
      complete: z.boolean(),
      byKind: z.array(
        z.object({
          kind: z.enum(['fuel', 'vignette', 'toll', 'night', 'extra']),
          eur: z.number(),
          complete: z.boolean(),
        }),
      ),
    }),
  }),
  z.object({
    kind: z.literal('stops'),
    amenity: amenityKindSchema,
    where: z.union([z.enum(['me', 'route']), z.object({ label: z.string() })]),
    stops: z.array(stopCardSchema),
  }),
  z.object({
    kind: z.literal('weather'),
    places: z.array(
      z.object({
        label: z.string(),
        country: countrySchema,
        weather: weatherPointSchema,
      }),
    ),
  }),
  z.object({
    kind: z.literal('fuelPrices'),
    fuelTypes: z.array(fuelTypeSchema),
    tariffs: z.array(countryCostSchema),
  }),
  z.object({
    kind: z.literal('roadCharges'),
    vehicle: vehicleSchema,
    tariffs: z.array(countryCostSchema),
  }),
]);
export type Answer = z.infer<typeof answerSchema>;
export type AnswerOf<Kind> = Extract<Answer, { kind: Kind }>;

/** A return trip is priced with this long between the two departures. */
export const WEEKS_AWAY = 4;

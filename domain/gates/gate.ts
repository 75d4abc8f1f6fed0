import { z } from 'zod';
import { countrySchema, type Country } from '../countries';
import { pointSchema } from '../geo';
import { laneSchema } from '../vehicle';

export const directionSchema = z.enum(['toTR', 'fromTR']);
export type Direction = z.infer<typeof directionSchema>;

export const gateIdSchema = z.string().regex(/^[a-z0-9-]{1,40}$/);

/** Whole hours on countryA's clock. Weekday 0 is Monday. */
const openingSchema = z.object({
  weekdays: z.array(z.int().min(0).max(6)).min(1),
  from: z.int().min(0).max(23),
  to: z.int().min(1).max(24),
});

export const gateSchema = pointSchema.extend({
  id: gateIdSchema,
  /** The name that drivers use, and the name on the other side. */
  name: z.string(),
  otherName: z.string(),
  /** A driver bound for Türkiye leaves countryA and enters countryB. */
  countryA: countrySchema,
  countryB: countrySchema,
  /** The gate's place at its border: 1 is the main gate. */
  rank: z.int().positive(),
  vehicleClasses: z.array(laneSchema),
  /** Null when the gate never closes. */
  hours: z.array(openingSchema).min(1).nullable(),
  /** Only for Serbian, EU, EEA and Swiss citizens and their families. */
  passportLimited: z.boolean(),
  /** False where there is no routine passport control. */
  controlled: z.boolean(),
  /** A point on the road just past both controls, for each direction. */
  exits: z.object({ toTR: pointSchema, fromTR: pointSchema }),
  /** False while an operator has closed the gate. */
  active: z.boolean(),
});
export type Gate = z.infer<typeof gateSchema>;

/** Such as "BG-TR". */
export type BorderId = `${Country}-${Country}`;

type Border = Pick<Gate, 'countryA' | 'countryB'>;

export function borderOf({ countryA, countryB }: Border): BorderId {
  return `${countryA}-${countryB}`;
}

/** The country that a driver leaves and the one they enter. */
export function sidesOf(
  { countryA, countryB }: Border,
  direction: Direction,
): { from: Country; to: Country } {
  return direction === 'toTR'
    ? { from: countryA, to: countryB }
    : { from: countryB, to: countryA };
}

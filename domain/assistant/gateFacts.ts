// Waits and gate advice in the form in which they travel to the phone and stay in its thread.
import { z } from 'zod';
import { directionSchema, gateSchema } from '../gates/gate';
import { estimateSchema } from '../waits/estimate';
import { expectedWaitSchema } from '../waits/expectedWait';

const obstacleSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('vehicle') }),
  z.object({ kind: z.literal('passport') }),
  z.object({ kind: z.literal('closed'), opensAt: z.number().nullable() }),
]);

const atGateSchema = z.object({
  gate: gateSchema,
  direction: directionSchema,
  wait: expectedWaitSchema,
  obstacle: obstacleSchema.nullable(),
});

export const gateWaitSchema = atGateSchema.extend({
  /** Null without recent data, and for a later time. */
  estimate: estimateSchema.nullable(),
  /** Null for now. */
  at: z.number().nullable(),
});
export type GateWait = z.infer<typeof gateWaitSchema>;

const visitSchema = atGateSchema.extend({
  arriveAt: z.number(),
  waitOnArrival: expectedWaitSchema,
});

const scoredOptionSchema = z.object({
  option: z.object({ legs: z.array(z.int()) }),
  visits: z.array(visitSchema),
  distanceKm: z.number(),
  drivingMin: z.number(),
  waitingMin: z.number(),
  totalMin: z.number(),
});

const comparisonSchema = z.object({
  option: scoredOptionSchema,
  against: scoredOptionSchema,
  takes: z.array(visitSchema),
  avoids: z.array(visitSchema),
  savedMin: z.number(),
  moreDrivingMin: z.number(),
  lessWaitingMin: z.number(),
});

export const adviceSchema = z.object({
  best: scoredOptionSchema,
  reason: comparisonSchema.nullable(),
  mayBeQuicker: comparisonSchema.nullable(),
  lookAgainAt: z.array(visitSchema),
});

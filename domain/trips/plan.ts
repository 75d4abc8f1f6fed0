// A trip as the driver enters it. Times, gates and costs are worked out from it.
import { z } from 'zod';
import { amountSchema, budgetSchema, EMPTY_BUDGET } from '../costs/budget';
import { tickSchema } from '../costs/purchases';
import type { Way } from '../costs/trip';
import { gateIdSchema } from '../gates/gate';
import { placeSchema, type Place } from '../geo';
import { MAX_STOPS } from '../routes/requests';
import { vehicleSchema } from '../vehicle';

export const MAX_NIGHTS = 7;
const USUAL_MORNING_HOUR = 8;

const stopSchema = placeSchema.extend({
  nights: z.int().min(1).max(MAX_NIGHTS),
  /** When to drive on after the last night, on the local clock. */
  morningHour: z.int().min(0).max(23),
  /** Null for the budget's price; 0 with relatives. */
  nightEur: amountSchema.nullable(),
});
export type Stop = z.infer<typeof stopSchema>;

const wayPlanSchema = z.object({
  departureAt: z.number(),
  /** In driving order. */
  stops: z.array(stopSchema).max(MAX_STOPS),
  /** The gates that the driver chose, the latest first. The rest are suggested. */
  gateIds: z.array(gateIdSchema).max(30),
  /** The corridor that suggestions keep to, such as HU-RS, RS-BG and BG-TR. Empty for any. */
  borders: z.array(z.string()).max(30),
});
export type WayPlan = z.infer<typeof wayPlanSchema>;

/** The driver's say in which gates a way takes. */
export type Steering = Pick<WayPlan, 'gateIds' | 'borders'>;

export const planSchema = z.object({
  origin: placeSchema,
  destination: placeSchema,
  vehicle: vehicleSchema,
  budget: budgetSchema,
  out: wayPlanSchema,
  back: wayPlanSchema.nullable(),
  bought: z.array(tickSchema).max(200),
});
export type Plan = z.infer<typeof planSchema>;

/** What a plan's roads and times depend on. */
export type Travel = Omit<Plan, 'budget' | 'bought'>;

export function newStop({ label, lat, lng }: Place): Stop {
  return {
    label,
    lat,
    lng,
    nights: 1,
    morningHour: USUAL_MORNING_HOUR,
    nightEur: null,
  };
}

export function newWay(departureAt: number): WayPlan {
  return { departureAt, stops: [], gateIds: [], borders: [] };
}

export function newPlan(
  basics: Pick<Plan, 'origin' | 'destination' | 'vehicle'>,
  departureAt: number,
  returnAt: number | null,
): Plan {
  return {
    ...basics,
    budget: EMPTY_BUDGET,
    out: newWay(departureAt),
    back: returnAt === null ? null : newWay(returnAt),
    bought: [],
  };
}

export function changeWay<Ways extends Pick<Plan, Way>>(
  plan: Ways,
  way: Way,
  change: Partial<WayPlan>,
): Ways {
  const wayPlan = plan[way];
  return wayPlan ? { ...plan, [way]: { ...wayPlan, ...change } } : plan;
}

// A plan as it is kept, in Firestore and on the phone: with its journeys, so
// that it adds up offline, and with its total, to tell when prices move it.
import { z } from 'zod';
import { addUp } from '../costs/money';
import type { TripCost } from '../costs/tripCost';
import { journeysSchema, type Journeys } from './journeys';
import { planSchema, type Plan } from './plan';

export const savedPlanSchema = planSchema.extend({
  journeys: journeysSchema,
  costTotalEur: z.number().nonnegative(),
  costComplete: z.boolean(),
  updatedAt: z.number(),
});
export type SavedPlan = z.infer<typeof savedPlanSchema>;

const WORTH_TELLING_EUR = 1;

export function toSavedPlan(
  plan: Plan,
  journeys: Journeys,
  cost: TripCost,
  now: number,
): SavedPlan {
  return savedPlanSchema.parse({
    ...plan,
    journeys: { out: journeys.out, back: plan.back && journeys.back },
    costTotalEur: cost.totalEur,
    costComplete: cost.complete,
    updatedAt: now,
  });
}

/** How much dearer the unedited plan is today; null if it has barely moved. */
export function priceMoveEur(saved: SavedPlan, today: TripCost): number | null {
  const moved = addUp([today.totalEur, -saved.costTotalEur]);
  return Math.abs(moved) >= WORTH_TELLING_EUR ? moved : null;
}

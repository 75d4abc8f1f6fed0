// A plan as it is kept under users/{userId}/plans: what the driver entered, and
// its total, to tell when prices move it. Its roads stay on the phone.
import { z } from 'zod';
import { addUp } from '../costs/money';
import type { TripCost } from '../costs/tripCost';
import { townSchema } from '../routes/route';
import { instantOf, localTime } from '../time/localTime';
import type { CompleteDraft } from './draft';
import { planSchema } from './plan';

export const savedPlanSchema = planSchema.extend({
  origin: townSchema,
  destination: townSchema,
  /** Null if it was saved offline, before its roads were known. */
  costTotalEur: z.number().nonnegative().nullable(),
  costComplete: z.boolean(),
  updatedAt: z.number(),
});
export type SavedPlan = z.infer<typeof savedPlanSchema>;

export const FREE_PLANS = 1;
const WORTH_TELLING_EUR = 1;
const REMINDER_HOUR = 10;

export function toSavedPlan(
  plan: CompleteDraft,
  cost: TripCost | null,
  now: number,
): SavedPlan {
  return savedPlanSchema.parse({
    ...plan,
    costTotalEur: cost?.totalEur ?? null,
    costComplete: cost?.complete ?? false,
    updatedAt: now,
  });
}

/** How much dearer the unedited plan is today; null if it has barely moved. */
export function priceMoveEur(
  { costTotalEur }: SavedPlan,
  today: TripCost,
): number | null {
  const moved =
    costTotalEur === null ? 0 : addUp([today.totalEur, -costTotalEur]);
  return Math.abs(moved) >= WORTH_TELLING_EUR ? moved : null;
}

/** When to remind the driver of what to buy: the morning before leaving. */
export function reminderAt({ origin: { country }, out }: SavedPlan): number {
  const leaving = localTime(country, out.departureAt);
  return instantOf(country, {
    ...leaving,
    day: leaving.day - 1,
    hour: REMINDER_HOUR,
    minute: 0,
  });
}

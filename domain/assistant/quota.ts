import { z } from 'zod';
import { startOfLocalDay } from '../time/localTime';

export const QUESTIONS_A_DAY = { guest: 10, driver: 30 };

/** Null for a premium driver, who has no limit. */
export const quotaSchema = z
  .object({ limit: z.int(), left: z.int(), resetsAt: z.number() })
  .nullable();
export type Quota = z.infer<typeof quotaSchema>;

/** Midnight in Central Europe for everyone, so that no phone's clock can move it. */
export function quotaResetsAt(now: number): number {
  return startOfLocalDay('DE', now, 1);
}

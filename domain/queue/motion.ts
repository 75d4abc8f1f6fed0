// How the vehicle has been moving. Speed is judged over stretches of 150 m or
// more, since GPS noise makes a standing car seem to wander.
import { z } from 'zod';
import { fixSchema, kmBetween, type Fix } from '../geo';
import { HOUR, MINUTE } from '../time/units';

const STRETCH_KM = 0.15;
const WORST_ACCURACY_M = 100;
const IMPOSSIBLE_KMH = 250;
const CRAWL_KMH = 15;
const CRAWL_FOR = MINUTE;
const FREE_KMH = 30;

export const motionSchema = z.object({
  last: fixSchema,
  /** Where the current stretch began. */
  anchor: fixSchema,
  crawling: z.boolean(),
  /** The distance driven freely since the last slow stretch. */
  freeKm: z.number(),
});
type Motion = z.infer<typeof motionSchema>;

export function motionFrom(fix: Fix): Motion {
  return { last: fix, anchor: fix, crawling: false, freeKm: 0 };
}

/** Rules out a vague fix, one out of order, and a jump that no car can make. */
export function isUsable(fix: Fix, motion: Motion | null): boolean {
  if (fix.accuracyM > WORST_ACCURACY_M) {
    return false;
  }
  if (!motion) {
    return true;
  }
  const { last } = motion;
  const reachKm = STRETCH_KM + (IMPOSSIBLE_KMH * (fix.at - last.at)) / HOUR;
  return fix.at > last.at && kmBetween(last, fix) <= reachKm;
}

export function moveTo({ anchor, freeKm }: Motion, fix: Fix): Motion {
  const km = kmBetween(anchor, fix);
  const elapsed = fix.at - anchor.at;
  const kmh = km / (elapsed / HOUR);
  const crawling = elapsed >= CRAWL_FOR && kmh < CRAWL_KMH;
  if (km < STRETCH_KM) {
    return { last: fix, anchor, crawling, freeKm: crawling ? 0 : freeKm };
  }
  return {
    last: fix,
    anchor: fix,
    crawling,
    freeKm: kmh >= FREE_KMH ? freeKm + km : 0,
  };
}

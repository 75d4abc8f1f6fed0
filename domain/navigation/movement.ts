// The vehicle's speed and heading. Android reports a speed of 0 when it does
// not know it, so 0 is believed only while the position stays put.
import { bearing } from '@turf/bearing';
import { z } from 'zod';
import { fixSchema, kmBetween, lngLat, type Fix, type Point } from '../geo';
import { HOUR, MINUTE, SECOND } from '../time/units';

/** A standing phone seems to wander by up to this many times its accuracy. */
const WANDER = 3;
const ROLLING_KMH = 5;
const STANDING_AFTER = 6 * SECOND;
/** An average over longer than this says nothing of the present speed. */
const LONGEST_AVERAGE = MINUTE;

export const movementSchema = z.object({
  last: fixSchema,
  /** The last fix at which the vehicle had clearly moved. */
  anchor: fixSchema,
  speedKmh: z.number().nullable(),
  heading: z.number().nullable(),
});
export type Movement = z.infer<typeof movementSchema>;

/** In degrees, clockwise from north. */
export function headingOf(from: Point, to: Point): number {
  return (bearing(lngLat(from), lngLat(to)) + 360) % 360;
}

export function movementAfter(before: Movement | null, fix: Fix): Movement {
  if (!before) {
    return { last: fix, anchor: fix, speedKmh: fix.speedKmh, heading: null };
  }
  const km = kmBetween(before.anchor, fix);
  const elapsed = fix.at - before.anchor.at;
  const rolling = (fix.speedKmh ?? 0) >= ROLLING_KMH;
  if (km * 1000 <= fix.accuracyM * (rolling ? 1 : WANDER)) {
    const assumed = elapsed < STANDING_AFTER ? before.speedKmh : 0;
    return { ...before, last: fix, speedKmh: fix.speedKmh || assumed };
  }
  const average = elapsed <= LONGEST_AVERAGE ? km / (elapsed / HOUR) : null;
  return {
    last: fix,
    anchor: fix,
    speedKmh: fix.speedKmh || average,
    heading: headingOf(before.anchor, fix),
  };
}

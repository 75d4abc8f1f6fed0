// The wait to plan with, and the allowance that stands in when a gate has no
// usable history for the date.
import { z } from 'zod';
import type { Direction, Gate } from '../gates/gate';
import { localTime, type LocalTime } from '../time/localTime';
import { doubtSchema } from './doubt';

export const confidenceSchema = z.enum(['high', 'medium', 'low']);
export type Confidence = z.infer<typeof confidenceSchema>;

/** A wait in minutes, with the range that holds it about four times in five. */
export const waitRangeSchema = z.object({
  minutes: z.number(),
  low: z.number(),
  high: z.number(),
});
export type WaitRange = z.infer<typeof waitRangeSchema>;

export const expectedWaitSchema = waitRangeSchema.extend({
  kind: z.enum(['live', 'forecast', 'allowance']),
  confidence: confidenceSchema,
  doubt: doubtSchema.optional(),
});
export type ExpectedWait = z.infer<typeof expectedWaitSchema>;

// The median and 90th percentile of drivers' reports at three northern Serbian
// gates, June 2026 to January 2027. The weekend is Friday to Sunday.
const ALLOWANCES = {
  highSummer: {
    week: { minutes: 60, high: 240 },
    weekend: { minutes: 90, high: 360 },
  },
  edgeOfSummer: {
    week: { minutes: 45, high: 120 },
    weekend: { minutes: 60, high: 150 },
  },
  yearEnd: {
    week: { minutes: 90, high: 390 },
    weekend: { minutes: 55, high: 300 },
  },
  offSeason: {
    week: { minutes: 43, high: 240 },
    weekend: { minutes: 60, high: 180 },
  },
};
const WITHOUT_PASSPORT_CONTROL = { minutes: 10, low: 0, high: 30 };
const QUICKEST_CONTROL_MINUTES = 10;
const FRIDAY = 4;

function seasonOf({ month, day }: LocalTime): keyof typeof ALLOWANCES {
  if (month === 7 || month === 8) {
    return 'highSummer';
  }
  if (month === 6 || month === 9) {
    return 'edgeOfSummer';
  }
  const yearEnd = (month === 12 && day >= 18) || (month === 1 && day <= 2);
  return yearEnd ? 'yearEnd' : 'offSeason';
}

/** What to allow for at the gate, knowing only the season and the weekday. */
export function allowanceAt(
  gate: Pick<Gate, 'countryA' | 'controlled'>,
  at: number,
): ExpectedWait {
  const time = localTime(gate.countryA, at);
  const days = time.weekday >= FRIDAY ? 'weekend' : 'week';
  const range = gate.controlled
    ? { ...ALLOWANCES[seasonOf(time)][days], low: QUICKEST_CONTROL_MINUTES }
    : WITHOUT_PASSPORT_CONTROL;
  return { kind: 'allowance', confidence: 'low', ...range };
}

/**
 * Whether waits can go well past the allowance: at the Turkish gates, towards
 * Türkiye in July and away from it in August.
 */
export function inPeakWeeks(
  gate: Pick<Gate, 'countryB'>,
  direction: Direction,
  at: number,
): boolean {
  const peakMonth = direction === 'toTR' ? 7 : 8;
  return gate.countryB === 'TR' && localTime('TR', at).month === peakMonth;
}

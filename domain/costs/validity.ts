// How long a vignette lasts. Each country counts days and months its own way,
// always on its own clocks.
import { z } from 'zod';
import type { Country } from '../countries';
import { instantOf, localTime, type LocalTime } from '../time/localTime';
import { HOUR, MINUTE } from '../time/units';

const count = z.int().positive();

export const validitySchema = z.discriminatedUnion('kind', [
  z.strictObject({ kind: z.literal('hours'), count }),
  /** Calendar days; the first counts as one, however late it begins. */
  z.strictObject({ kind: z.literal('days'), count }),
  /** One month from 10 March ends with 10 April, or with the day before. */
  z.strictObject({
    kind: z.literal('months'),
    count,
    lastDay: z.enum(['sameDay', 'dayBefore']),
  }),
  /** From Friday noon to the end of Sunday. */
  z.strictObject({ kind: z.literal('weekend') }),
  /** A calendar year and the January after it. */
  z.strictObject({
    kind: z.literal('calendarYear'),
    fromDecemberBefore: z.boolean(),
  }),
]);
export type Validity = z.infer<typeof validitySchema>;

/** From its first instant up to, but not including, `to`. */
export interface Period {
  from: number;
  to: number;
}

const FRIDAY = 4;

function daysInMonth(year: number, month: number): number {
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

function isWeekend({ weekday, hour }: LocalTime): boolean {
  return weekday > FRIDAY || (weekday === FRIDAY && hour >= 12);
}

/** The first day without cover. Months and days past their end carry over. */
function expiryDay(
  validity: Exclude<Validity, { kind: 'hours' }>,
  { year, month, day, weekday }: LocalTime,
): { year: number; month: number; day: number } {
  switch (validity.kind) {
    case 'days':
      return { year, month, day: day + validity.count };
    case 'weekend':
      return { year, month, day: day + 7 - weekday };
    case 'months': {
      const lastMonth = month + validity.count;
      const sameDay = Math.min(day, daysInMonth(year, lastMonth));
      const extra = validity.lastDay === 'sameDay' ? 1 : 0;
      return { year, month: lastMonth, day: sameDay + extra };
    }
    case 'calendarYear': {
      const nextIssue = validity.fromDecemberBefore && month === 12;
      return { year: year + (nextIssue ? 2 : 1), month: 2, day: 1 };
    }
  }
}

/** When a vignette first needed at `at` runs out; null if it can't cover `at`. */
export function expiryOf(
  validity: Validity,
  country: Country,
  at: number,
): number | null {
  if (validity.kind === 'hours') {
    return startOf(validity, country, at) + validity.count * HOUR;
  }
  const today = localTime(country, at);
  if (validity.kind === 'weekend' && !isWeekend(today)) {
    return null;
  }
  const { year, month, day } = expiryDay(validity, today);
  return instantOf(country, { year, month, day, hour: 0, minute: 0 });
}

/** The start to ask the shop for, when a vignette is first needed at `at`. */
export function startOf(
  validity: Validity,
  country: Country,
  at: number,
): number {
  if (validity.kind === 'hours') {
    return Math.floor(at / MINUTE) * MINUTE;
  }
  const today = localTime(country, at);
  const start =
    validity.kind === 'weekend'
      ? { day: today.day + FRIDAY - today.weekday, hour: 12 }
      : { hour: 0 };
  return instantOf(country, { ...today, ...start, minute: 0 });
}

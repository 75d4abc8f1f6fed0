// Hourly history. One document holds a gate's day, in UTC, and nothing in it
// points to a driver.
import { group, range, sort } from 'd3-array';
import { z } from 'zod';
import { gateIdSchema } from '../gates/gate';
import { DAY, HOUR } from '../time/units';
import { blend, newestAt } from './blend';
import { oneVoiceEach, type Observation } from './observation';
import { seriesKey, type Series } from './series';

const readingSchema = z.object({
  /** The start of the hour. */
  at: z.number(),
  minutes: z.number(),
  measured: z.boolean(),
});
export type Reading = z.infer<typeof readingSchema>;

/** By reading key. Null where the hour's observations were all withdrawn. */
const readingsSchema = z
  .record(z.string(), readingSchema.nullable())
  .default({});

export const historyDaySchema = z.object({
  gateId: gateIdSchema,
  day: z.number(),
  observed: readingsSchema,
  /** An operator's readings, kept apart so that neither kind erases the other. */
  imported: readingsSchema,
});
export type HistoryDay = z.infer<typeof historyDaySchema>;

export const startOfHour = (at: number) => Math.floor(at / HOUR) * HOUR;
export const startOfUtcDay = (at: number) => Math.floor(at / DAY) * DAY;

/** Such as "kapikule_2027-07-13". */
export function historyDayId(gateId: string, at: number): string {
  return `${gateId}_${new Date(at).toISOString().slice(0, 10)}`;
}

export function readingKey(series: Series, at: number): string {
  return `${seriesKey(series)}_${new Date(at).getUTCHours()}`;
}

/** One figure for the observations of one hour, by the live estimate's rule. */
export function readingOfHour(observations: Observation[]): Reading | null {
  const voices = oneVoiceEach(observations);
  const figure = blend(
    voices.filter(({ kind }) => kind !== 'report'),
    voices.filter(({ kind }) => kind === 'report'),
  );
  if (!figure || figure.lowerBound) {
    return null;
  }
  return {
    at: startOfHour(newestAt(voices)),
    minutes: Math.round(figure.minutes),
    measured: figure.measured !== null,
  };
}

/** One series' observations as hourly readings, oldest first. */
export function hourlyReadings(observations: Observation[]): Reading[] {
  const byHour = group(observations, ({ at }) => startOfHour(at));
  const readings = [...byHour.values()].flatMap(
    hour => readingOfHour(hour) ?? [],
  );
  return sort(readings, ({ at }) => at);
}

/** One series' readings in those days, oldest first. */
export function readingsIn(days: HistoryDay[], series: Series): Reading[] {
  const keys = range(24).map(hour => readingKey(series, hour * HOUR));
  return sort(days, ({ day }) => day).flatMap(({ observed, imported }) =>
    keys.flatMap(key => observed[key] ?? imported[key] ?? []),
  );
}

export interface PastHour {
  at: number;
  /** Null where nothing was observed. */
  minutes: number | null;
}

/** The past 24 hours and the current one. */
export function pastHours(
  days: HistoryDay[],
  series: Series,
  now: number,
): PastHour[] {
  const readings = readingsIn(days, series);
  return range(startOfHour(now) - DAY, now + 1, HOUR).map(at => ({
    at,
    minutes: readings.find(reading => reading.at === at)?.minutes ?? null,
  }));
}

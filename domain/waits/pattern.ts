// What is usual for a queue in each hour of the week, and the one document in
// which every queue's pattern travels to the phone.
import { z } from 'zod';
import { countrySchema, type Country } from '../countries';
import { localTime } from '../time/localTime';

export const HOURS_IN_WEEK = 7 * 24;

const patternSchema = z.object({
  /** Whose clock the hours follow. */
  country: countrySchema,
  /** The usual minutes, from Monday 00:00. */
  week: z.array(z.number()).length(HOURS_IN_WEEK),
  /** The 10th and 90th percentile of past errors, on the scale of scale.ts. */
  errors: z.object({ low: z.number(), high: z.number() }),
  /** The time of the newest reading that it was learned from. */
  newestAt: z.number(),
});
export type Pattern = z.infer<typeof patternSchema>;

/** By series key. A queue with too little history has none. */
export const patternsSchema = z.record(z.string(), patternSchema);
export type Patterns = z.infer<typeof patternsSchema>;

export const PATTERNS_PATH = 'waitPatterns/all';

/** Stored as JSON text, as Firestore would send each number wrapped in an object. */
export const patternsDocumentSchema = z.codec(
  z.object({ json: z.string() }),
  patternsSchema,
  {
    decode: ({ json }) => JSON.parse(json),
    encode: patterns => ({ json: JSON.stringify(patterns) }),
  },
);

export function hourOfWeek(country: Country, at: number): number {
  const { weekday, hour } = localTime(country, at);
  return weekday * 24 + hour;
}

export function usualIn(week: number[], hour: number): number {
  const usual = week[hour];
  if (usual === undefined) {
    throw new RangeError(`A week has no hour ${hour}.`);
  }
  return usual;
}

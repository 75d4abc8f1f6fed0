// One thing known about a queue: a driver's report, a phone's timing of a
// crossing, or a value from an operator's sensor.
import { rollup, sort } from 'd3-array';
import { z } from 'zod';
import { HOUR } from '../time/units';

export const observationSchema = z.object({
  kind: z.enum(['report', 'timing', 'sensor']),
  /** Null when it comes from an operator. */
  userId: z.string().nullable(),
  /** When the report was made or the crossing ended. */
  at: z.number(),
  minutes: z.number(),
  remote: z.boolean(),
  stillWaiting: z.boolean(),
});
export type Observation = z.infer<typeof observationSchema>;

/** Five days. Trucks do queue for days, so measurements can pass a report's limit. */
export const MAX_MEASURED_MINUTES = 7200;

/** A report this soon after a driver's timing tells of the same crossing. */
const SAME_CROSSING_WITHIN = HOUR;

/** The newest of a driver's observations, unless it only retells their timing. */
function voiceAmong(oldestFirst: Observation[]): Observation | undefined {
  const newest = oldestFirst.at(-1);
  const timing = oldestFirst.filter(({ kind }) => kind === 'timing').at(-1);
  return newest && timing && newest.at - timing.at < SAME_CROSSING_WITHIN
    ? timing
    : newest;
}

/**
 * Keeps one observation of each driver, and all of an operator's. The result is
 * oldest first, and the same for any order of the input.
 */
export function oneVoiceEach(observations: Observation[]): Observation[] {
  const ordered = sort(
    observations,
    ({ at }) => at,
    ({ minutes }) => minutes,
    ({ kind }) => kind,
    ({ remote }) => remote,
    ({ stillWaiting }) => stillWaiting,
  );
  const voices = rollup(ordered, voiceAmong, ({ userId }) => userId);
  return ordered.filter(
    one => one.userId === null || voices.get(one.userId) === one,
  );
}

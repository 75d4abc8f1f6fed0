// One thing known about a queue: a driver's report, a phone's timing of a
// crossing, or a value from an operator's sensor.
import { group, sort } from 'd3-array';
import { z } from 'zod';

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

/**
 * Keeps each driver's newest observation, and all of an operator's. The result
 * is oldest first, and the same for any order of the input.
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
  const byDriver = group(ordered, ({ userId }) => userId);
  return ordered.filter(
    one => one.userId === null || byDriver.get(one.userId)?.at(-1) === one,
  );
}

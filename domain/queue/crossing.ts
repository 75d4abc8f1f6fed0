// A crossing that a phone has timed. This is all that leaves the phone.
import { z } from 'zod';
import type { Gate } from '../gates/gate';
import { kmBetween, pointSchema } from '../geo';
import { DAY, HOUR, MINUTE } from '../time/units';
import type { Lane } from '../vehicle';
import { MAX_MEASURED_MINUTES } from '../waits/observation';
import { NEAR_GATE_KM } from '../waits/report';
import { seriesSchema } from '../waits/series';
import { startProblem, whereabouts } from './whereabouts';

const LONGEST_WAIT: Record<Lane, number> = {
  car: DAY,
  bus: DAY,
  truck: MAX_MEASURED_MINUTES * MINUTE,
};
const FASTEST_AVERAGE_KMH = 100;

export const timedCrossingSchema = seriesSchema.extend({
  startedAt: z.number().nonnegative(),
  endedAt: z.number().nonnegative(),
  start: pointSchema,
  end: pointSchema,
});
export type TimedCrossing = z.infer<typeof timedCrossingSchema>;

export function minutesTaken({ startedAt, endedAt }: TimedCrossing): number {
  return Math.round((endedAt - startedAt) / MINUTE);
}

/** Whether it runs from before the gate to past its exit, in a believable time. */
export function isPlausible(crossing: TimedCrossing, gate: Gate): boolean {
  const { direction, lane } = crossing;
  const start = whereabouts(gate, direction, crossing.start);
  const end = whereabouts(gate, direction, crossing.end);
  const duration = crossing.endedAt - crossing.startedAt;
  const shortest =
    (kmBetween(crossing.start, crossing.end) / FASTEST_AVERAGE_KMH) * HOUR;
  return (
    startProblem(start, lane) === null &&
    end.throughExit &&
    end.kmToGate <= NEAR_GATE_KM &&
    duration >= Math.max(shortest, MINUTE) &&
    duration <= LONGEST_WAIT[lane]
  );
}

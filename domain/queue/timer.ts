// The queue timer's state, and the two ways to start it. The state is plain
// JSON, so the phone can store it and carry on after the app is killed.
import { z } from 'zod';
import type { Gate } from '../gates/gate';
import { pointSchema, type Fix } from '../geo';
import { MINUTE } from '../time/units';
import type { WaitRange } from '../waits/expectedWait';
import { seriesSchema, type Queue } from '../waits/series';
import { timedCrossingSchema } from './crossing';
import { motionFrom, motionSchema } from './motion';
import { startProblem, whereabouts } from './whereabouts';

const watchingSchema = z.object({
  phase: z.literal('watching'),
  series: seriesSchema,
  motion: motionSchema.nullable(),
  /** Without it, the watch may have begun in the middle of the queue. */
  seenDriving: z.boolean(),
});
export type Watching = z.infer<typeof watchingSchema>;

const queueingSchema = z.object({
  phase: z.literal('queueing'),
  series: seriesSchema,
  motion: motionSchema,
  startedBy: z.enum(['tap', 'detection']),
  startedAt: z.number(),
  start: pointSchema,
  /** The nearest that the vehicle has been to the gate. */
  nearestKm: z.number(),
  stoppedAtControls: z.boolean(),
});
export type Queueing = z.infer<typeof queueingSchema>;

const abandonReasonSchema = z.enum([
  'tooFar',
  'pastBorder',
  'turnedBack',
  'parked',
  'drovePast',
  'lostSignal',
]);
export type AbandonReason = z.infer<typeof abandonReasonSchema>;

export const queueTimerSchema = z.discriminatedUnion('phase', [
  watchingSchema,
  queueingSchema,
  z.object({
    phase: z.literal('crossed'),
    series: seriesSchema,
    crossing: timedCrossingSchema,
  }),
  z.object({
    phase: z.literal('abandoned'),
    series: seriesSchema,
    reason: abandonReasonSchema,
  }),
]);
export type QueueTimer = z.infer<typeof queueTimerSchema>;

/** "I'm in the queue". It is abandoned at once where no queue can be. */
export function startTimer(
  gate: Gate,
  { direction, lane }: Queue,
  fix: Fix,
): QueueTimer {
  const series = { gateId: gate.id, direction, lane };
  const place = whereabouts(gate, direction, fix);
  const reason = startProblem(place, lane);
  if (reason) {
    return { phase: 'abandoned', series, reason };
  }
  return {
    phase: 'queueing',
    series,
    motion: motionFrom(fix),
    startedBy: 'tap',
    startedAt: fix.at,
    start: { lat: fix.lat, lng: fix.lng },
    nearestKm: place.kmToGate + fix.accuracyM / 1000,
    stoppedAtControls: false,
  };
}

/** For navigation: the timer starts by itself if a queue forms before the gate. */
export function watchForQueue(
  gate: Gate,
  { direction, lane }: Queue,
): QueueTimer {
  const series = { gateId: gate.id, direction, lane };
  return { phase: 'watching', series, motion: null, seenDriving: false };
}

/** What is likely left of a wait; null once it has outlasted the whole range. */
export function likelyLeft(
  expected: WaitRange,
  startedAt: number,
  now: number,
): WaitRange | null {
  const waited = Math.max(0, (now - startedAt) / MINUTE);
  if (waited >= expected.high) {
    return null;
  }
  // Waits shorter than this one are ruled out, so the likeliest total moves up.
  const ruledOut =
    waited > expected.low
      ? (waited - expected.low) / (expected.high - expected.low)
      : 0;
  const total =
    expected.minutes + ruledOut * (expected.high - expected.minutes);
  const left = (minutes: number) => Math.max(0, Math.ceil(minutes - waited));
  return {
    minutes: left(total),
    low: left(expected.low),
    high: left(expected.high),
  };
}

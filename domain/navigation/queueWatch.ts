// Navigation's part in the queue timer: it watches for a queue at the next gate.
import type { Gate } from '../gates/gate';
import { watchForQueue, type QueueTimer } from '../queue/timer';
import type { GateOnRoute, Route } from '../routes/route';
import type { Queue } from '../waits/series';
import { gatesAhead } from './ahead';

/** Before the tail of the longest queue of trucks. */
const WATCH_FROM_KM = 80;

export function gateToWatch(route: Route, atKm: number): GateOnRoute | null {
  const [gate] = gatesAhead(route, atKm);
  return gate && gate.atKm - atKm <= WATCH_FROM_KM ? gate : null;
}

/**
 * The timer once navigation wants this queue watched, or none. A running timer
 * is never replaced, and no gate is timed twice.
 */
export function withWatch(
  timer: QueueTimer | null,
  wanted: { gate: Gate; queue: Queue } | null,
): QueueTimer | null {
  if (!wanted) {
    return timer?.phase === 'watching' ? null : timer;
  }
  const sameCrossing =
    timer?.series.gateId === wanted.gate.id &&
    timer.series.direction === wanted.queue.direction;
  return sameCrossing || timer?.phase === 'queueing'
    ? timer
    : watchForQueue(wanted.gate, wanted.queue);
}

// Moves the queue timer on by one location fix. When in doubt it gives up,
// since a missing measurement does less harm than a wrong one.
import type { Gate } from '../gates/gate';
import { kmBetween, type Fix } from '../geo';
import { HOUR, MINUTE } from '../time/units';
import type { Lane } from '../vehicle';
import { isPlausible } from './crossing';
import { isUsable, motionFrom, moveTo } from './motion';
import type { AbandonReason, Queueing, QueueTimer, Watching } from './timer';
import { startProblem, whereabouts, type Whereabouts } from './whereabouts';

/** A queue that has not moved for this long cannot be told from a night's sleep. */
const PARKED_AFTER: Record<Lane, number> = {
  car: 3 * HOUR,
  bus: 3 * HOUR,
  truck: 6 * HOUR,
};
const TURNED_BACK_KM = 1.5;
/** After this much free road, the last stop was not the border's queue. */
const FALSE_START_KM = 1;
/** The speed assumed for open road that was driven without a fix. */
const OPEN_ROAD_KMH = 70;
/** The longest gap in the fixes within which a wait may begin or end. */
const LONGEST_GAP = { time: 10 * MINUTE, shareOfWait: 0.05 };

const drivingTime = (km: number) => Math.round((km / OPEN_ROAD_KMH) * HOUR);

function abandon({ series }: QueueTimer, reason: AbandonReason): QueueTimer {
  return { phase: 'abandoned', series, reason };
}

function watch(timer: Watching, fix: Fix, place: Whereabouts): QueueTimer {
  if (!timer.motion || fix.at - timer.motion.last.at > LONGEST_GAP.time) {
    return { ...timer, motion: motionFrom(fix), seenDriving: false };
  }
  const motion = moveTo(timer.motion, fix);
  const joinedQueue =
    timer.seenDriving &&
    motion.crawling &&
    startProblem(place, timer.series.lane) === null;
  if (!joinedQueue) {
    const seenDriving = timer.seenDriving || motion.freeKm >= FALSE_START_KM;
    return { ...timer, motion, seenDriving };
  }
  const { anchor } = timer.motion;
  return {
    phase: 'queueing',
    series: timer.series,
    motion,
    startedBy: 'detection',
    startedAt: anchor.at + drivingTime(kmBetween(anchor, fix)),
    start: { lat: fix.lat, lng: fix.lng },
    nearestKm: place.kmToGate,
    stoppedAtControls: place.atControls,
  };
}

function finish(
  timer: Queueing,
  fix: Fix,
  place: Whereabouts,
  gate: Gate,
): QueueTimer {
  if (!timer.stoppedAtControls || !place.throughExit) {
    return abandon(timer, 'drovePast');
  }
  const { series, startedAt, start } = timer;
  const end = { lat: fix.lat, lng: fix.lng };
  const endedAt = exitTime(timer, fix, place);
  const crossing = { ...series, startedAt, endedAt, start, end };
  return isPlausible(crossing, gate)
    ? { phase: 'crossed', series, crossing }
    : abandon(timer, 'lostSignal');
}

function exitTime({ motion }: Queueing, fix: Fix, place: Whereabouts): number {
  return Math.max(motion.last.at, fix.at - drivingTime(place.kmPastExit));
}

/** Whether the exit fell in too long a gap to say when it was passed. */
function missedTheEnd(timer: Queueing, fix: Fix, place: Whereabouts): boolean {
  const endedAt = exitTime(timer, fix, place);
  const { time, shareOfWait } = LONGEST_GAP;
  const allowed = Math.max(time, shareOfWait * (endedAt - timer.startedAt));
  return endedAt - timer.motion.last.at > allowed;
}

function queue(
  timer: Queueing,
  fix: Fix,
  place: Whereabouts,
  gate: Gate,
): QueueTimer {
  const { series } = timer;
  if (!place.beforeBorder && place.kmPastExit >= 0) {
    return missedTheEnd(timer, fix, place)
      ? abandon(timer, 'lostSignal')
      : finish(timer, fix, place, gate);
  }
  if (fix.at - timer.motion.anchor.at > PARKED_AFTER[series.lane]) {
    return abandon(timer, 'parked');
  }

  const motion = moveTo(timer.motion, fix);
  const falseStart =
    timer.startedBy === 'detection' &&
    !timer.stoppedAtControls &&
    motion.freeKm >= FALSE_START_KM;
  if (falseStart) {
    return { phase: 'watching', series, motion, seenDriving: true };
  }
  if (place.beforeBorder && place.kmToGate > timer.nearestKm + TURNED_BACK_KM) {
    return abandon(timer, 'turnedBack');
  }
  return {
    ...timer,
    motion,
    nearestKm: Math.min(timer.nearestKm, place.kmToGate),
    stoppedAtControls:
      timer.stoppedAtControls || (motion.crawling && place.atControls),
  };
}

/** A timer that has ended, or a fix that is of no use, returns the same object. */
export function advanceTimer(
  timer: QueueTimer,
  fix: Fix,
  gate: Gate,
): QueueTimer {
  if (
    timer.phase === 'crossed' ||
    timer.phase === 'abandoned' ||
    !isUsable(fix, timer.motion)
  ) {
    return timer;
  }
  const place = whereabouts(gate, timer.series.direction, fix);
  return timer.phase === 'watching'
    ? watch(timer, fix, place)
    : queue(timer, fix, place, gate);
}

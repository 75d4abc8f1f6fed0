// The wait to expect at a gate, now or on arrival: the live estimate while it
// still holds, then the forecast, and failing both the allowance.
import type { Direction, Gate } from '../gates/gate';
import { DAY, HOUR, MINUTE } from '../time/units';
import type { Lane } from '../vehicle';
import { doubtAbout } from './doubt';
import type { Estimate } from './estimate';
import { allowanceAt, type ExpectedWait, type WaitRange } from './expectedWait';
import {
  currentEstimate,
  lastEstimate,
  type GateEstimates,
} from './gateEstimates';
import { hourOfWeek, usualIn, type Pattern, type Patterns } from './pattern';
import { clearlyDiffer, fromScale, toScale } from './scale';
import { seriesKey } from './series';

/** A pattern follows the last few weeks, and knows nothing of the next season. */
const FORECAST_REACH = 14 * DAY;
const PATTERN_HOLDS_FOR = 28 * DAY;
const AS_GOOD_AS_NOW = 30 * MINUTE;
const MEASUREMENT_HOLDS_FOR = 2 * HOUR;
const SURPRISE_HALF_LIFE: Record<Lane, number> = {
  car: 4 * HOUR,
  bus: 4 * HOUR,
  truck: 24 * HOUR,
};

/** One queue, with all that is known about its waits. */
export interface Outlook {
  gate: Pick<Gate, 'id' | 'countryA' | 'controlled'>;
  direction: Direction;
  lane: Lane;
  estimates: GateEstimates | undefined;
  patterns: Patterns;
}

/** The queue's pattern, if it is recent enough to speak for that time. */
export function patternAt(
  { gate, direction, lane, patterns }: Outlook,
  at: number,
): Pattern | null {
  const pattern = patterns[seriesKey({ gateId: gate.id, direction, lane })];
  return pattern && at - pattern.newestAt <= PATTERN_HOLDS_FOR ? pattern : null;
}

function scaledUsual({ week, country }: Pattern, at: number): number {
  return toScale(usualIn(week, hourOfWeek(country, at)));
}

function rangeAround(scaled: number, { errors }: Pattern): WaitRange {
  return {
    minutes: fromScale(scaled),
    low: fromScale(scaled + errors.low),
    high: fromScale(scaled + errors.high),
  };
}

/** What is usual at that hour, whatever today is like; null without history. */
export function usualWait(outlook: Outlook, at: number): WaitRange | null {
  const pattern = patternAt(outlook, at);
  return pattern && rangeAround(scaledUsual(pattern, at), pattern);
}

/** How far the last estimate was from the usual, faded by the time since. */
function surpriseAt(outlook: Outlook, pattern: Pattern, at: number): number {
  const estimate = lastEstimate(outlook.estimates, outlook);
  if (!estimate) {
    return 0;
  }
  const { minutes, updatedAt, lowerBound } = estimate;
  const surprise = toScale(minutes) - scaledUsual(pattern, updatedAt);
  if (lowerBound && surprise < 0) {
    return 0;
  }
  const gap = Math.max(0, at - updatedAt);
  return surprise * 0.5 ** (gap / SURPRISE_HALF_LIFE[outlook.lane]);
}

function forecastAt(outlook: Outlook, at: number): ExpectedWait | null {
  const pattern = patternAt(outlook, at);
  if (!pattern) {
    return null;
  }
  const scaled = scaledUsual(pattern, at) + surpriseAt(outlook, pattern, at);
  const range = rangeAround(scaled, pattern);
  const vague = clearlyDiffer(range.minutes, range.high);
  return { kind: 'forecast', confidence: vague ? 'low' : 'medium', ...range };
}

function liveWait(estimate: Estimate): ExpectedWait {
  const { minutes, low, high, confidence } = estimate;
  const doubt = doubtAbout(estimate);
  return {
    kind: 'live',
    minutes,
    low,
    high,
    confidence,
    ...(doubt && { doubt }),
  };
}

/** For the wait right now, pass `now` as the arrival time too. */
export function expectedWait(
  outlook: Outlook,
  arrivalAt: number,
  now: number,
): ExpectedWait {
  const ahead = arrivalAt - now;
  const forecast =
    ahead <= FORECAST_REACH ? forecastAt(outlook, arrivalAt) : null;
  const planned = forecast ?? allowanceAt(outlook.gate, arrivalAt);

  const arrivingNow = ahead <= AS_GOOD_AS_NOW;
  const judgedAt = arrivingNow ? now : arrivalAt;
  const live = currentEstimate(outlook.estimates, outlook, judgedAt);
  // "At least 5 minutes" must not make a gate look quick.
  if (!live || (live.lowerBound && live.minutes < planned.minutes)) {
    return planned;
  }
  const recentlyMeasured =
    live.measured !== null &&
    arrivalAt - live.measured.updatedAt <= MEASUREMENT_HOLDS_FOR;
  return arrivingNow || recentlyMeasured || !forecast
    ? liveWait(live)
    : forecast;
}

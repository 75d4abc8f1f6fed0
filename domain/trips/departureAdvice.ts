// A day or an hour to leave on which the same gates take less time.
import { greatest, range, sum } from 'd3-array';
import type { Way } from '../costs/trip';
import { instantOf, localTime } from '../time/localTime';
import { HOUR, MINUTE } from '../time/units';
import type { BorderEvent } from './events';
import type { Itineraries, Itinerary } from './itinerary';
import { timelineOf, type Timeline } from './timeline';

const WORTH_SAVING_MIN = 30;
const DAYS_EITHER_SIDE = 3;
const HOURS_EITHER_SIDE = 8;

export interface BetterDeparture {
  kind: 'day' | 'hour';
  departureAt: number;
  savedMin: number;
}

/** -1, 1, -2, 2 and so on, so that the nearest of equal savings is found first. */
function eitherSide(steps: number): number[] {
  return range(1, steps + 1).flatMap(step => [-step, step]);
}

function otherDepartures(
  kind: BetterDeparture['kind'],
  { departure }: Timeline,
): number[] {
  if (kind === 'hour') {
    return eitherSide(HOURS_EITHER_SIDE).map(
      hours => departure.at + hours * HOUR,
    );
  }
  const clock = localTime(departure.country, departure.at);
  return eitherSide(DAYS_EITHER_SIDE).map(days =>
    instantOf(departure.country, { ...clock, day: clock.day + days }),
  );
}

const isForecast = ({ wait }: BorderEvent) => wait.kind !== 'allowance';
const minutesAt = ({ at, leaveAt }: BorderEvent) => (leaveAt - at) / MINUTE;

/**
 * An allowance knows the weekday but not the hour, and against a forecast it
 * shows only which of the two is better known. A loss always counts.
 */
function savingAt(
  kind: BetterDeparture['kind'],
  planned: BorderEvent,
  other: BorderEvent,
): number {
  const comparable =
    kind === 'hour'
      ? isForecast(planned) && isForecast(other)
      : isForecast(planned) === isForecast(other);
  const savedMin = minutesAt(planned) - minutesAt(other);
  return comparable ? savedMin : Math.min(savedMin, 0);
}

function bestDeparture(
  kind: BetterDeparture['kind'],
  { course, route, timeline }: Itinerary,
  limits: { leaveAfter: number; arriveBefore: number },
): BetterDeparture | undefined {
  if (kind === 'hour' && !timeline.borders.some(isForecast)) {
    return undefined;
  }
  const candidates = otherDepartures(kind, timeline)
    .filter(departAt => departAt > limits.leaveAfter)
    .map(departAt => timelineOf(route.option, { ...course, departAt }))
    .filter(({ arrival }) => arrival.at < limits.arriveBefore)
    .map(({ departure, borders }) => ({
      kind,
      departureAt: departure.at,
      savedMin: sum(timeline.borders, (planned, index) =>
        savingAt(kind, planned, borders[index] ?? planned),
      ),
    }))
    .filter(({ savedMin }) => savedMin >= WORTH_SAVING_MIN);
  return greatest(candidates, ({ savedMin }) => savedMin);
}

/** At most one better hour and one better day; none once the way has begun. */
export function departureAdvice(
  itineraries: Itineraries,
  way: Way,
  now: number,
): BetterDeparture[] {
  const { out, back } = itineraries;
  const itinerary = itineraries[way];
  if (!itinerary || itinerary.course.departAt < now) {
    return [];
  }
  const limits =
    way === 'out'
      ? { leaveAfter: now, arriveBefore: back?.course.departAt ?? Infinity }
      : {
          leaveAfter: Math.max(now, out.timeline.arrival.at),
          arriveBefore: Infinity,
        };
  return (['hour', 'day'] as const).flatMap(
    kind => bestDeparture(kind, itinerary, limits) ?? [],
  );
}

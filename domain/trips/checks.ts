// What is wrong with a plan as a whole. Each figure is checked where it is typed.
import type { Way } from '../costs/trip';
import { MAX_STOPS } from '../routes/requests';
import { DAY, MINUTE } from '../time/units';
import type { Plan } from './plan';

export type DateProblem =
  'departureInPast' | 'departureTooFar' | 'returnBeforeArrival';
export type DateProblems = Record<Way, DateProblem | null>;

interface DateContext {
  now: number;
  /** At the destination; null while there is no route. */
  arrivalAt: number | null;
  /** A saved departure may have passed: the trip is then under way. */
  savedDepartureAt?: number;
}

/** "Leave now" is still now by the time the rest is filled in. */
const JUST_NOW = 15 * MINUTE;
const FURTHEST_AHEAD = 2 * 365 * DAY;

function checkDeparture(
  at: number,
  { now, savedDepartureAt }: DateContext,
): DateProblem | null {
  if (at < now - JUST_NOW && at !== savedDepartureAt) {
    return 'departureInPast';
  }
  return at > now + FURTHEST_AHEAD ? 'departureTooFar' : null;
}

function checkReturn(
  at: number,
  arrivalAt: number,
  now: number,
): DateProblem | null {
  if (at <= arrivalAt) {
    return 'returnBeforeArrival';
  }
  return at > now + FURTHEST_AHEAD ? 'departureTooFar' : null;
}

export function checkDates(
  { out, back }: Pick<Plan, Way>,
  context: DateContext,
): DateProblems {
  const arrivalAt = context.arrivalAt ?? out.departureAt;
  return {
    out: checkDeparture(out.departureAt, context),
    back: back && checkReturn(back.departureAt, arrivalAt, context.now),
  };
}

/** The limit is for both ways together. */
export function hasRoomForStop({ out, back }: Pick<Plan, Way>): boolean {
  return out.stops.length + (back?.stops.length ?? 0) < MAX_STOPS;
}

// How a family really travels: with breaks, and with nights that end in the morning.
import type { Country } from '../countries';
import type { Leg } from '../routes/journey';
import { instantOf, localTime } from '../time/localTime';
import { HOUR, MINUTE } from '../time/units';
import type { Stop } from './plan';

export const BREAK_MIN = 20;
export const BREAK_EVERY_MIN = 150;
/** Nobody rests just before a gate, a bed or the destination. */
const NEARLY_THERE_MIN = 30;
/** An arrival in the small hours belongs to the night before. */
const NIGHT_ENDS_HOUR = 6;
const SHORTEST_REST = 8 * HOUR;

/** The breaks taken in a leg before so many minutes of it are driven. */
export function breaksBefore(leg: Leg, drivenMin: number): number {
  const until = Math.min(drivenMin, leg.durationMin - NEARLY_THERE_MIN);
  return Math.max(0, Math.ceil(until / BREAK_EVERY_MIN) - 1);
}

/** How long it takes, in milliseconds, to drive that far into a leg. */
export function timeInto(leg: Leg, drivenMin: number): number {
  return (
    Math.round(drivenMin + breaksBefore(leg, drivenMin) * BREAK_MIN) * MINUTE
  );
}

/** The country that a leg is in after so many minutes of driving. */
export function countryAt(
  { stretches }: Pick<Leg, 'stretches'>,
  drivenMin: number,
): Country {
  let minutes = 0;
  const stretch =
    stretches.find(candidate => (minutes += candidate.minutes) > drivenMin) ??
    stretches.at(-1);
  if (!stretch) {
    throw new Error('A leg lies in at least one country.');
  }
  return stretch.country;
}

/** The morning on which the stop's nights are over. */
export function morningAfter(
  stop: Stop,
  country: Country,
  arriveAt: number,
): number {
  const { year, month, day, hour } = localTime(country, arriveAt);
  const firstEvening = hour < NIGHT_ENDS_HOUR ? day - 1 : day;
  return instantOf(country, {
    year,
    month,
    day: firstEvening + stop.nights,
    hour: stop.morningHour,
    minute: 0,
  });
}

/** A late arrival sleeps in. */
export function restedAt(morning: number, arriveAt: number): number {
  return Math.max(morning, arriveAt + SHORTEST_REST);
}

/** When a leg is over, with its breaks and the nights of any stop at its end. */
export function afterLeg(
  startAt: number,
  leg: Leg,
  stop: Stop | undefined,
): number {
  const arriveAt = startAt + timeInto(leg, leg.durationMin);
  if (!stop) {
    return arriveAt;
  }
  const morning = morningAfter(stop, countryAt(leg, leg.durationMin), arriveAt);
  return restedAt(morning, arriveAt);
}

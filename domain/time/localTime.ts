// Wall clocks along the corridor. Time zone libraries give invalid dates on
// Hermes, and these roads need only Türkiye's +3 and the EU's summer time.
import type { Country } from '../countries';
import { DAY, HOUR } from './units';

export interface WallClock {
  year: number;
  /** 1 is January. */
  month: number;
  day: number;
  hour: number;
  minute: number;
}

export interface LocalTime extends WallClock {
  /** 0 is Monday and 6 is Sunday. */
  weekday: number;
}

const EASTERN_EUROPE: Country[] = ['BG', 'GR', 'RO'];

/** EU clocks change at 01:00 UTC on the month's last Sunday. */
function clockChange(year: number, month: number): number {
  const lastDay = new Date(Date.UTC(year, month, 0, 1));
  return lastDay.getTime() - lastDay.getUTCDay() * DAY;
}

/** How far the country's clocks are ahead of UTC, in milliseconds. */
export function utcOffset(country: Country, at: number): number {
  if (country === 'TR') {
    return 3 * HOUR;
  }
  const year = new Date(at).getUTCFullYear();
  const summer = at >= clockChange(year, 3) && at < clockChange(year, 10);
  const winterOffset = EASTERN_EUROPE.includes(country) ? 2 * HOUR : HOUR;
  return summer ? winterOffset + HOUR : winterOffset;
}

export function localTime(country: Country, at: number): LocalTime {
  const shifted = new Date(at + utcOffset(country, at));
  return {
    year: shifted.getUTCFullYear(),
    month: shifted.getUTCMonth() + 1,
    day: shifted.getUTCDate(),
    hour: shifted.getUTCHours(),
    minute: shifted.getUTCMinutes(),
    weekday: (shifted.getUTCDay() + 6) % 7,
  };
}

/** When the country's clocks show this. Day 32 or hour 24 carries over. */
export function instantOf(country: Country, clock: WallClock): number {
  const { year, month, day, hour, minute } = clock;
  const asUtc = Date.UTC(year, month - 1, day, hour, minute);
  const nearly = asUtc - utcOffset(country, asUtc);
  return asUtc - utcOffset(country, nearly);
}

/** The local midnight that begins the day of `at`, or a later day. */
export function startOfLocalDay(
  country: Country,
  at: number,
  daysLater = 0,
): number {
  const { year, month, day } = localTime(country, at);
  return instantOf(country, {
    year,
    month,
    day: day + daysLater,
    hour: 0,
    minute: 0,
  });
}

// Reads dates and times as people spell them. A time without a zone is UTC.
import dayjs from 'dayjs';
import 'dayjs/locale/de';
import 'dayjs/locale/tr';
import customParseFormat from 'dayjs/plugin/customParseFormat';
import { HOUR, MINUTE, SECOND } from '@kervan/domain/time/units';
import { ImportError } from './table';

dayjs.extend(customParseFormat);

const LANGUAGES = ['en', 'de', 'tr'];
const UNAMBIGUOUS = [
  'YYYY M D',
  'YYYYMMDD',
  'D MMM YYYY',
  'D MMMM YYYY',
  'D MMM YY',
  'MMM D YYYY',
  'MMMM D YYYY',
];
const DAY_FIRST = ['D M YYYY', 'D M YY'];
const MONTH_FIRST = ['M D YYYY', 'M D YY'];

/** Such as 01/02/2027. With dots, the day comes first everywhere. */
const EITHER_ORDER = /^(\d\d?)[/-](\d\d?)[/-]\d\d/;
const TIME =
  /[T\s]+(?<hour>\d\d?):(?<minute>[0-5]\d)(?::(?<second>[0-5]\d)(?:[.,]\d+)?)?\s*(?<half>[AP]M)?\s*(?:Z|UTC|GMT)?(?:(?<sign>[+-])(?<zoneHours>[01]?\d)(?::?(?<zoneMinutes>[0-5]\d))?)?$/i;

function midnightOf(date: string, formats: string[]): number | null {
  const words = date
    .replace(/[\s.,/-]+/g, ' ')
    .replace(/\b0(?=\d\b)/g, '')
    .trim();
  for (const language of LANGUAGES) {
    const day = dayjs(words, formats, language, true);
    if (day.isValid()) {
      return Date.UTC(day.year(), day.month(), day.date());
    }
  }
  return null;
}

/** The time after the date's UTC midnight; null if the hour is impossible. */
function timeOfDay(parts: Record<string, string | undefined>): number | null {
  const value = (name: string) => Number(parts[name] ?? 0);
  if (value('hour') > (parts.half ? 12 : 23)) {
    return null;
  }
  const afternoon = parts.half?.toUpperCase() === 'PM' ? 12 : 0;
  const hour = parts.half ? (value('hour') % 12) + afternoon : value('hour');
  const zone = value('zoneHours') * HOUR + value('zoneMinutes') * MINUTE;
  const clock =
    hour * HOUR + value('minute') * MINUTE + value('second') * SECOND;
  return parts.sign === '-' ? clock + zone : clock - zone;
}

/** The order that a column's dates prove, as 25/02/2027 does; null if none. */
function provenOrder(column: string[]): string[] | null {
  const dates = column.map(text => EITHER_ORDER.exec(text));
  const dayFirst = dates.some(parts => Number(parts?.[1]) > 12);
  const monthFirst = dates.some(parts => Number(parts?.[2]) > 12);
  if (dayFirst === monthFirst) {
    return null;
  }
  return dayFirst ? DAY_FIRST : MONTH_FIRST;
}

function readMidnight(date: string, order: string[] | null): number {
  const parts = EITHER_ORDER.exec(date);
  if (parts && !order && Number(parts[1]) !== Number(parts[2])) {
    throw new ImportError(
      `the file does not show whether the day or the month comes first in "${date}". Write dates as YYYY-MM-DD.`,
    );
  }
  const numeric = parts && order ? order : DAY_FIRST;
  const midnight = midnightOf(date, [...UNAMBIGUOUS, ...numeric]);
  if (midnight === null) {
    throw new ImportError(`"${date}" is not a date. Write it as YYYY-MM-DD.`);
  }
  return midnight;
}

export interface DateReader {
  /** The UTC midnight that begins the date. Any time after it is ignored. */
  day(text: string): number;
  /** The instant of a date with a time. */
  instant(text: string): number;
}

/**
 * Takes all of a column's cells, since one of them can settle the order of day
 * and month for the rest. The reader throws an ImportError that names the cause.
 */
export function dateReader(column: string[]): DateReader {
  const order = provenOrder(column);
  // Strict parsing is slow, and a long file repeats each date many times.
  const midnights = new Map<string, number>();

  function day(text: string): number {
    const date = text.replace(TIME, '');
    const midnight = midnights.get(date) ?? readMidnight(date, order);
    midnights.set(date, midnight);
    return midnight;
  }

  function instant(text: string): number {
    const parts = TIME.exec(text)?.groups;
    const time = parts ? timeOfDay(parts) : null;
    if (time === null) {
      throw new ImportError(
        `"${text}" is not a date with a time. Write it as YYYY-MM-DD HH:MM, in UTC.`,
      );
    }
    return day(text) + time;
  }

  return { day, instant };
}

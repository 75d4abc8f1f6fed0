// The time that a question asks about, within the coming week.
import type { Country } from '../countries';
import { instantOf, localTime } from '../time/localTime';
import { HOUR } from '../time/units';
import type { Cue } from './reading/cues';
import { says, type Sentence } from './reading/sentence';

export type When =
  | { kind: 'now' }
  | { kind: 'ahead'; hours: number }
  /** Without a weekday, `days` counts from today. */
  | { kind: 'day'; days: number; weekday: number | null; hour: number };

// prettier-ignore
const WEEKDAYS: Cue[] = [
  'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday',
];
const NOON = 12;
const PARTS_OF_DAY: [Cue, number][] = [
  ['morning', 8],
  ['noon', NOON],
  ['afternoon', 15],
  ['evening', 19],
  ['night', 23],
];
/** "This evening" at 21:00 means now, and not tomorrow. */
const STILL_NOW = 4 * HOUR;

function hourIn(sentence: Sentence): number | null {
  const { hour } = sentence.clock;
  if (hour === null) {
    return PARTS_OF_DAY.find(([cue]) => says(sentence, cue))?.[1] ?? null;
  }
  const late =
    (says(sentence, 'noon', 'afternoon') && hour < 8) ||
    says(sentence, 'evening') ||
    (says(sentence, 'night') && hour > 6);
  return late && hour < NOON + 1 ? hour + NOON : hour;
}

/** Null for a time that is past, further off, or given as a date. */
export function whenIn(sentence: Sentence): When | null {
  const { hoursAhead, hasDate } = sentence.clock;
  if (hasDate || says(sentence, 'otherTime')) {
    return null;
  }
  if (hoursAhead !== null) {
    return { kind: 'ahead', hours: hoursAhead };
  }
  const hour = hourIn(sentence);
  const weekday = WEEKDAYS.findIndex(cue => says(sentence, cue));
  const days = says(sentence, 'dayAfterTomorrow')
    ? 2
    : Number(says(sentence, 'tomorrow'));
  if (hour === null && weekday < 0 && days === 0) {
    return { kind: 'now' };
  }
  return {
    kind: 'day',
    days,
    weekday: weekday < 0 ? null : weekday,
    hour: hour ?? NOON,
  };
}

/** That time on the country's clock. Null means now. */
export function instantFor(
  when: When,
  country: Country,
  now: number,
): number | null {
  if (when.kind !== 'day') {
    return when.kind === 'ahead' ? now + when.hours * HOUR : null;
  }
  const today = localTime(country, now);
  const after = (days: number) =>
    instantOf(country, {
      ...today,
      day: today.day + days,
      hour: 0,
      minute: Math.round(when.hour * 60),
    });
  const at = after(
    when.weekday === null ? when.days : (when.weekday - today.weekday + 7) % 7,
  );
  if (at > now) {
    return at;
  }
  return now - at <= STILL_NOW ? null : after(when.weekday === null ? 1 : 7);
}

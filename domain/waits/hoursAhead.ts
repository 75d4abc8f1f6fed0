// What a gate's chart and the lines under it show about the time to come.
import { least, range, sum } from 'd3-array';
import { nextOpen } from '../gates/access';
import type { Gate } from '../gates/gate';
import { HOUR } from '../time/units';
import type { WaitRange } from './expectedWait';
import { startOfHour } from './history';
import { expectedWait, patternAt, type Outlook } from './outlook';

const QUIET_SPELL_HOURS = 3;
const WORTH_TELLING_MINUTES = 10;

export interface HourAhead {
  at: number;
  /** Null while the gate is closed. */
  wait: WaitRange | null;
}

/** Each of the next 24 full hours; empty without enough history. */
export function hoursAhead(
  outlook: Outlook & { gate: Gate },
  now: number,
): HourAhead[] {
  if (!patternAt(outlook, now + 24 * HOUR)) {
    return [];
  }
  return range(1, 25).map(hours => {
    const at = startOfHour(now) + hours * HOUR;
    const open = nextOpen(outlook.gate, at) === at;
    return { at, wait: open ? expectedWait(outlook, at, now) : null };
  });
}

interface QuietSpell {
  from: number;
  to: number;
  minutes: number;
}

/** The three open hours in a row with the shortest wait; null if all are alike. */
export function quietestHours(hours: HourAhead[]): QuietSpell | null {
  const spells = hours.flatMap(({ at }, index) => {
    const waits = hours
      .slice(index, index + QUIET_SPELL_HOURS)
      .flatMap(({ wait }) => wait?.minutes ?? []);
    if (waits.length < QUIET_SPELL_HOURS) {
      return [];
    }
    const minutes = Math.round(sum(waits) / waits.length);
    return [{ from: at, to: at + QUIET_SPELL_HOURS * HOUR, minutes }];
  });
  const quietest = least(spells, ({ minutes }) => minutes);
  if (!quietest) {
    return null;
  }
  const standsOut = spells.some(
    ({ minutes }) => minutes - quietest.minutes >= WORTH_TELLING_MINUTES,
  );
  return standsOut ? quietest : null;
}

function opensIn({ hours }: Gate, weekday: number, hour: number): boolean {
  return (
    hours?.some(
      ({ weekdays, from, to }) =>
        weekdays.includes(weekday) && hour >= from && hour < to,
    ) ?? true
  );
}

/**
 * The usual minutes by weekday (0 is Monday) and hour, on the clock of the
 * gate's countryA. A closed hour is null; without enough history, so is the week.
 */
export function typicalWeek(
  outlook: Outlook & { gate: Gate },
  now: number,
): (number | null)[][] | null {
  const pattern = patternAt(outlook, now);
  if (!pattern) {
    return null;
  }
  return range(7).map(weekday =>
    pattern.week
      .slice(weekday * 24, (weekday + 1) * 24)
      .map((minutes, hour) =>
        opensIn(outlook.gate, weekday, hour) ? minutes : null,
      ),
  );
}

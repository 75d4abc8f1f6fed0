// A timeline as it is read: each halt, and the drive from it to the next.
import { legsOf, type Leg } from '../routes/journey';
import type { BreakEvent, EntryEvent, TimelineEvent } from './events';
import type { Itinerary } from './itinerary';
import { longDaysOf, type LongDay } from './longDays';

export type Halt = Exclude<TimelineEvent, BreakEvent | EntryEvent>;

export interface Drive {
  kind: 'drive';
  leg: Leg;
  breaks: BreakEvent[];
  entries: EntryEvent[];
  /** Set on the first drive of a day that has too much driving. */
  longDay: LongDay | null;
}

const isHalt = (event: TimelineEvent): event is Halt =>
  event.kind !== 'break' && event.kind !== 'entry';

/** How many stops lie behind the day that begins at a halt; null if none begins there. */
function dayBegunAt(halt: Halt): number | null {
  if (halt.kind === 'night') {
    return halt.stopIndex + 1;
  }
  return halt.kind === 'departure' ? 0 : null;
}

export function haltsAndDrives(itinerary: Itinerary): (Halt | Drive)[] {
  const { course, route, timeline } = itinerary;
  const legs = legsOf(course.journey, route.option);
  const longDays = longDaysOf(itinerary);
  const halts = timeline.events.filter(isHalt);

  return halts.flatMap((halt, index): (Halt | Drive)[] => {
    const leg = legs[index];
    const next = halts[index + 1];
    if (!leg || !next) {
      return [halt];
    }
    const onTheWay = timeline.events.filter(
      ({ at }) => at >= halt.at && at <= next.at,
    );
    const drive: Drive = {
      kind: 'drive',
      leg,
      breaks: onTheWay.filter(event => event.kind === 'break'),
      entries: onTheWay.filter(event => event.kind === 'entry'),
      longDay: longDays.find(day => day.stopIndex === dayBegunAt(halt)) ?? null,
    };
    return [halt, drive];
  });
}

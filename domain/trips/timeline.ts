// Drives one way of a plan on paper. Beside the expected time it keeps the
// earliest and the latest, because a vignette must cover both.
import type { Stay } from '../costs/trip';
import { nextOpen, obstacleAt } from '../gates/access';
import { sidesOf } from '../gates/gate';
import { legsOf, type JourneyOption, type Leg } from '../routes/journey';
import type { Crossing } from '../routes/route';
import type { AdviceInput } from '../routes/scoring';
import { MINUTE } from '../time/units';
import type {
  ArrivalEvent,
  BorderEvent,
  Clock,
  DepartureEvent,
  TimelineEvent,
} from './events';
import {
  BREAK_EVERY_MIN,
  BREAK_MIN,
  breaksBefore,
  countryAt,
  morningAfter,
  restedAt,
  timeInto,
} from './pace';
import type { Stop } from './plan';

export interface Timeline {
  /** In order, from the departure to the arrival. */
  events: TimelineEvent[];
  departure: DepartureEvent;
  borders: BorderEvent[];
  arrival: ArrivalEvent;
  stays: Stay[];
}

export type Course = Pick<
  AdviceInput,
  'journey' | 'gates' | 'traveller' | 'departAt' | 'waitAt'
> & {
  stops: Stop[];
};

/** The timeline so far. Each step below moves it on. */
interface Progress {
  clock: Clock;
  events: TimelineEvent[];
  stay: Omit<Stay, 'to'>;
  earlierStays: Stay[];
}

function moved(
  { earliestAt, at, latestAt }: Clock,
  move: (from: number) => number,
): Clock {
  return {
    earliestAt: move(earliestAt),
    at: move(at),
    latestAt: move(latestAt),
  };
}

function takeBreaks({ clock, events }: Progress, leg: Leg): void {
  const count = breaksBefore(leg, leg.durationMin);
  for (let taken = 1; taken <= count; taken++) {
    const drivenMin = taken * BREAK_EVERY_MIN;
    events.push({
      kind: 'break',
      at: clock.at + timeInto(leg, drivenMin),
      country: countryAt(leg, drivenMin),
      minutes: BREAK_MIN,
    });
  }
}

function drive(progress: Progress, leg: Leg): void {
  const after = (drivenMin: number) => {
    const elapsed = timeInto(leg, drivenMin);
    return moved(progress.clock, at => at + elapsed);
  };
  let drivenMin = 0;
  for (const { country, minutes } of leg.stretches) {
    if (country !== progress.stay.country) {
      const { earliestAt, at, latestAt } = after(drivenMin);
      progress.earlierStays.push({ ...progress.stay, to: latestAt });
      progress.stay = { country, from: earliestAt };
      // A leg that begins in a new country begins at a gate, which is listed.
      if (drivenMin > 0) {
        progress.events.push({ kind: 'entry', at, country });
      }
    }
    drivenMin += minutes;
  }
  takeBreaks(progress, leg);
  progress.clock = after(leg.durationMin);
}

function cross(
  progress: Progress,
  { gateId, direction }: Crossing,
  course: Course,
): void {
  const gate = course.gates.find(({ id }) => id === gateId);
  if (!gate) {
    throw new Error(`There is no gate "${gateId}".`);
  }
  const { clock } = progress;
  const open = moved(clock, at => nextOpen(gate, at) ?? at);
  const wait = course.waitAt(gate, direction, open.at);
  progress.clock = {
    earliestAt: open.earliestAt + wait.low * MINUTE,
    at: open.at + wait.minutes * MINUTE,
    latestAt: open.latestAt + wait.high * MINUTE,
  };
  const sides = sidesOf(gate, direction);
  progress.events.push({
    ...clock,
    kind: 'border',
    country: sides.from,
    into: sides.to,
    gate,
    direction,
    wait,
    obstacle: obstacleAt(gate, course.traveller, clock.at),
    leaveAt: progress.clock.at,
  });
}

function sleep(progress: Progress, stop: Stop, stopIndex: number): void {
  const { at } = progress.clock;
  const { country } = progress.stay;
  // The beds are booked for the expected arrival, however the day goes.
  const morning = morningAfter(stop, country, at);
  progress.clock = moved(progress.clock, arriveAt =>
    restedAt(morning, arriveAt),
  );
  const leaveAt = progress.clock.at;
  progress.events.push({
    kind: 'night',
    at,
    country,
    stop,
    stopIndex,
    leaveAt,
  });
}

function setOut({ at, country }: DepartureEvent): Progress {
  return {
    clock: { earliestAt: at, at, latestAt: at },
    events: [],
    stay: { country, from: at },
    earlierStays: [],
  };
}

function travel(progress: Progress, legs: Leg[], course: Course): Progress {
  let stopIndex = 0;
  for (const leg of legs) {
    drive(progress, leg);
    const stop = course.stops[stopIndex];
    if (leg.crossing) {
      cross(progress, leg.crossing, course);
    } else if (stop) {
      sleep(progress, stop, stopIndex++);
    }
  }
  return progress;
}

export function timelineOf(option: JourneyOption, course: Course): Timeline {
  const { journey, departAt } = course;
  const legs = legsOf(journey, option);
  const departure: DepartureEvent = {
    kind: 'departure',
    at: departAt,
    country: countryAt({ stretches: legs.flatMap(leg => leg.stretches) }, 0),
    label: journey.origin.label,
  };
  const { clock, events, stay, earlierStays } = travel(
    setOut(departure),
    legs,
    course,
  );
  const arrival: ArrivalEvent = {
    ...clock,
    kind: 'arrival',
    country: stay.country,
    label: journey.destination.label,
  };
  return {
    events: [departure, ...events.sort((a, b) => a.at - b.at), arrival],
    departure,
    borders: events.filter(event => event.kind === 'border'),
    arrival,
    stays: [...earlierStays, { ...stay, to: clock.latestAt }],
  };
}

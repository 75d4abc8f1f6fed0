// What a timeline lists. Each time is shown on the clocks of its `country`.
import type { Country } from '../countries';
import type { Obstacle } from '../gates/access';
import type { Direction, Gate } from '../gates/gate';
import type { ExpectedWait } from '../waits/expectedWait';
import type { Stop } from './plan';

interface Moment {
  at: number;
  country: Country;
}

/** A time, and what it would be with every wait at either end of its range. */
export interface Clock {
  earliestAt: number;
  at: number;
  latestAt: number;
}

export interface DepartureEvent extends Moment {
  kind: 'departure';
  label: string;
}

export interface BreakEvent extends Moment {
  kind: 'break';
  minutes: number;
}

/** Into `country`, over a border with no gate. */
export interface EntryEvent extends Moment {
  kind: 'entry';
}

export interface BorderEvent extends Moment, Clock {
  kind: 'border';
  gate: Gate;
  direction: Direction;
  into: Country;
  wait: ExpectedWait;
  obstacle: Obstacle | null;
  /** Past the last booth, after waiting for the gate to open if need be. */
  leaveAt: number;
}

export interface NightEvent extends Moment {
  kind: 'night';
  stop: Stop;
  stopIndex: number;
  /** The morning start. */
  leaveAt: number;
}

export interface ArrivalEvent extends Moment, Clock {
  kind: 'arrival';
  label: string;
}

export type TimelineEvent =
  | DepartureEvent
  | BreakEvent
  | EntryEvent
  | BorderEvent
  | NightEvent
  | ArrivalEvent;

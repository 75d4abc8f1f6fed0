// A plan while it is being edited. Its towns carry their country, because each
// way's departure is set on the clocks of the town where it begins.
import type { z } from 'zod';
import { EMPTY_BUDGET } from '../costs/budget';
import type { Tick } from '../costs/purchases';
import type { Way } from '../costs/trip';
import type { Country } from '../countries';
import type { Place } from '../geo';
import { townSchema, type Town } from '../routes/route';
import { withStop } from '../routes/stops';
import { instantOf, localTime } from '../time/localTime';
import type { Vehicle } from '../vehicle';
import { bordersOf } from './gates';
import { waysOf, type Itineraries } from './itinerary';
import { journeyRequest } from './journeys';
import {
  changeWay,
  newStop,
  newWay,
  planSchema,
  type Plan,
  type Stop,
} from './plan';

const USUAL_START_HOUR = 6;
const USUAL_STAY_DAYS = 28;

export const draftSchema = planSchema.extend({
  origin: townSchema.nullable(),
  destination: townSchema.nullable(),
});
export type Draft = z.infer<typeof draftSchema>;

export type CompleteDraft = Draft & { origin: Town; destination: Town };

export function isComplete(draft: Draft): draft is CompleteDraft {
  return draft.origin !== null && draft.destination !== null;
}

/** Whose clocks a way's departure is read on. */
export function clockOf(
  { origin, destination }: Pick<Draft, 'origin' | 'destination'>,
  way: Way,
): Country {
  return way === 'out'
    ? (origin?.country ?? 'DE')
    : (destination?.country ?? 'TR');
}

function earlyOn(country: Country, at: number, daysLater: number): number {
  const local = localTime(country, at);
  return instantOf(country, {
    ...local,
    day: local.day + daysLater,
    hour: USUAL_START_HOUR,
    minute: 0,
  });
}

export function usualReturnAt(draft: Draft): number {
  return earlyOn(
    clockOf(draft, 'back'),
    draft.out.departureAt,
    USUAL_STAY_DAYS,
  );
}

/** It leaves tomorrow morning, so that two towns are enough for a total. */
export function newDraft(vehicle: Vehicle, now: number): Draft {
  const towns = { origin: null, destination: null };

  return {
    ...towns,
    vehicle,
    budget: EMPTY_BUDGET,
    out: newWay(earlyOn(clockOf(towns, 'out'), now, 1)),
    back: null,
    bought: [],
  };
}

/** Sets the town where a way begins. 06:00 stays 06:00, in whichever time zone. */
export function startingFrom(draft: Draft, way: Way, town: Town): Draft {
  const end = way === 'out' ? 'origin' : 'destination';
  const moved = { ...draft, [end]: townSchema.parse(town) };
  const departureAt = draft[way]?.departureAt;
  if (departureAt === undefined) {
    return moved;
  }
  const wallClock = localTime(clockOf(draft, way), departureAt);
  return changeWay(moved, way, {
    departureAt: instantOf(town.country, wallClock),
  });
}

/** The driver's own prices were for the fuel that they had chosen. */
export function withVehicle(draft: Draft, vehicle: Vehicle): Draft {
  const sameFuel = vehicle.fuelType === draft.vehicle.fuelType;
  const budget = sameFuel
    ? draft.budget
    : { ...draft.budget, fuelEur: null, fuelEurIn: {} };
  return { ...draft, vehicle, budget };
}

/** The way's stops with one more, by default where it makes the least detour. */
export function stopsWith(
  plan: Plan,
  way: Way,
  place: Place,
  index = withStop(journeyRequest(plan, way), place).indexOf(place),
): Stop[] {
  const stops = plan[way]?.stops ?? [];
  return [...stops.slice(0, index), newStop(place), ...stops.slice(index)];
}

/** Once a vignette is bought, changing waits must not move the plan to other countries. */
export function withBought<Ticked extends Plan>(
  plan: Ticked,
  bought: Tick[],
  itineraries: Itineraries | null,
): Ticked {
  const settled =
    itineraries && bought.some(({ kind }) => kind === 'vignette')
      ? waysOf(itineraries)
      : [];
  return settled.reduce<Ticked>(
    (kept, { way, route }) =>
      changeWay(kept, way, { borders: bordersOf(route) }),
    { ...plan, bought },
  );
}

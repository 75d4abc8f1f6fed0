// All that the plan screen shows, in one call. A screen that must follow every
// keystroke calls the parts itself, and repeats only those that an edit touches.
import type { TripCost } from '../costs/tripCost';
import type { BorderChoices } from '../routes/alternatives';
import { startOfLocalDay } from '../time/localTime';
import { HOUR } from '../time/units';
import { checkDates, checkFigures, type Problem } from './checks';
import type { Conditions } from './conditions';
import { compareCorridors, type CorridorChoice } from './corridors';
import { departureAdvice, type BetterDeparture } from './departureAdvice';
import { gateChoices } from './gates';
import { itinerariesOf, pricePlan, type Itinerary } from './itinerary';
import type { Journeys } from './journeys';
import { longDaysOf, type LongDay } from './longDays';
import type { Plan } from './plan';

const REMINDER_HOUR = 10;

export interface WayOverview extends Itinerary {
  gateChoices: BorderChoices[];
  longDays: LongDay[];
  betterDepartures: BetterDeparture[];
  corridors: CorridorChoice[];
}

export interface PlanOverview {
  problems: Problem[];
  /** Null until the journeys fit the plan. */
  out: WayOverview | null;
  back: WayOverview | null;
  /** Also null while one of the driver's figures has a problem. */
  cost: TripCost | null;
}

/** When to remind the driver of what to buy: the morning before leaving. */
export function reminderAt({ timeline: { departure } }: Itinerary): number {
  return (
    startOfLocalDay(departure.country, departure.at, -1) + REMINDER_HOUR * HOUR
  );
}

export function planOverview(
  plan: Plan,
  journeys: Journeys,
  conditions: Conditions,
  savedDepartureAt?: number,
): PlanOverview {
  const { now } = conditions;
  const itineraries = itinerariesOf(plan, journeys, conditions);
  const arrivalAt = itineraries?.out.timeline.arrival.at ?? null;
  const badFigures = checkFigures(plan);
  const problems = [
    ...badFigures,
    ...checkDates(plan, { now, arrivalAt, savedDepartureAt }),
  ];
  if (!itineraries) {
    return { problems, out: null, back: null, cost: null };
  }

  const priceable = badFigures.length === 0;
  const describe = (itinerary: Itinerary): WayOverview => ({
    ...itinerary,
    gateChoices: gateChoices(itinerary),
    longDays: longDaysOf(itinerary),
    betterDepartures: departureAdvice(itineraries, itinerary.way, now),
    corridors: priceable
      ? compareCorridors(plan, itineraries, itinerary.way, conditions)
      : [],
  });
  return {
    problems,
    out: describe(itineraries.out),
    back: itineraries.back && describe(itineraries.back),
    cost: priceable ? pricePlan(plan, itineraries, conditions) : null,
  };
}

// One way of a plan, worked out: its gates, its timeline and its warnings.
import type { Drive, Way } from '../costs/trip';
import { tripCost, type TripCost } from '../costs/tripCost';
import { legsOf } from '../routes/journey';
import { joinStretches, joinTolls } from '../routes/outline';
import type { ScoredOption } from '../routes/scoring';
import type { Conditions } from './conditions';
import { bestRoute, keepingTo, narrowTo } from './gates';
import { journeyFits, type Journeys } from './journeys';
import type { Plan, Travel } from './plan';
import { timelineOf, type Course, type Timeline } from './timeline';
import { warningsAt, type Warning } from './warnings';

export interface Itinerary {
  way: Way;
  course: Course;
  /** `outlineOf(course.journey, route.option)` puts it on the map. */
  route: ScoredOption;
  /** The route's other gates are suggestions. */
  chosenGateIds: string[];
  timeline: Timeline;
  warnings: Warning[];
}

export interface Itineraries {
  out: Itinerary;
  back: Itinerary | null;
}

export function waysOf({ out, back }: Itineraries): Itinerary[] {
  return back ? [out, back] : [out];
}

export function itineraryOf(
  way: Way,
  course: Course,
  gateIds: string[],
  borders: string[] = [],
): Itinerary | null {
  const { chosenGateIds, options } = narrowTo(
    course.journey,
    gateIds.filter(id => course.gates.some(gate => gate.id === id)),
  );
  const route = bestRoute(course, keepingTo(borders, options, course));
  if (!route) {
    return null;
  }
  const timeline = timelineOf(route.option, course);
  const offRoute = gateIds
    .filter(id => !chosenGateIds.includes(id))
    .map((gateId): Warning => ({ kind: 'gateOffRoute', gateId }));
  const warnings = [...offRoute, ...timeline.borders.flatMap(warningsAt)];
  return { way, course, route, chosenGateIds, timeline, warnings };
}

/** Null until there are gates, and journeys through the plan's present places. */
export function itinerariesOf(
  plan: Travel,
  journeys: Journeys,
  { gates, waitAt, passportsQualify }: Omit<Conditions, 'tariffs' | 'now'>,
): Itineraries | null {
  const traveller = {
    vehicleClass: plan.vehicle.vehicleClass,
    passportsQualify,
  };
  const workOut = (way: Way) => {
    const wayPlan = plan[way];
    const journey = journeys[way];
    if (!wayPlan || !journey || !journeyFits(journey, plan, way)) {
      return null;
    }
    const { departureAt: departAt, stops, gateIds, borders } = wayPlan;
    const course = { journey, gates, waitAt, traveller, departAt, stops };
    return itineraryOf(way, course, gateIds, borders);
  };
  const out = workOut('out');
  const back = workOut('back');
  return out && (back || !plan.back) ? { out, back } : null;
}

function driveOf({ way, course, route, timeline }: Itinerary): Drive {
  const legs = legsOf(course.journey, route.option);
  return {
    way,
    departureAt: course.departAt,
    stretches: joinStretches(legs.flatMap(leg => leg.stretches)),
    tolls: joinTolls(legs.flatMap(leg => leg.tolls)),
    stays: timeline.stays,
    lodgings: timeline.events
      .filter(event => event.kind === 'night')
      .map(({ stop, country }) => ({ ...stop, country })),
  };
}

/** An edit of the fuel, the consumption or the budget needs only this again. */
export function pricePlan(
  { vehicle, budget }: Pick<Plan, 'vehicle' | 'budget'>,
  itineraries: Itineraries,
  { tariffs, now }: Pick<Conditions, 'tariffs' | 'now'>,
): TripCost {
  const drives = waysOf(itineraries).map(driveOf);
  return tripCost({ drives, vehicle, budget }, tariffs, now);
}

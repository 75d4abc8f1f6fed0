// Days with too much driving, each with a town on the way for the night.
import { least } from 'd3-array';
import { legsOf, townsOf } from '../routes/journey';
import type { PlaceOnRoute } from '../routes/route';
import type { Itinerary } from './itinerary';

const LONGEST_DAY_MIN = 10 * 60;
/** A night this close to either end of the day would not shorten it much. */
const SHORTEST_DAY_MIN = 2 * 60;

export interface LongDay {
  /** Where a stop for this day goes in the way's stops. */
  stopIndex: number;
  drivingMin: number;
  /** Its `atMin` counts from the day's start. Null if the road passes no town. */
  town: PlaceOnRoute | null;
}

interface Day {
  drivingMin: number;
  towns: PlaceOnRoute[];
}

function daysOf({ course: { journey }, route }: Itinerary): Day[] {
  const days: Day[] = [];
  let day: Day = { drivingMin: 0, towns: [] };
  for (const leg of legsOf(journey, route.option)) {
    for (const town of townsOf(journey, leg)) {
      day.towns.push({ ...town, atMin: day.drivingMin + town.atMin });
    }
    day.drivingMin += leg.durationMin;
    if (!leg.crossing) {
      days.push(day);
      day = { drivingMin: 0, towns: [] };
    }
  }
  return days;
}

/** The town that ends the first of as few equal days as will do. */
function townForTheNight({ drivingMin, towns }: Day): PlaceOnRoute | null {
  const evenDayMin = drivingMin / Math.ceil(drivingMin / LONGEST_DAY_MIN);
  const latestMin = Math.min(LONGEST_DAY_MIN, drivingMin - SHORTEST_DAY_MIN);
  const inReach = towns.filter(
    ({ atMin }) => atMin >= SHORTEST_DAY_MIN && atMin <= latestMin,
  );
  return least(inReach, ({ atMin }) => Math.abs(atMin - evenDayMin)) ?? null;
}

export function longDaysOf(itinerary: Itinerary): LongDay[] {
  return daysOf(itinerary).flatMap((day, stopIndex) =>
    day.drivingMin > LONGEST_DAY_MIN
      ? { stopIndex, drivingMin: day.drivingMin, town: townForTheNight(day) }
      : [],
  );
}

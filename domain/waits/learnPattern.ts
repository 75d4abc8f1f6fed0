// Learns a queue's usual week from its hourly history: a level, plus what the
// hour of the day adds, plus what the hour of the week adds to that.
import { groups, quantile, range, sort } from 'd3-array';
import type { Country } from '../countries';
import { DAY } from '../time/units';
import { newestAt } from './blend';
import { startOfUtcDay, type Reading } from './history';
import { hourOfWeek, HOURS_IN_WEEK, usualIn, type Pattern } from './pattern';
import { fromScale, toScale } from './scale';

const WEEK = 7 * DAY;
/** Older readings weigh too little to be worth reading. */
export const LEARNS_FROM = 16 * WEEK;

const ENOUGH = { readings: 12, days: 3, errors: 50 };
const LEVEL_HALF_LIFE = WEEK;
const SHAPE_HALF_LIFE = 4 * WEEK;
const WEEKS_TESTED = 8;
const ASSUMED_ERRORS = {
  measured: { low: Math.log(0.65), high: Math.log(1.65) },
  reported: { low: Math.log(0.35), high: Math.log(3) },
};

/**
 * A reading also counts, less and less, for hours nearer than `reach`. `doubt`
 * is added to each hour's weight, so an hour with few readings stays near zero.
 */
const DAILY = { hours: 24, reach: 2, doubt: 10 };
const WEEKLY = { hours: HOURS_IN_WEEK, reach: 6, doubt: 3 };

interface Sample {
  at: number;
  hour: number;
  scaled: number;
  levelWeight: number;
  shapeWeight: number;
}

/** A weighted sum for each hour. */
type Bins = { weight: number; total: number }[];

function addTo(bins: Bins, hour: number, weight: number, total: number) {
  const bin = (bins[hour] ??= { weight: 0, total: 0 });
  bin.weight += weight;
  bin.total += total;
}

function isEnough(readings: { at: number }[]): boolean {
  const days = new Set<number>();
  return (
    readings.length >= ENOUGH.readings &&
    readings.some(({ at }) => days.add(startOfUtcDay(at)).size >= ENOUGH.days)
  );
}

/** Adds to each hour of the week the mean of what it leaves unexplained. */
function addCycle(week: number[], observed: Bins, cycle: typeof DAILY) {
  const unexplained: Bins = [];
  observed.forEach(({ weight, total }, hour) => {
    const left = total - weight * usualIn(week, hour);
    for (let step = 1 - cycle.reach; step < cycle.reach; step++) {
      const share = 1 - Math.abs(step) / cycle.reach;
      const neighbour = (hour + step + cycle.hours) % cycle.hours;
      addTo(unexplained, neighbour, share * weight, share * left);
    }
  });
  return week.map((soFar, hour) => {
    const bin = unexplained[hour % cycle.hours];
    return bin ? soFar + bin.total / (bin.weight + cycle.doubt) : soFar;
  });
}

/** All that a fit needs to know of the samples so far. */
interface Tally {
  level: { weight: number; total: number };
  hours: Bins;
  fullWeight: number;
}

function count(
  tally: Tally,
  { hour, scaled, levelWeight, shapeWeight }: Sample,
) {
  tally.level.weight += levelWeight;
  tally.level.total += levelWeight * scaled;
  tally.fullWeight = Math.max(tally.fullWeight, shapeWeight);
  addTo(tally.hours, hour, shapeWeight, shapeWeight * scaled);
}

function fitWeek({ level, hours, fullWeight }: Tally): number[] {
  const observed = hours.map(({ weight, total }) => ({
    weight: weight / fullWeight,
    total: total / fullWeight,
  }));
  const flat = range(HOURS_IN_WEEK).map(() => level.total / level.weight);
  const daily = addCycle(flat, observed, DAILY);
  return addCycle(daily, observed, WEEKLY).map(fromScale);
}

/** Goes through the weeks in order, forecasting each recent one before it learns from it. */
function learnInTurn(samples: Sample[]) {
  const newest = newestAt(samples);
  const byWeeksAgo = groups(samples, ({ at }) =>
    Math.min(WEEKS_TESTED, Math.floor((newest - at) / WEEK)),
  );
  const tally: Tally = {
    level: { weight: 0, total: 0 },
    hours: [],
    fullWeight: 0,
  };
  let known: Sample[] = [];
  let errors: number[] = [];

  for (const [, ofWeek] of sort(byWeeksAgo, ([weeksAgo]) => -weeksAgo)) {
    if (isEnough(known)) {
      const week = fitWeek(tally);
      errors = errors.concat(
        ofWeek.map(({ hour, scaled }) => scaled - toScale(usualIn(week, hour))),
      );
    }
    ofWeek.forEach(sample => count(tally, sample));
    known = known.concat(ofWeek);
  }
  return { week: fitWeek(tally), errors };
}

function errorRange(readings: Reading[], errors: number[]): Pattern['errors'] {
  const mostlyMeasured =
    readings.filter(({ measured }) => measured).length > readings.length / 2;
  const assumed = ASSUMED_ERRORS[mostlyMeasured ? 'measured' : 'reported'];
  const seen = errors.length >= ENOUGH.errors ? errors : [];
  return {
    low: Math.min(0, quantile(seen, 0.1) ?? assumed.low),
    high: Math.max(0, quantile(seen, 0.9) ?? assumed.high),
  };
}

/** Null with too little history. Hours follow the clocks of `country`. */
export function learnPattern(
  readings: Reading[],
  country: Country,
): Pattern | null {
  if (!isEnough(readings)) {
    return null;
  }
  const newest = newestAt(readings);
  const samples = readings.map(({ at, minutes }) => ({
    at,
    hour: hourOfWeek(country, at),
    scaled: toScale(minutes),
    levelWeight: 0.5 ** ((newest - at) / LEVEL_HALF_LIFE),
    shapeWeight: 0.5 ** ((newest - at) / SHAPE_HALF_LIFE),
  }));
  const { week, errors } = learnInTurn(samples);
  return {
    country,
    week,
    errors: errorRange(readings, errors),
    newestAt: newest,
  };
}

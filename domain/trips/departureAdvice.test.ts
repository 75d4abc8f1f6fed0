import {
  forecastOf,
  IN_JANUARY,
  workedOut,
  planLeaving,
} from '../../dev/testing/trips';
import { localTime } from '../time/localTime';
import { allowanceAt } from '../waits/expectedWait';
import type { Conditions } from './conditions';
import { departureAdvice } from './departureAdvice';
import type { Plan } from './plan';

const SATURDAY = '2027-07-17T04:00+02:00';
const adviceFor = (plan: Plan, changes: Partial<Conditions> = {}) =>
  departureAdvice(
    workedOut(plan, changes),
    'out',
    changes.now ?? IN_JANUARY.now,
  );

/** Horgoš takes two hours, and `beforeEleven` minutes in the morning. */
function quietMornings(beforeEleven: number): Partial<Conditions> {
  return {
    waitAt: (gate, _direction, at) =>
      forecastOf(
        gate.id === 'horgos' && localTime('HU', at).hour < 11
          ? beforeEleven
          : 120,
      ),
  };
}

test('with only allowances, the nearest quieter day is advised, and no hour', () => {
  expect(adviceFor(planLeaving(SATURDAY))).toEqual([
    {
      kind: 'day',
      departureAt: Date.parse('2027-07-15T04:00+02:00'),
      savedMin: 60,
    },
  ]);
});

test('with a forecast, the nearest quieter hour is advised', () => {
  expect(adviceFor(planLeaving(SATURDAY), quietMornings(90))).toEqual([
    {
      kind: 'hour',
      departureAt: Date.parse('2027-07-17T02:00+02:00'),
      savedMin: 30,
    },
  ]);
});

test('a saving of less than half an hour is not shown', () => {
  expect(adviceFor(planLeaving(SATURDAY), quietMornings(91))).toEqual([]);
});

test('a day that has passed is not advised', () => {
  const now = Date.parse('2027-07-16T12:00Z');

  expect(adviceFor(planLeaving(SATURDAY), { now })).toMatchObject([
    { departureAt: Date.parse('2027-07-19T04:00+02:00') },
  ]);
});

test('a day that would arrive after the return is not advised', () => {
  const plan = planLeaving(SATURDAY, {}, '2027-07-19T08:00+03:00');

  expect(adviceFor(plan, { now: Date.parse('2027-07-16T12:00Z') })).toEqual([]);
});

test('a day beyond the forecast does not win by its allowance', () => {
  const forecastEnds = Date.parse('2027-07-19T00:00Z');
  const waitAt: Conditions['waitAt'] = (gate, _direction, at) =>
    at < forecastEnds ? forecastOf(200) : allowanceAt(gate, at);

  expect(adviceFor(planLeaving(SATURDAY), { waitAt })).toEqual([]);
});

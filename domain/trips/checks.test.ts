import { NIS, overviewOf, planLeaving } from '../../dev/testing/trips';
import type { Budget } from '../costs/budget';
import { checkDates, type PlanField, type ProblemCode } from './checks';
import { changeWay, newStop, type Plan } from './plan';

const LEAVE = '2027-07-17T04:00+02:00';
const plan = planLeaving(LEAVE, {}, '2027-08-21T05:00+03:00');

const consuming = (consumption: number) => ({
  ...plan,
  vehicle: { ...plan.vehicle, consumption },
});
const budgeting = (change: Partial<Budget>) => ({
  ...plan,
  budget: { ...plan.budget, ...change },
});
const staying = (nights: number) =>
  planLeaving(LEAVE, { stops: [{ ...newStop(NIS), nights }] });
const stops = (length: number) => ({
  stops: Array.from({ length }, () => newStop(NIS)),
});

test.each<[string, PlanField, ProblemCode, Plan]>([
  ['no consumption', 'vehicle.consumption', 'consumptionMissing', consuming(0)],
  [
    'an unreadable consumption',
    'vehicle.consumption',
    'consumptionMissing',
    consuming(NaN),
  ],
  [
    '65 litres in a car',
    'vehicle.consumption',
    'consumptionImplausible',
    consuming(65),
  ],
  [
    'a past departure',
    'out.departureAt',
    'departureInPast',
    planLeaving('2027-01-09T04:00Z'),
  ],
  [
    'a departure in 2072',
    'out.departureAt',
    'departureTooFar',
    planLeaving('2072-07-17T04:00Z'),
  ],
  [
    'a return before the arrival',
    'back.departureAt',
    'returnBeforeArrival',
    planLeaving(LEAVE, {}, '2027-07-17T20:00+03:00'),
  ],
  ['a 21st stop', 'out.stops', 'tooManyStops', planLeaving(LEAVE, stops(21))],
  ['a stop of no nights', 'out.stops.0.nights', 'nightsOutOfRange', staying(0)],
  [
    'a stop of eight nights',
    'out.stops.0.nights',
    'nightsOutOfRange',
    staying(8),
  ],
  [
    'nobody aboard',
    'budget.people',
    'peopleOutOfRange',
    budgeting({ people: 0 }),
  ],
  [
    'a fuel price in cents',
    'budget.fuelEurIn.AT',
    'fuelPriceOutOfRange',
    budgeting({ fuelEurIn: { AT: 180 } }),
  ],
  [
    'a negative night',
    'budget.nightEur',
    'amountOutOfRange',
    budgeting({ nightEur: -5 }),
  ],
  [
    'an extra with no name',
    'budget.extras.0.label',
    'labelMissing',
    budgeting({ extras: [{ label: ' ', eur: 5 }] }),
  ],
])('%s is reported at %s as %s', (_, field, code, faulty) => {
  expect(overviewOf(faulty).problems).toEqual([{ field, code }]);
});

test('twenty stops are allowed, counting both ways', () => {
  const withStops = (back: number) =>
    changeWay(changeWay(plan, 'out', stops(10)), 'back', stops(back));

  expect(overviewOf(withStops(10)).problems).toEqual([]);
  expect(overviewOf(withStops(11)).problems).toContainEqual({
    field: 'back.stops',
    code: 'tooManyStops',
  });
});

test('a faulty figure gives no total, but leaves the timeline', () => {
  expect(overviewOf(consuming(0))).toMatchObject({
    cost: null,
    out: { way: 'out' },
  });
});

test('a trip under way may keep its saved departure', () => {
  const context = {
    now: Date.parse('2027-08-01T12:00Z'),
    arrivalAt: null,
    savedDepartureAt: plan.out.departureAt,
  };

  expect(checkDates(plan, context)).toEqual([]);
});

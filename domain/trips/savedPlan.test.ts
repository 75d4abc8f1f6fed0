import {
  IN_JANUARY,
  NIS,
  planLeaving,
  workedOut,
} from '../../dev/testing/trips';
import { newStop } from './plan';
import {
  priceMoveEur,
  reminderAt,
  savedPlanSchema,
  toSavedPlan,
} from './savedPlan';

const plan = planLeaving(
  '2027-07-17T04:00+02:00',
  { stops: [newStop(NIS)] },
  '2027-08-21T05:00+03:00',
);
const { cost } = workedOut(plan);
const saved = toSavedPlan(plan, cost, IN_JANUARY.now);

test('a plan read back from storage adds up to the same', () => {
  const stored = savedPlanSchema.parse(JSON.parse(JSON.stringify(saved)));

  const reopened = workedOut(stored).cost;

  expect(reopened).toEqual(cost);
  expect(priceMoveEur(saved, reopened)).toBeNull();
});

test('dearer Serbian diesel shows as a move of the total', () => {
  const serbia = IN_JANUARY.tariffs.RS!;
  const diesel = { ...serbia.fuel.diesel!, eur: serbia.fuel.diesel!.eur + 0.2 };
  const tariffs = {
    ...IN_JANUARY.tariffs,
    RS: { ...serbia, fuel: { ...serbia.fuel, diesel } },
  };

  expect(priceMoveEur(saved, workedOut(plan, { tariffs }).cost)).toBe(13);
});

test('a plan saved without a total has none that could move', () => {
  expect(
    priceMoveEur(toSavedPlan(plan, null, IN_JANUARY.now), cost),
  ).toBeNull();
});

test('the reminder comes in the morning of the day before', () => {
  expect(reminderAt(saved)).toBe(Date.parse('2027-07-16T10:00+02:00'));
});

import {
  IN_JANUARY,
  journeysFor,
  NIS,
  overviewOf,
  planLeaving,
} from '../../dev/testing/trips';
import { planOverview } from './overview';
import { newStop } from './plan';
import { priceMoveEur, savedPlanSchema, toSavedPlan } from './savedPlan';

const plan = planLeaving(
  '2027-07-17T04:00+02:00',
  { stops: [newStop(NIS)] },
  '2027-08-21T05:00+03:00',
);
const cost = overviewOf(plan).cost!;
const saved = toSavedPlan(plan, journeysFor(plan), cost, IN_JANUARY.now);

test('a plan read back from storage adds up to the same, from its own journeys', () => {
  const stored = savedPlanSchema.parse(JSON.parse(JSON.stringify(saved)));

  const reopened = planOverview(stored, stored.journeys, IN_JANUARY).cost!;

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

  expect(priceMoveEur(saved, overviewOf(plan, { tariffs }).cost!)).toBe(13);
});

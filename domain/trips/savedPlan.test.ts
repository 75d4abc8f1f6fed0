import {
  IN_JANUARY,
  journeysFor,
  NIS,
  overviewOf,
  planLeaving,
} from '../../dev/testing/trips';
import { planOverview } from './overview';
import { newStop, type Plan } from './plan';
import { priceMoveEur, savedPlanSchema, toSavedPlan } from './savedPlan';

const plan = planLeaving(
  '2027-07-17T04:00+02:00',
  { stops: [newStop(NIS)] },
  '2027-08-21T05:00+03:00',
);
const cost = overviewOf(plan).cost!;
const save = (edited: Plan) =>
  toSavedPlan(edited, journeysFor(edited), cost, IN_JANUARY.now);

test('a plan read back from storage adds up to the same, from its own journeys', () => {
  const saved = savedPlanSchema.parse(JSON.parse(JSON.stringify(save(plan))));

  const reopened = planOverview(saved, saved.journeys, IN_JANUARY).cost!;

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

  expect(priceMoveEur(save(plan), overviewOf(plan, { tariffs }).cost!)).toBe(
    13,
  );
});

test('ticks for what is no longer to be bought are dropped', () => {
  const { id } = cost.purchases[0]!;

  expect(save({ ...plan, bought: ['hgs-50', id] }).bought).toEqual([id]);
});

import {
  IN_JANUARY,
  NIS,
  planLeaving,
  workedOut,
} from '../../dev/testing/trips';
import { cheaperCorridor, compareCorridors } from './corridors';
import { changeWay, newStop, type Plan } from './plan';

const plan = planLeaving(
  '2027-07-17T04:00+02:00',
  {},
  '2027-08-21T05:00+03:00',
);
const corridorsOf = (trip: Plan) =>
  compareCorridors(trip, workedOut(trip), 'out', IN_JANUARY);

test('the corridors are set side by side, by time and by cost', () => {
  expect(corridorsOf(plan)).toMatchObject([
    { via: ['HU'], current: true, quickest: true, cheapest: true },
    { via: ['SI', 'HR'], current: false, quickest: false, cheapest: false },
  ]);
});

test('switching to a corridor gives the total that was shown for it', () => {
  const { gateIds, totalEur } = corridorsOf(plan)[1]!;

  const switched = changeWay(plan, 'out', { gateIds });

  expect(workedOut(switched).cost.totalEur).toBe(totalEur);
  expect(corridorsOf(switched).map(({ current }) => current)).toEqual([
    false,
    true,
  ]);
});

test('switching keeps a chosen gate that the other corridor passes too', () => {
  const [byHungary] = corridorsOf(
    changeWay(plan, 'out', { gateIds: ['batrovci', 'gradina'] }),
  );

  expect(byHungary!.gateIds).toEqual(['gradina']);
});

test('a corridor with a missing price is never called the cheapest', () => {
  const corridors = corridorsOf({
    ...plan,
    vehicle: { ...plan.vehicle, fuelType: 'lpg' },
  });

  expect(corridors.map(({ cheapest }) => cheapest)).toEqual([false, false]);
});

test('a night with no price yet does not hide the cheapest corridor', () => {
  const [byHungary] = corridorsOf(
    changeWay(plan, 'out', { stops: [newStop(NIS)] }),
  );

  expect(byHungary).toMatchObject({ complete: false, cheapest: true });
});

test('a cheaper corridor is advised only to a plan that does not take it', () => {
  const byCroatia = changeWay(plan, 'out', { gateIds: ['batrovci'] });

  expect(cheaperCorridor(corridorsOf(byCroatia))).toMatchObject({
    via: ['HU'],
    gateIds: [],
  });
  expect(cheaperCorridor(corridorsOf(plan))).toBeNull();
});

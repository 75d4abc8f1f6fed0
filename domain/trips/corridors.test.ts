import {
  forecastOf,
  IN_JANUARY,
  NIS,
  planLeaving,
  workedOut,
} from '../../dev/testing/trips';
import { toggleBought } from '../costs/purchases';
import { cheaperCorridor, compareCorridors } from './corridors';
import { withBought } from './draft';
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
  const { steering, totalEur } = corridorsOf(plan)[1]!;

  const switched = changeWay(plan, 'out', steering);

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

  expect(byHungary!.steering.gateIds).toEqual(['gradina']);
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
  });
  expect(cheaperCorridor(corridorsOf(plan))).toBeNull();
});

test('a corridor that is cheaper still, but hours longer, does not crowd out the advice', () => {
  const choices = corridorsOf(
    changeWay(plan, 'out', { gateIds: ['batrovci'] }),
  );
  const byHungary = choices[0]!;
  const route = {
    ...byHungary.route,
    totalMin: byHungary.route.totalMin + 300,
  };

  expect(
    cheaperCorridor([
      { ...byHungary, via: ['RO'], totalEur: 1, route },
      ...choices,
    ]),
  ).toMatchObject({ via: ['HU'] });
});

describe('when the Hungarian gates turn slow, Horgoš most of all', () => {
  const waits: Record<string, number> = {
    horgos: 400,
    kelebija: 200,
    djala: 200,
  };
  const firstGateOf = (trip: Plan) =>
    workedOut(trip, { waitAt: ({ id }) => forecastOf(waits[id] ?? 10) }).out
      .timeline.borders[0]!.gate.id;

  test('an open plan moves to another corridor', () => {
    expect(firstGateOf(plan)).toBe('batrovci');
  });

  test('a plan with a vignette bought moves only to another gate', () => {
    const { cost, ...itineraries } = workedOut(plan);
    const bought = toggleBought(cost.purchases[0]!, []);

    expect(firstGateOf(withBought(plan, bought, itineraries))).toBe('kelebija');
  });
});

import { overviewOf, planLeaving } from '../../dev/testing/trips';
import { changeWay } from './plan';

const plan = planLeaving(
  '2027-07-17T04:00+02:00',
  {},
  '2027-08-21T05:00+03:00',
);

test('the corridors are set side by side, by time and by cost', () => {
  expect(overviewOf(plan).out!.corridors).toMatchObject([
    { via: ['HU'], current: true, quickest: true, cheapest: true },
    { via: ['SI', 'HR'], current: false, quickest: false, cheapest: false },
  ]);
});

test('switching to a corridor gives the total that was shown for it', () => {
  const { gateIds, totalEur } = overviewOf(plan).out!.corridors[1]!;

  const { out, cost } = overviewOf(changeWay(plan, 'out', { gateIds }));

  expect(cost!.totalEur).toBe(totalEur);
  expect(out!.corridors.map(({ current }) => current)).toEqual([false, true]);
});

test('switching keeps a chosen gate that the other corridor passes too', () => {
  const { out } = overviewOf(
    changeWay(plan, 'out', { gateIds: ['batrovci', 'gradina'] }),
  );

  expect(out!.corridors[0]!.gateIds).toEqual(['gradina']);
});

test('a corridor with a missing price is never called the cheapest', () => {
  const { out } = overviewOf({
    ...plan,
    vehicle: { ...plan.vehicle, fuelType: 'lpg' },
  });

  expect(out!.corridors.map(({ cheapest }) => cheapest)).toEqual([
    false,
    false,
  ]);
});

import { bundledGates } from '../../backend/gates/catalogue';
import { routeBetween } from '../../dev/testing/roads';
import { NOW } from '../../dev/waits/observations';
import { MINUTE } from '../time/units';
import { allowanceAt } from '../waits/expectedWait';
import { townsPassed } from './passings';
import { visitsOn } from './scoring';

test('the towns run from end to end, and a queue delays those beyond it', async () => {
  const route = await routeBetween('Sofia', 'İstanbul');
  const visits = visitsOn(route, {
    gates: bundledGates,
    traveller: { vehicleClass: 'car', passportsQualify: false },
    waitAt: gate => ({ ...allowanceAt(gate, NOW), minutes: 100 }),
    departAt: NOW,
    leavingNow: true,
  });

  const towns = townsPassed(route, visits, NOW);

  expect(towns[0]).toMatchObject({ label: 'Sofia', at: NOW });
  expect(towns.at(-1)).toMatchObject({
    label: 'İstanbul',
    at: NOW + Math.round((route.durationMin + 100) * MINUTE),
  });
});

import { NIS, planLeaving, SOFIA } from '../../dev/testing/trips';
import { DEFAULT_VEHICLE } from '../vehicle';
import { newDraft, startingFrom, stopsWith } from './draft';
import { changeWay, newStop } from './plan';

const WIEN = { label: 'Wien', lat: 48.21, lng: 16.37 };
const blank = newDraft(DEFAULT_VEHICLE, Date.parse('2027-01-31T23:30+01:00'));

test('a new draft leaves the next morning', () => {
  expect(blank.out.departureAt).toBe(Date.parse('2027-02-01T06:00+01:00'));
});

test('a start in another time zone keeps the time on the clock', () => {
  expect(startingFrom(blank, 'out', SOFIA).out.departureAt).toBe(
    Date.parse('2027-02-01T06:00+02:00'),
  );
});

test.each([
  ['out', ['Wien', 'Niš']],
  ['back', ['Niš', 'Wien']],
] as const)('a stop on the way %s joins in driving order', (way, order) => {
  const plan = changeWay(
    planLeaving('2027-07-17T04:00Z', {}, '2027-08-21T04:00Z'),
    way,
    { stops: [newStop(NIS)] },
  );

  expect(stopsWith(plan, way, WIEN).map(({ label }) => label)).toEqual(order);
});

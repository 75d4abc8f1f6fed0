import { planLeaving, workedOut } from '../../dev/testing/trips';
import { placesPassed } from './placesPassed';

test('a town is passed after the driving and the breaks before it', () => {
  const { out } = workedOut(planLeaving('2027-07-17T04:00+02:00'));

  expect(placesPassed(out)).toMatchObject([
    { label: 'München', at: Date.parse('2027-07-17T04:00+02:00') },
    { label: 'Wien', at: Date.parse('2027-07-17T08:50+02:00') },
    { label: 'Budapest', at: Date.parse('2027-07-17T11:10+02:00') },
    { label: 'Sofia', at: out.timeline.arrival.at },
  ]);
});

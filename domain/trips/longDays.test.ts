import { NIS, planLeaving, workedOut } from '../../dev/testing/trips';
import { longDaysOf } from './longDays';
import { newStop } from './plan';

const SATURDAY = '2027-07-17T04:00+02:00';

test('a day of 13½ hours is offered the town nearest its middle', () => {
  expect(longDaysOf(workedOut(planLeaving(SATURDAY)).out)).toMatchObject([
    { stopIndex: 0, drivingMin: 810, town: { label: 'Budapest' } },
  ]);
});

test('only the long day before a stop is named, not the short one after it', () => {
  const { out } = workedOut(planLeaving(SATURDAY, { stops: [newStop(NIS)] }));

  expect(longDaysOf(out)).toMatchObject([{ stopIndex: 0, drivingMin: 720 }]);
});

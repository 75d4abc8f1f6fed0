import {
  IN_JANUARY,
  journeysFor,
  NIS,
  overviewOf,
  planLeaving,
} from '../../dev/testing/trips';
import { journeyRequest } from './journeys';
import { planOverview, reminderAt } from './overview';
import { changeWay, newStop, type Plan } from './plan';

const plan = planLeaving('2027-07-17T04:00+02:00');

test('a day of 13½ hours is offered the town nearest its middle', () => {
  expect(overviewOf(plan).out!.longDays).toMatchObject([
    { stopIndex: 0, drivingMin: 810, town: { label: 'Budapest' } },
  ]);
});

test('only the long day before a stop is named, not the short one after it', () => {
  const { out } = overviewOf(changeWay(plan, 'out', { stops: [newStop(NIS)] }));

  expect(out!.longDays).toMatchObject([{ stopIndex: 0, drivingMin: 720 }]);
});

test('the reminder comes in the morning of the day before', () => {
  expect(reminderAt(overviewOf(plan).out!)).toBe(
    Date.parse('2027-07-16T10:00+02:00'),
  );
});

test('another fuel, consumption, date or gate asks the server nothing new', () => {
  const edited: Plan = {
    ...planLeaving('2027-07-20T09:00+02:00', { gateIds: ['kelebija'] }),
    vehicle: { vehicleClass: 'car', fuelType: 'lpg', consumption: 9 },
  };

  expect(journeyRequest(edited, 'out')).toEqual(journeyRequest(plan, 'out'));
});

test('a new stop is not priced on the old journey', () => {
  const edited = changeWay(plan, 'out', { stops: [newStop(NIS)] });

  expect(planOverview(edited, journeysFor(plan), IN_JANUARY)).toMatchObject({
    out: null,
    cost: null,
  });
});

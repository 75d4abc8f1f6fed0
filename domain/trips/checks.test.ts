import {
  IN_JANUARY,
  NIS,
  planLeaving,
  workedOut,
} from '../../dev/testing/trips';
import { checkDates, hasRoomForStop } from './checks';
import { changeWay, newStop } from './plan';

const LEAVE = '2027-07-17T04:00+02:00';
const plan = planLeaving(LEAVE, {}, '2027-08-21T05:00+03:00');
const NO_PROBLEMS = { out: null, back: null };

test.each([
  [
    'a past departure',
    planLeaving('2027-01-09T04:00Z'),
    { out: 'departureInPast' },
  ],
  [
    'a departure in 2072',
    planLeaving('2072-07-17T04:00Z'),
    { out: 'departureTooFar' },
  ],
  [
    'a return before the arrival',
    planLeaving(LEAVE, {}, '2027-07-17T20:00+03:00'),
    { back: 'returnBeforeArrival' },
  ],
  [
    'a return in 2072',
    planLeaving(LEAVE, {}, '2072-08-21T05:00+03:00'),
    { back: 'departureTooFar' },
  ],
])('%s is reported at its field', (_fault, faulty, problems) => {
  const arrivalAt = workedOut(faulty).out.timeline.arrival.at;

  expect(checkDates(faulty, { now: IN_JANUARY.now, arrivalAt })).toEqual({
    ...NO_PROBLEMS,
    ...problems,
  });
});

test('a trip under way may keep its saved departure', () => {
  const context = {
    now: Date.parse('2027-08-01T12:00Z'),
    arrivalAt: null,
    savedDepartureAt: plan.out.departureAt,
  };

  expect(checkDates(plan, context)).toEqual(NO_PROBLEMS);
});

test('there is room for twenty stops, counting both ways', () => {
  const stops = (length: number) => ({
    stops: Array.from({ length }, () => newStop(NIS)),
  });
  const tenOut = changeWay(plan, 'out', stops(10));

  expect(hasRoomForStop(changeWay(tenOut, 'back', stops(9)))).toBe(true);
  expect(hasRoomForStop(changeWay(tenOut, 'back', stops(10)))).toBe(false);
});

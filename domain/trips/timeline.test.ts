import { linesOf } from '../../dev/testing/costs';
import {
  forecastOf,
  NIS,
  workedOut,
  planLeaving,
} from '../../dev/testing/trips';
import { localTime } from '../time/localTime';
import type { TimelineEvent } from './events';
import { newStop, type Stop } from './plan';

const SATURDAY = '2027-07-17T04:00+02:00';

function asRead({ kind, country, at }: TimelineEvent): string {
  const { day, hour, minute } = localTime(country, at);
  return `${day}. ${hour}:${String(minute).padStart(2, '0')} ${country} ${kind}`;
}

test('the timeline lists breaks, borders, the night and the arrival in local times', () => {
  const { out } = workedOut(planLeaving(SATURDAY, { stops: [newStop(NIS)] }));

  expect(out.timeline.events.map(asRead)).toEqual([
    '17. 4:00 DE departure',
    '17. 5:00 AT entry',
    '17. 6:30 AT break',
    '17. 9:20 HU entry',
    '17. 9:20 HU break',
    '17. 12:40 HU border',
    '17. 16:40 RS break',
    '17. 18:30 RS night',
    '18. 9:00 RS border',
    '18. 12:00 BG arrival',
  ]);
});

test('gates are suggested for the same times that the timeline shows', () => {
  const { route, timeline } = workedOut(
    planLeaving(SATURDAY, { stops: [newStop(NIS)] }),
  ).out;

  expect(route.visits.map(visit => visit.arriveAt)).toEqual(
    timeline.borders.map(border => border.at),
  );
});

test.each<[string, string, Partial<Stop>, string]>([
  [
    'three nights end on the third morning',
    SATURDAY,
    { nights: 3 },
    '2027-07-20T08:00',
  ],
  [
    "the morning starts at the driver's hour",
    SATURDAY,
    { morningHour: 5 },
    '2027-07-18T05:00',
  ],
  [
    'an arrival at 02:30 sleeps in, and loses no day',
    '2027-07-17T12:00+02:00',
    {},
    '2027-07-18T10:30',
  ],
])('%s', (_, leave, change, morning) => {
  const { out } = workedOut(
    planLeaving(leave, { stops: [{ ...newStop(NIS), ...change }] }),
  );

  expect(
    out.timeline.events.find(event => event.kind === 'night'),
  ).toMatchObject({
    leaveAt: Date.parse(`${morning}+02:00`),
  });
});

test("the arrival's range adds up the ranges of the waits", () => {
  const { arrival } = workedOut(planLeaving(SATURDAY)).out.timeline;

  expect(arrival).toMatchObject({
    earliestAt: Date.parse('2027-07-17T19:50+03:00'),
    at: Date.parse('2027-07-17T22:30+03:00'),
    latestAt: Date.parse('2027-07-18T07:30+03:00'),
  });
});

describe("Hungary's vignette", () => {
  const daysBought = (...trip: Parameters<typeof workedOut>) =>
    linesOf('vignette', workedOut(...trip).cost)
      .filter(line => line.country === 'HU')
      .map(line => line.arithmetic);

  test('lasts past midnight if a long queue at the way out could', () => {
    const plan = planLeaving('2027-07-17T10:00+02:00');

    expect(daysBought(plan, { waitAt: () => forecastOf(90) })).toMatchObject([
      { validity: { count: 1 } },
    ]);
    expect(daysBought(plan)).toMatchObject([{ validity: { count: 10 } }]);
  });

  test('begins before midnight if short queues could bring the driver in by then', () => {
    const plan = planLeaving(SATURDAY, {}, '2027-08-21T18:00+03:00');

    expect(daysBought(plan)[1]).toMatchObject({
      from: Date.parse('2027-08-21T00:00+02:00'),
    });
  });
});

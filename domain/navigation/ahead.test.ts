import { bundledGates } from '../../backend/gates/catalogue';
import { placeCalled, routeBetween } from '../../dev/testing/roads';
import { MINUTE } from '../time/units';
import type { ExpectedWait } from '../waits/expectedWait';
import { remainderOf, restOfRoute, townsAhead } from './ahead';
import { courseOf, type Course } from './course';

const HOUR_LONG: ExpectedWait = {
  kind: 'live',
  confidence: 'high',
  minutes: 60,
  low: 50,
  high: 70,
};
const conditions = {
  gates: bundledGates,
  waitAt: () => HOUR_LONG,
  now: 0,
  queueing: null,
};

let course: Course;
const kmOf = (gateId: string) =>
  course.route.gates.find(gate => gate.gateId === gateId)!.atKm;

beforeAll(async () => {
  const stops = [await placeCalled('Sofia'), await placeCalled('Edirne')];
  course = courseOf(await routeBetween('Niš', 'İstanbul', { stops }));
});

test('the arrival time holds the wait at every gate ahead', () => {
  const { arriveAt } = remainderOf(course, 0, conditions);

  expect(arriveAt / MINUTE).toBeCloseTo(course.route.durationMin + 120);
});

test('a gate that is behind no longer counts', () => {
  const { waits } = remainderOf(course, kmOf('gradina') + 1, conditions);

  expect(waits).toMatchObject([{ gate: { id: 'kapikule' } }]);
});

test('a later gate is asked about for the time after the earlier wait', () => {
  const waitAt = jest.fn(() => HOUR_LONG);

  remainderOf(course, 0, { ...conditions, waitAt });

  expect(waitAt).toHaveBeenLastCalledWith(
    expect.objectContaining({ id: 'kapikule' }),
    'toTR',
    (course.route.gates[1]!.atMin + 60) * MINUTE,
  );
});

test('time already spent in the queue is taken off its wait', () => {
  const { waits } = remainderOf(course, kmOf('kapikule') - 1, {
    ...conditions,
    now: 40 * MINUTE,
    queueing: {
      series: { gateId: 'kapikule', direction: 'toTR', lane: 'car' },
      startedAt: 0,
    },
  });

  expect(waits).toMatchObject([{ wait: { minutes: 20 } }]);
});

test('a new route keeps only the stops and gates that are still ahead', async () => {
  const here = await placeCalled('Svilengrad');

  expect(restOfRoute(course.route, kmOf('kapikule') - 15, here)).toMatchObject({
    origin: here,
    stops: [{ label: 'Edirne' }],
    gateIds: ['kapikule'],
    destination: { label: 'İstanbul' },
  });
});

test('a wait delays only the towns beyond its gate', () => {
  const atKm = kmOf('gradina') + 1;
  const [waiting, straight] = [bundledGates, []].map(gates =>
    townsAhead(
      course.route,
      remainderOf(course, atKm, { ...conditions, gates }),
    ),
  );

  const delays = waiting!.map(({ country, at }, index) =>
    [country, Math.round((at - straight![index]!.at) / MINUTE)].join(' '),
  );

  expect(new Set(delays)).toEqual(new Set(['BG 0', 'TR 60']));
});

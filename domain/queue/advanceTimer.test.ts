import fc from 'fast-check';
import { bundledGate, bundledGates } from '../../backend/gates/catalogue';
import {
  cruise,
  driveThroughQueue,
  fixesOf,
  stand,
  stopAndGo,
  type Drive,
} from '../../dev/drives/drive';
import type { Fix } from '../geo';
import { HOUR, MINUTE } from '../time/units';
import { advanceTimer } from './advanceTimer';
import { minutesTaken } from './crossing';
import {
  queueTimerSchema,
  startTimer,
  watchForQueue,
  type QueueTimer,
} from './timer';

const kapikule: Drive = {
  gate: bundledGate('kapikule'),
  direction: 'toTR',
  startAt: Date.parse('2027-07-17T06:00Z'),
  seed: 1,
};

function follow(timer: QueueTimer, fixes: Fix[]): QueueTimer {
  const gate = bundledGate(timer.series.gateId);
  return fixes.reduce((state, fix) => advanceTimer(state, fix, gate), timer);
}

function tapped(fixes: Fix[], { gate, direction } = kapikule) {
  const first = fixes.find(({ accuracyM }) => accuracyM < 100)!;
  return follow(startTimer(gate, { direction, lane: 'car' }, first), fixes);
}

function unasked(fixes: Fix[], { gate, direction } = kapikule) {
  return follow(watchForQueue(gate, { direction, lane: 'car' }), fixes);
}

function expectTimed(timer: QueueTimer, minutes: number) {
  expect(timer).toMatchObject({ phase: 'crossed' });
  const timed = timer.phase === 'crossed' ? minutesTaken(timer.crossing) : NaN;
  expect(Math.abs(timed - minutes)).toBeLessThanOrEqual(
    Math.max(5, 0.05 * minutes),
  );
}

test('any queue of 10 minutes to 10 hours is timed within 5 minutes or 5%', () => {
  const anyDrive = fc.record<Drive>({
    gate: fc.constantFrom(...bundledGates),
    direction: fc.constantFrom('toTR', 'fromTR'),
    startAt: fc.constant(kapikule.startAt),
    seed: fc.integer({ min: 1, max: 1e9 }),
    asideKm: fc.integer({ min: -400, max: 400 }).map(metres => metres / 1000),
  });
  const anyWait = fc.constantFrom(10, 15, 30, 60, 180, 600);

  const timedWell = fc.property(anyDrive, anyWait, (drive, minutes) => {
    const { fixes, joinedAt } = driveThroughQueue(drive, minutes);
    const fromTheTail = fixes.filter(({ at }) => at >= joinedAt);

    expectTimed(unasked(fixes, drive), minutes);
    expectTimed(tapped(fromTheTail, drive), minutes);
  });

  fc.assert(timedWell, { seed: 2027, numRuns: 60 });
});

describe.each([
  ['started by a tap', tapped],
  ['started unasked', unasked],
])('a timer %s', (_how, run) => {
  test('yields nothing when the driver turns back', () => {
    const moves = [cruise(2), ...stopAndGo(2, 60, 1), cruise(-10)];

    expect(run(fixesOf(kapikule, 5, moves))).toMatchObject({
      reason: 'turnedBack',
    });
  });

  test('yields nothing after a night parked nearby', () => {
    const morning = [...stopAndGo(3, 30, 1), cruise(10)];
    const moves = [cruise(3), stand(8 * 60), ...morning];

    expect(run(fixesOf(kapikule, 5, moves))).toMatchObject({
      reason: 'parked',
    });
  });

  test('yields nothing for driving past close by without a stop', () => {
    const sideRoad = { ...kapikule, asideKm: 0.3 };

    expect(run(fixesOf(sideRoad, 5, [cruise(15, 50)])).phase).not.toBe(
      'crossed',
    );
  });

  test('yields nothing for a jam on a side road', () => {
    const sideRoad = { ...kapikule, asideKm: 1.5 };
    const moves = [cruise(3), ...stopAndGo(3, 40, 1), cruise(10)];

    expect(run(fixesOf(sideRoad, 5, moves))).toMatchObject({
      reason: 'drovePast',
    });
  });

  test('yields nothing when the phone was off for the last hour of the wait', () => {
    const { fixes, joinedAt } = driveThroughQueue(kapikule, 120);
    const seen = fixes.filter(
      ({ at }) => at < joinedAt + HOUR || at > joinedAt + 2 * HOUR + MINUTE,
    );

    expect(run(seen)).toMatchObject({ reason: 'lostSignal' });
  });
});

test('a fuel stop before the queue is not counted', () => {
  const fuelStop = [cruise(3), stand(25), cruise(4)];
  const moves = [...fuelStop, ...stopAndGo(3, 60, 1), cruise(10)];

  expectTimed(unasked(fixesOf(kapikule, 9, moves)), 60);
});

test('a watch that begins in the middle of the queue yields nothing', () => {
  const { fixes, joinedAt } = driveThroughQueue(kapikule, 120);

  expect(unasked(fixes.filter(({ at }) => at > joinedAt + HOUR)).phase).toBe(
    'watching',
  );
});

test('a watch that was blind when the queue began yields nothing', () => {
  const { fixes, joinedAt } = driveThroughQueue(kapikule, 120);
  const seen = fixes.filter(
    ({ at }) => at < joinedAt - 7 * MINUTE || at > joinedAt + 20 * MINUTE,
  );

  expect(unasked(seen).phase).toBe('watching');
});

test('a stored timer carries on after the app was dead for half an hour', () => {
  const { fixes, joinedAt } = driveThroughQueue(kapikule, 120);
  const killedAt = joinedAt + 30 * MINUTE;
  const stored = JSON.stringify(unasked(fixes.filter(f => f.at < killedAt)));

  const timer = follow(
    queueTimerSchema.parse(JSON.parse(stored)),
    fixes.filter(({ at }) => at > killedAt + 30 * MINUTE),
  );

  expectTimed(timer, 120);
});

test('a jump that claims to be accurate is ignored', () => {
  const fixes = fixesOf(kapikule, 1, [stand(5)]);
  const timer = tapped(fixes);
  const last = fixes.at(-1)!;
  const jump = { ...last, lng: last.lng + 0.05, at: last.at + 5000 };

  expect(advanceTimer(timer, jump, kapikule.gate)).toBe(timer);
});

test("a truck's queue may be 30 km long and take a day and a half", () => {
  const moves = [cruise(5), ...stopAndGo(31, 36 * 60, 1), cruise(10)];
  const watch = watchForQueue(kapikule.gate, {
    direction: 'toTR',
    lane: 'truck',
  });

  expectTimed(follow(watch, fixesOf(kapikule, 35, moves)), 36 * 60);
});

import { bundledGate } from '../../backend/gates/catalogue';
import { startTimer, watchForQueue, type QueueTimer } from '../queue/timer';
import { withWatch } from './queueWatch';

const queue = { direction: 'toTR', lane: 'car' } as const;
const gradina = bundledGate('gradina');
const kapikule = bundledGate('kapikule');

const watching = watchForQueue(gradina, queue);
const running = startTimer(gradina, queue, {
  ...gradina.exits.fromTR,
  at: 0,
  accuracyM: 10,
  speedKmh: 0,
});
const ended: QueueTimer = {
  phase: 'abandoned',
  series: watching.series,
  reason: 'parked',
};

test('a watch that met no queue is dropped', () => {
  expect(withWatch(watching, null)).toBeNull();
});

test('a running timer is neither replaced nor dropped', () => {
  expect(withWatch(running, { gate: kapikule, queue })).toBe(running);
  expect(withWatch(running, null)).toBe(running);
});

test('a gate whose timer has ended is not watched again', () => {
  expect(withWatch(ended, { gate: gradina, queue })).toBe(ended);
});

test.each([
  ['no timer', null],
  ["another gate's watch", watching],
  ["another gate's ended timer", ended],
])('the next gate is watched after %s', (_before, timer) => {
  expect(withWatch(timer, { gate: kapikule, queue })).toEqual(
    watchForQueue(kapikule, queue),
  );
});

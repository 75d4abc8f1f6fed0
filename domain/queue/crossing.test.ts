import { bundledGate } from '../../backend/gates/catalogue';
import { HOUR, SECOND } from '../time/units';
import { isPlausible, type TimedCrossing } from './crossing';

const gate = bundledGate('kapikule');
const crossing: TimedCrossing = {
  gateId: gate.id,
  direction: 'toTR',
  lane: 'car',
  startedAt: 0,
  endedAt: HOUR,
  start: { lat: 41.72, lng: 26.32 },
  end: { lat: 41.71, lng: 26.38 },
};

test.each<[string, Partial<TimedCrossing>]>([
  ['an hour by car', {}],
  ['thirty hours by truck', { lane: 'truck', endedAt: 30 * HOUR }],
])('%s is plausible', (_name, changes) => {
  expect(isPlausible({ ...crossing, ...changes }, gate)).toBe(true);
});

test.each<[string, Partial<TimedCrossing>]>([
  ['runs the other way', { direction: 'fromTR' }],
  ['starts in Sofia', { start: { lat: 42.7, lng: 23.32 } }],
  ['ends between the controls', { end: gate }],
  ['ends in Istanbul', { end: { lat: 41.01, lng: 28.98 } }],
  ['ends before it starts', { startedAt: 2 * HOUR }],
  ['is faster than a car', { endedAt: 90 * SECOND }],
  ['takes a car thirty hours', { endedAt: 30 * HOUR }],
])('a crossing that %s is implausible', (_name, changes) => {
  expect(isPlausible({ ...crossing, ...changes }, gate)).toBe(false);
});

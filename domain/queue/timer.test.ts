import { bundledGate } from '../../backend/gates/catalogue';
import { MINUTE } from '../time/units';
import { likelyLeft, startTimer } from './timer';

const gate = bundledGate('kapikule');

test.each([
  ['at the gate', gate, { phase: 'queueing' }],
  ['in Sofia', { lat: 42.7, lng: 23.32 }, { reason: 'tooFar' }],
  ['past the border', gate.exits.toTR, { reason: 'pastBorder' }],
])(
  'a tap %s starts the timer or says why not',
  (_where, { lat, lng }, outcome) => {
    const fix = { lat, lng, at: 0, accuracyM: 10, speedKmh: 0 };

    expect(
      startTimer(gate, { direction: 'toTR', lane: 'car' }, fix),
    ).toMatchObject(outcome);
  },
);

describe('what is likely left', () => {
  const expected = { minutes: 60, low: 40, high: 120 };
  const after = (minutes: number) => likelyLeft(expected, 0, minutes * MINUTE);

  test('counts down at first', () => {
    expect(after(10)).toEqual({ minutes: 50, low: 30, high: 110 });
  });

  test('is not zero just because the expected wait has passed', () => {
    expect(after(80)).toEqual({ minutes: 10, low: 0, high: 40 });
  });

  test('is unknown beyond the range', () => {
    expect(after(120)).toBeNull();
  });
});

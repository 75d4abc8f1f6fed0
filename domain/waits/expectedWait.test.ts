import { bundledGate } from '../../backend/gates/catalogue';
import { allowanceAt, inPeakWeeks } from './expectedWait';

const kapikule = bundledGate('kapikule');

test.each([
  ['a Tuesday in July', '2027-07-13T12:00Z', 60, 240],
  ['a Saturday in August', '2027-08-14T12:00Z', 90, 360],
  ['a Friday that has just begun at the gate', '2027-06-10T21:30Z', 60, 150],
  ['a Tuesday before Christmas', '2027-12-21T12:00Z', 90, 390],
  ['a Monday just after the holidays', '2028-01-03T12:00Z', 43, 240],
])('the allowance suits %s', (_day, at, minutes, high) => {
  expect(allowanceAt(kapikule, Date.parse(at))).toMatchObject({
    kind: 'allowance',
    minutes,
    high,
  });
});

test('a gate without passport control is allowed ten minutes', () => {
  const july = Date.parse('2027-07-17T12:00Z');

  expect(allowanceAt(bundledGate('nadlac'), july).minutes).toBe(10);
});

test('the peak runs towards Türkiye in July and away from it in August', () => {
  const july = Date.parse('2027-07-17T12:00Z');
  const august = Date.parse('2027-08-21T12:00Z');

  expect(inPeakWeeks(kapikule, 'toTR', july)).toBe(true);
  expect(inPeakWeeks(kapikule, 'fromTR', july)).toBe(false);
  expect(inPeakWeeks(kapikule, 'fromTR', august)).toBe(true);
  expect(inPeakWeeks(bundledGate('horgos'), 'toTR', july)).toBe(false);
});

import {
  CARS_TO_TR,
  estimatesFrom,
  NOW,
  sensor,
} from '../../dev/waits/observations';
import { MINUTE } from '../time/units';
import { currentEstimate } from './gateEstimates';

const stored = estimatesFrom('kapikule', [sensor(45)]);
const after = (minutes: number) =>
  currentEstimate(stored, CARS_TO_TR, NOW + minutes * MINUTE);

test('a stored estimate turns to no recent data at three hours', () => {
  expect(after(170)?.minutes).toBe(45);
  expect(after(180)).toBeNull();
});

test('confidence falls as the estimate ages', () => {
  expect([10, 60, 120].map(age => after(age)?.confidence)).toEqual([
    'high',
    'medium',
    'low',
  ]);
});

test("the cars' estimate says nothing of the trucks", () => {
  const trucks = { ...CARS_TO_TR, lane: 'truck' } as const;

  expect(currentEstimate(stored, trucks, NOW)).toBeNull();
});

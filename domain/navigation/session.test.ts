import { HOUR, SECOND } from '../time/units';
import { movementAfter } from './movement';
import { atLaunch, needsSaving, newSession, recordOf } from './session';

const session = newSession('route', 0);

test('a session resumes for 12 hours, and then ends', () => {
  expect(atLaunch(session, 12 * HOUR)).toBe(session);
  expect(atLaunch(session, 12 * HOUR + 1).state).toBe('ended');
});

test('a session is saved every 10 seconds', () => {
  const after = (updatedAt: number) => ({ ...session, updatedAt });

  expect(needsSaving(after(9 * SECOND), session)).toBe(false);
  expect(needsSaving(after(10 * SECOND), session)).toBe(true);
});

test('a new step is saved at once', () => {
  const progress = { ...session.progress, stepIndex: 1 };

  expect(needsSaving({ ...session, progress }, session)).toBe(true);
});

test("the server's record loses its position when the drive ends", () => {
  const fix = { lat: 42, lng: 24, at: 0, accuracyM: 5, speedKmh: 90 };
  const progress = { ...session.progress, movement: movementAfter(null, fix) };

  expect(recordOf({ ...session, progress }).lastLat).toBe(42);
  expect(recordOf({ ...session, progress, state: 'ended' }).lastLat).toBeNull();
});

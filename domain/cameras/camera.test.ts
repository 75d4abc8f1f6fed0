import { DAY, MINUTE } from '../time/units';
import { healthAfter, NEVER_SEEN } from './camera';

const NOON = Date.parse('2027-07-17T12:00Z');
const frame = { fingerprint: 'first', modifiedAt: null };
const seenAtNoon = healthAfter(NEVER_SEEN, frame, NOON);

test('a still that is renewed every ten minutes stays live in between', () => {
  expect(healthAfter(seenAtNoon, frame, NOON + 10 * MINUTE).status).toBe(
    'live',
  );
});

test('a camera that keeps giving the same frame is stale since that frame', () => {
  expect(healthAfter(seenAtNoon, frame, NOON + 30 * MINUTE)).toMatchObject({
    status: 'stale',
    lastFrameAt: NOON,
  });
});

test('a camera that does not answer is offline, with its last frame time', () => {
  expect(healthAfter(seenAtNoon, null, NOON + MINUTE)).toMatchObject({
    status: 'offline',
    lastFrameAt: NOON,
  });
});

test('coming back with the old frame does not make it live', () => {
  const offline = healthAfter(seenAtNoon, null, NOON + MINUTE);

  expect(healthAfter(offline, frame, NOON + DAY).status).toBe('stale');
});

test("a new frame is live, whatever the camera's clock says", () => {
  const next = { fingerprint: 'second', modifiedAt: 0 };

  expect(healthAfter(seenAtNoon, next, NOON + DAY)).toMatchObject({
    status: 'live',
    lastFrameAt: NOON + DAY,
  });
});

test('a first frame that is dated yesterday is stale at once', () => {
  const old = { ...frame, modifiedAt: NOON - DAY };

  expect(healthAfter(NEVER_SEEN, old, NOON).status).toBe('stale');
});

import { DAY, HOUR, MINUTE } from '@kervan/domain/time/units';
import { NOW } from '../../dev/waits/observations';
import { KAPIKULE_CARS, scratchGate } from '../../dev/waits/scratchGate';
import { receiveMeasurements } from './measurements';

const reading = (minutes: number, at = NOW) => ({
  ...KAPIKULE_CARS,
  minutes,
  observedAt: new Date(at).toISOString(),
});

let gate: ReturnType<typeof scratchGate>;
beforeEach(() => {
  gate = scratchGate();
});

function post(measurements: object[], authorization = 'Bearer right') {
  return receiveMeasurements(
    { db: gate.db, secret: 'right' },
    { method: 'POST', authorization, body: { measurements } },
    NOW,
  );
}

test('measurements give the estimate, its trend and the history', async () => {
  await post([reading(20, NOW - HOUR), reading(90)]);

  expect(await gate.estimate()).toMatchObject({
    minutes: 90,
    source: 'measured',
    trend: 'rising',
  });
  expect(await gate.history()).toEqual([20, 90]);
});

test('a resent measurement counts once', async () => {
  await post([reading(90)]);
  await post([reading(90)]);

  expect((await gate.estimate())?.sampleCount).toBe(1);
});

test('a busy sensor does not crowd out the drivers', async () => {
  await gate.report('driver', {}, NOW - 30 * MINUTE);

  await post(Array.from({ length: 200 }, (_, n) => reading(90, NOW - n)));

  expect((await gate.estimate())?.source).toBe('mixed');
});

test.each(['', 'Bearer wrong'])('the header "%s" is refused', async header => {
  expect((await post([reading(90)], header)).status).toBe(401);
  expect(await gate.estimate()).toBeNull();
});

test.each([
  ['there is no gate "tecate"', { ...reading(5), gateId: 'tecate' }],
  ['measurements[1].minutes', reading(-1)],
  ['In the future', reading(5, NOW + HOUR)],
  ['import it as history', reading(5, NOW - 31 * DAY)],
])('one bad value stores nothing, and says "%s"', async (cause, bad) => {
  expect(await post([reading(90), bad])).toEqual({
    status: 400,
    body: { error: expect.stringContaining(cause) },
  });
  expect(await gate.stored('observations')).toEqual([]);
});

test('more than 500 measurements at once are refused', async () => {
  expect((await post(Array(501).fill(reading(5)))).body).toEqual({
    error: expect.stringContaining('500'),
  });
});

import { HOUR, MINUTE } from '@kervan/domain/time/units';
import { NOW } from '../../dev/waits/observations';
import { scratchGate } from '../../dev/waits/scratchGate';
import { scheduledRefresh } from './refresh';

test('a report that has aged out leaves the estimate', async () => {
  const gate = scratchGate();
  await gate.report('early', {}, NOW - 80 * MINUTE);
  await gate.report('late');

  await scheduledRefresh(gate.db, NOW + 15 * MINUTE);

  expect((await gate.estimate())?.sampleCount).toBe(1);
});

test('an estimate with nothing newer stays, and is not written again', async () => {
  const gate = scratchGate();
  await gate.report('driver');
  const before = await gate.stored('estimates');

  await scheduledRefresh(gate.db, NOW + 2 * HOUR);
  await scheduledRefresh(gate.db, NOW + 9 * HOUR);

  expect(await gate.stored('estimates')).toEqual(before);
});

test('a report whose own refresh was lost is picked up', async () => {
  const gate = scratchGate();
  await gate.report('driver');
  await gate.db.doc('estimates/kapikule').delete();

  await scheduledRefresh(gate.db, NOW + 5 * MINUTE);

  expect((await gate.estimate())?.minutes).toBe(45);
});

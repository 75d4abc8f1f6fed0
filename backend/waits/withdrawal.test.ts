import { DAY, HOUR } from '@kervan/domain/time/units';
import { NOW } from '../../dev/waits/observations';
import { scratchGate } from '../../dev/waits/scratchGate';
import {
  eraseDriverWaits,
  reportAuthor,
  setReportStatus,
  withdrawDriverWaits,
} from './withdrawal';

let gate: ReturnType<typeof scratchGate>;
let reportId: string;

beforeEach(async () => {
  gate = scratchGate();
  await gate.report('troll', { minutes: 700 }, NOW - HOUR);
  reportId = (await gate.stored('reports'))[0]!.id;
});

test('the server knows who made a report', async () => {
  expect(await reportAuthor(gate.db, reportId)).toBe('troll');
});

test('a hidden report leaves the estimate and the history', async () => {
  await setReportStatus(gate.db, reportId, 'hidden', NOW);

  expect(await gate.stored('reports')).toMatchObject([{ status: 'hidden' }]);
  expect(await gate.estimate()).toBeNull();
  expect(await gate.history()).toEqual([]);
});

test('a restored report counts again', async () => {
  await setReportStatus(gate.db, reportId, 'hidden', NOW);

  await setReportStatus(gate.db, reportId, 'visible', NOW);

  expect((await gate.estimate())?.minutes).toBe(700);
  expect(await gate.history()).toEqual([700]);
});

test("withdrawing a driver's reports and timings leaves the others'", async () => {
  await gate.cross('troll');
  await gate.report('honest');

  await withdrawDriverWaits(gate.db, 'troll', NOW);

  expect(await gate.estimate()).toMatchObject({ minutes: 45, sampleCount: 1 });
  expect(await gate.history()).toEqual([45]);
});

test('erasing a driver leaves nothing of theirs', async () => {
  await gate.cross('troll');

  await eraseDriverWaits(gate.db, 'troll', NOW);

  for (const collection of ['reports', 'observations', 'waitCooldowns']) {
    expect(await gate.stored(collection)).toEqual([]);
  }
  expect(await gate.estimate()).toBeNull();
});

test('erasing works when the report has expired before its observation', async () => {
  await gate.db.doc(`reports/${reportId}`).delete();

  await eraseDriverWaits(gate.db, 'troll', NOW + 30 * DAY);

  expect(await gate.stored('observations')).toEqual([]);
});

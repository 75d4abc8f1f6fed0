import type { Firestore } from 'firebase-admin/firestore';
import { DAY } from '@kervan/domain/time/units';
import {
  PATTERNS_PATH,
  patternsDocumentSchema,
} from '@kervan/domain/waits/pattern';
import { scratchDb } from '../../dev/testing/server';
import { NOW } from '../../dev/waits/observations';
import { sampleWaits } from '../../dev/waits/sampleWaits';
import { KAPIKULE_CARS } from '../../dev/waits/scratchGate';
import { importHistory } from './importHistory';
import { rebuildPatterns } from './patterns';

let db: Firestore;

beforeEach(async () => {
  db = scratchDb();
  const fortnight = sampleWaits({
    series: KAPIKULE_CARS,
    kind: 'sensor',
    typicalMinutes: 60,
    days: 14,
    until: NOW,
    seed: 1,
  });
  await importHistory(db, fortnight);
  await rebuildPatterns(db, NOW);
});

async function queuesWithPatterns() {
  const stored = await db.doc(PATTERNS_PATH).get();
  return Object.keys(patternsDocumentSchema.parse(stored.data()));
}

test('only a queue with history gets a pattern', async () => {
  expect(await queuesWithPatterns()).toEqual(['kapikule_toTR_car']);
});

test('a pattern goes when its history has grown old', async () => {
  await rebuildPatterns(db, NOW + 180 * DAY);

  expect(await queuesWithPatterns()).toEqual([]);
});

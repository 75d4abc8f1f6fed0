import { scratchDb } from '../../dev/testing/server';
import { loadGates } from './loadGates';

test('loading twice leaves the 27 gates once', async () => {
  const db = scratchDb();

  await loadGates(db);
  await loadGates(db);

  expect((await db.collection('crossings').get()).size).toBe(27);
});

test('loading again does not reopen a closed gate', async () => {
  const db = scratchDb();
  await loadGates(db);
  await db.doc('crossings/kapikule').update({ active: false });

  await loadGates(db);

  expect((await db.doc('crossings/kapikule').get()).get('active')).toBe(false);
});

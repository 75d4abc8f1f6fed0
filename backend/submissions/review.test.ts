import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { HOUR } from '@kervan/domain/time/units';
import {
  addProfile,
  scratchDb,
  submitForReview,
} from '../../dev/testing/server';
import { publisherOf } from './publisher';
import { reviewSubmission, submissionRef } from './review';

const NOW = Date.parse('2027-07-17T10:00Z');
const key = { userId: 'driver', submissionId: 'one' };
const tip = { kind: 'tip' as const, payload: { text: 'Hello' }, madeAt: NOW };

const publishers = {
  tip: publisherOf(
    z.object({ text: z.string() }),
    async ({ text }, { db, transaction, madeAt }) => {
      transaction.create(db.collection('published').doc(), { text, madeAt });
    },
  ),
};

let db: Firestore;
const submit = (changes = {}) =>
  submitForReview({ db, publishers }, 'driver', { ...tip, ...changes }, NOW);
const published = async () =>
  (await db.collection('published').get()).docs.map(doc => doc.data());

beforeEach(async () => {
  db = scratchDb();
  await addProfile(db, 'driver');
});

test('a trigger that fires twice publishes once', async () => {
  await submissionRef(db, key).set({ ...tip, status: 'pending' });

  await reviewSubmission(db, publishers, key, NOW);
  await reviewSubmission(db, publishers, key, NOW);

  expect(await published()).toHaveLength(1);
});

test('the verdict erases the payload', async () => {
  await submissionRef(db, key).set({ ...tip, status: 'pending' });

  await reviewSubmission(db, publishers, key, NOW);

  expect((await submissionRef(db, key).get()).data()).not.toHaveProperty(
    'payload',
  );
});

test('a phone whose clock is ahead cannot post from the future', async () => {
  await submit({ madeAt: NOW + HOUR });

  expect(await published()).toEqual([{ text: 'Hello', madeAt: NOW }]);
});

test('a malformed payload is refused', async () => {
  expect(await submit({ payload: { text: 1 } })).toMatchObject({
    refusal: { reason: 'invalid' },
  });
});

test('a banned driver is told until when', async () => {
  await addProfile(db, 'driver', { bannedUntil: NOW + HOUR });

  expect(await submit()).toMatchObject({
    refusal: { reason: 'banned', until: NOW + HOUR },
  });
});

test('a driver whose ban has ended may post', async () => {
  await addProfile(db, 'driver', { bannedUntil: NOW - HOUR });

  expect(await submit()).toMatchObject({ status: 'accepted' });
});

test('a driver who asked for deletion may not post', async () => {
  await addProfile(db, 'driver', { deletionRequestedAt: NOW });

  expect(await submit()).toMatchObject({ refusal: { reason: 'deleting' } });
});

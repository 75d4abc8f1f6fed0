import type { Firestore } from 'firebase-admin/firestore';
import type { AssistantRequest } from '@kervan/domain/assistant/calls';
import { questionOf } from '../../dev/testing/assistant';
import { places, routing } from '../../dev/testing/roads';
import { addProfile, scratchDb } from '../../dev/testing/server';
import { ask } from './ask';
import {
  GUEST_QUESTIONS_AN_ADDRESS,
  meterOf,
  readQuota,
  type Asker,
} from './quotas';

const NOON = Date.parse('2027-07-14T12:00+02:00');
const MIDNIGHT = Date.parse('2027-07-15T00:00+02:00');
const GUEST: Asker = {
  userId: null,
  installId: 'first-phone-0123456',
  ip: '192.0.2.1',
};
const DRIVER: Asker = { ...GUEST, userId: 'driver', installId: null };

let db: Firestore;
beforeEach(() => {
  db = scratchDb();
});

const meterFor = (asker: Asker, now = NOON) =>
  meterOf({ db, secret: 'test' }, asker, now);
const quotaOf = async (asker: Asker, now = NOON) =>
  readQuota(await meterFor(asker, now));

async function askAs(
  asker: Asker,
  request: AssistantRequest = questionOf('Wait at Kapıkule'),
) {
  return ask({ db, places, routing }, await meterFor(asker), request, NOON);
}

async function askAtOnce(asker: Asker, count: number) {
  const results = await Promise.allSettled(
    Array.from({ length: count }, () => askAs(asker)),
  );
  const refusals = results.flatMap(result =>
    result.status === 'rejected' ? result.reason.refusal : [],
  );
  return { answers: count - refusals.length, refusals };
}

test('fifty questions at once from a guest get exactly ten answers', async () => {
  const { answers, refusals } = await askAtOnce(GUEST, 50);

  expect(answers).toBe(10);
  expect(refusals).toEqual(
    Array(40).fill({ reason: 'questionLimit', until: MIDNIGHT }),
  );
});

test('a driver gets thirty, counted under their profile', async () => {
  await addProfile(db, 'driver');

  expect((await askAtOnce(DRIVER, 35)).answers).toBe(30);
  const { docs } = await db.collectionGroup('assistantQuotas').get();
  expect(docs.map(({ ref }) => ref.parent.path)).toEqual([
    'users/driver/assistantQuotas',
  ]);
});

test('a premium driver has no limit', async () => {
  await addProfile(db, 'driver', { premium: true });

  expect((await askAtOnce(DRIVER, 35)).answers).toBe(35);
  expect(await quotaOf(DRIVER)).toBeNull();
});

test('an account that is being deleted gets no answer', async () => {
  await addProfile(db, 'driver', { deletionRequestedAt: NOON });

  await expect(askAs(DRIVER)).rejects.toThrow('deleting');
});

test('an answer says what is left and when it resets', async () => {
  expect(await askAs(GUEST)).toMatchObject({
    quota: { limit: 10, left: 9, resetsAt: MIDNIGHT },
  });
});

test('the count starts again at midnight in Central Europe', async () => {
  await askAs(GUEST);

  expect(await quotaOf(GUEST, MIDNIGHT - 1)).toMatchObject({ left: 9 });
  expect(await quotaOf(GUEST, MIDNIGHT)).toMatchObject({ left: 10 });
});

test('a question that fails on our side is not counted', async () => {
  await expect(
    askAs(GUEST, questionOf('Diesel price in Serbia')),
  ).rejects.toThrow('Tariffs are missing');

  expect(await quotaOf(GUEST)).toMatchObject({ left: 10 });
});

test.each(['Pharmacy', 'Pharmacy near me'])(
  'asking back after "%s" is not counted',
  async text => {
    await askAs(GUEST, questionOf(text));

    expect(await quotaOf(GUEST)).toMatchObject({ left: 10 });
  },
);

test('two guests at one address have ten each', async () => {
  await askAs(GUEST);

  expect(
    await quotaOf({ ...GUEST, installId: 'second-phone-012345' }),
  ).toMatchObject({ left: 10 });
});

test('new install ids do not get past the cap on an address', async () => {
  await (await meterFor(GUEST))!.ofAddress!.set({
    used: GUEST_QUESTIONS_AN_ADDRESS - 1,
  });
  await askAs(GUEST);

  await expect(
    askAs({ ...GUEST, installId: 'second-phone-012345' }),
  ).rejects.toThrow('questionLimit');
});

test('of a guest and their position, only two counts are stored', async () => {
  await askAs(
    GUEST,
    questionOf('Pharmacy near me', { position: { lat: 42.7, lng: 23.3 } }),
  );

  const collections = await db.listCollections();
  const { docs } = await db.collection('assistantQuotas').get();
  expect(collections.map(({ id }) => id)).toEqual(['assistantQuotas']);
  expect(docs.map(doc => [doc.id, Object.keys(doc.data()).sort()])).toEqual(
    Array(2).fill([
      expect.stringMatching(/^[0-9a-f]{64}$/),
      ['expiresAt', 'used'],
    ]),
  );
});

import type { Firestore } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';
import { DAY } from '@kervan/domain/time/units';
import { checkFakeReceipt, fakeReceipt } from '../../dev/standIns/fakeReceipts';
import { addProfile, scratchDb } from '../../dev/testing/server';
import { readProfile } from '../accounts/profiles';
import { acceptNoReceipt } from './receipts';
import {
  claimPremium,
  reviewSubscriptions,
  SUBSCRIPTIONS,
} from './subscriptions';

const NOW = Date.parse('2027-01-10T12:00Z');
const END = NOW + 30 * DAY;
const RECEIPT = fakeReceipt({ id: 'order/1', paidUntil: END });

let db: Firestore;

const claim = (
  userId: string,
  receipt = RECEIPT,
  checkReceipt = checkFakeReceipt,
) => claimPremium({ db, checkReceipt }, { userId, receipt }, NOW);
const review = (at: number, checkReceipt = checkFakeReceipt) =>
  reviewSubscriptions({ db, checkReceipt }, at);
const isPremium = async (userId: string) =>
  (await readProfile(db, userId)).premium;

beforeEach(async () => {
  db = scratchDb();
  await addProfile(db, 'buyer');
  await addProfile(db, 'other');
});
afterEach(() => db.terminate());

test('a receipt that the store honours makes its driver premium', async () => {
  await claim('buyer');

  expect(await isPremium('buyer')).toBe(true);
});

test.each([
  ['a made-up receipt', 'paid', checkFakeReceipt],
  [
    'a receipt that has run out',
    fakeReceipt({ id: 'old', paidUntil: NOW }),
    checkFakeReceipt,
  ],
  ["the fake store's receipt, in production,", RECEIPT, acceptNoReceipt],
])('%s is refused', async (_what, receipt, check) => {
  await expect(claim('buyer', receipt, check)).rejects.toThrow(
    'receiptInvalid',
  );
  expect(await isPremium('buyer')).toBe(false);
});

test('a repeated claim leaves one subscription', async () => {
  await claim('buyer');
  await claim('buyer');

  expect((await db.collection(SUBSCRIPTIONS).get()).size).toBe(1);
});

test('a receipt shown by two accounts at once serves one', async () => {
  await Promise.allSettled([claim('buyer'), claim('other')]);

  expect([await isPremium('buyer'), await isPremium('other')].sort()).toEqual([
    false,
    true,
  ]);
});

test("a renewal's receipt does not serve a second account", async () => {
  await claim('buyer');
  const renewal = fakeReceipt({ id: 'order/1', paidUntil: END + 30 * DAY });

  await expect(claim('other', renewal)).rejects.toThrow('receiptTaken');
});

describe('when the paid time ends', () => {
  beforeEach(() => claim('buyer'));

  test('premium ends, and the plans stay', async () => {
    const plans = db.collection('users/buyer/plans');
    await Promise.all([plans.add({}), plans.add({})]);

    await review(END);

    expect(await isPremium('buyer')).toBe(false);
    expect((await plans.get()).size).toBe(2);
  });

  test('premium goes on if the store has renewed it', async () => {
    await review(END, async () => ({
      id: 'order/1',
      paidUntil: END + 30 * DAY,
    }));
    await review(END + DAY, acceptNoReceipt);

    expect(await isPremium('buyer')).toBe(true);
  });

  test('premium goes on if the driver has another subscription', async () => {
    await claim('buyer', fakeReceipt({ id: 'order/2', paidUntil: END + DAY }));

    await review(END);

    expect(await isPremium('buyer')).toBe(true);
  });

  test('premium goes on while the store cannot be asked', async () => {
    const logged = jest.spyOn(logger, 'error').mockImplementation();

    await review(END, () => Promise.reject(new Error('The store is down.')));

    expect(await isPremium('buyer')).toBe(true);
    expect(logged).toHaveBeenCalledTimes(1);
  });
});

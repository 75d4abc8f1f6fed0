// A driver is premium while they have a subscription on record. The record and
// the profile always change in one transaction.
import { createHash } from 'node:crypto';
import type {
  Firestore,
  QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';
import { z } from 'zod';
import { Refused } from '@kervan/domain/refusal';
import { profileFrom, profileRef } from '../accounts/profiles';
import type { CheckReceipt } from './receipts';

export const SUBSCRIPTIONS = 'subscriptions';

const recordSchema = z.object({
  userId: z.string(),
  receipt: z.string(),
  paidUntil: z.number(),
});

interface Billing {
  db: Firestore;
  checkReceipt: CheckReceipt;
}

/** A store's id may hold characters that a document's id may not. */
function recordRef(db: Firestore, subscriptionId: string) {
  const id = createHash('sha256').update(subscriptionId).digest('hex');
  return db.collection(SUBSCRIPTIONS).doc(id);
}

export async function claimPremium(
  { db, checkReceipt }: Billing,
  { userId, receipt }: { userId: string; receipt: string },
  now: number,
): Promise<void> {
  const subscription = await checkReceipt(receipt);
  if (!subscription || subscription.paidUntil <= now) {
    throw new Refused('receiptInvalid');
  }
  const { id, paidUntil } = subscription;
  await db.runTransaction(async transaction => {
    const profile = await transaction.get(profileRef(db, userId));
    const record = await transaction.get(recordRef(db, id));
    const known = recordSchema.optional().parse(record.data());
    if (profileFrom(profile).deletionRequestedAt !== null) {
      throw new Refused('deleting');
    }
    if (known && known.userId !== userId) {
      throw new Refused('receiptTaken');
    }
    if (!known || known.paidUntil < paidUntil) {
      transaction.set(record.ref, { userId, receipt, paidUntil });
    }
    transaction.update(profile.ref, { premium: true });
  });
}

/** It fails, and changes nothing, if the record was renewed after it was read. */
function lapse(db: Firestore, record: QueryDocumentSnapshot): Promise<void> {
  const { userId } = recordSchema.parse(record.data());
  return db.runTransaction(async transaction => {
    const profile = await transaction.get(profileRef(db, userId));
    const held = await transaction.get(
      db.collection(SUBSCRIPTIONS).where('userId', '==', userId),
    );
    transaction.delete(record.ref, { lastUpdateTime: record.updateTime });
    if (profile.exists && held.docs.every(({ id }) => id === record.id)) {
      transaction.update(profile.ref, { premium: false });
    }
  });
}

async function renewOrLapse(
  { db, checkReceipt }: Billing,
  record: QueryDocumentSnapshot,
  now: number,
): Promise<void> {
  const { receipt } = recordSchema.parse(record.data());
  const subscription = await checkReceipt(receipt);
  if (subscription && subscription.paidUntil > now) {
    await record.ref.update({ paidUntil: subscription.paidUntil });
  } else {
    await lapse(db, record);
  }
}

/** Asks the store about each subscription that has run out. A failure waits for the next run. */
export async function reviewSubscriptions(
  billing: Billing,
  now: number,
): Promise<void> {
  const due = await billing.db
    .collection(SUBSCRIPTIONS)
    .where('paidUntil', '<=', now)
    .get();
  for (const record of due.docs) {
    await renewOrLapse(billing, record, now).catch((error: unknown) =>
      logger.error(`Reviewing ${record.ref.path} failed`, error),
    );
  }
}

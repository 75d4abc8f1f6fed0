// Counts the day's answers. Under a transaction most of a burst would abort, so
// each count is a write that fails if another came first, and is then tried again.
import { createHmac } from 'node:crypto';
import {
  FieldValue,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
} from 'firebase-admin/firestore';
import { z } from 'zod';
import {
  QUESTIONS_A_DAY,
  quotaResetsAt,
  type Quota,
} from '@kervan/domain/assistant/quota';
import { Refused } from '@kervan/domain/refusal';
import { profileRef, readProfile } from '../accounts/profiles';
import type { Caller } from '../calls/callable';
import { lostRace } from '../waits/storeNewest';

const QUOTAS = 'assistantQuotas';
/** An install id is easily changed. A mobile network puts many phones behind one address. */
export const GUEST_QUESTIONS_AN_ADDRESS = 500;

export interface Asker extends Caller {
  installId: string | null;
}

/** Where one asker's questions of today are counted. */
export interface Meter {
  limit: number;
  resetsAt: number;
  own: DocumentReference;
  /** Shared by all guests at an address. */
  ofAddress: DocumentReference | null;
}

/** Null for a premium driver. */
export async function meterOf(
  { db, secret }: { db: Firestore; secret: string },
  { userId, installId, ip }: Asker,
  now: number,
): Promise<Meter | null> {
  const resetsAt = quotaResetsAt(now);
  if (userId !== null) {
    const { premium, deletionRequestedAt } = await readProfile(db, userId);
    if (deletionRequestedAt !== null) {
      throw new Refused('deleting');
    }
    const own = profileRef(db, userId).collection(QUOTAS).doc(`${resetsAt}`);
    const limit = QUESTIONS_A_DAY.driver;
    return premium ? null : { limit, resetsAt, own, ofAddress: null };
  }
  if (installId === null) {
    throw new Refused('signedOut');
  }
  // With the day in the hash, one day's guest cannot be matched with the next's.
  const hashed = (who: string) =>
    db
      .collection(QUOTAS)
      .doc(
        createHmac('sha256', secret).update(`${resetsAt} ${who}`).digest('hex'),
      );
  return {
    limit: QUESTIONS_A_DAY.guest,
    resetsAt,
    own: hashed(`install ${installId}`),
    ofAddress: hashed(`address ${ip}`),
  };
}

function usedIn(counter: DocumentSnapshot | undefined): number {
  return z.int().default(0).parse(counter?.get('used'));
}

async function read({ limit, resetsAt, own, ofAddress }: Meter) {
  const [seen, shared] = await Promise.all([own.get(), ofAddress?.get()]);
  const left = Math.min(
    limit - usedIn(seen),
    GUEST_QUESTIONS_AN_ADDRESS - usedIn(shared),
  );
  return { seen, quota: { limit, resetsAt, left: Math.max(0, left) } };
}

export async function readQuota(meter: Meter | null): Promise<Quota> {
  return meter && (await read(meter)).quota;
}

export function assertSomeLeft(quota: Quota): void {
  if (quota?.left === 0) {
    throw new Refused('questionLimit', quota.resetsAt);
  }
}

/** Refuses if others have used the last one meanwhile. */
export async function countAnswer(meter: Meter): Promise<Quota> {
  const { own, ofAddress, resetsAt } = meter;
  const { seen, quota } = await read(meter);
  assertSomeLeft(quota);

  const oneMore = {
    used: FieldValue.increment(1),
    expiresAt: new Date(resetsAt),
  };
  const batch = own.firestore.batch();
  if (seen.exists) {
    batch.update(own, oneMore, { lastUpdateTime: seen.updateTime });
  } else {
    batch.create(own, oneMore);
  }
  if (ofAddress) {
    batch.set(ofAddress, oneMore, { merge: true });
  }
  try {
    await batch.commit();
  } catch (error) {
    // Each lost race is another's count, so this ends within the limit.
    if (lostRace(error)) {
      return countAnswer(meter);
    }
    throw error;
  }
  return { ...quota, left: quota.left - 1 };
}

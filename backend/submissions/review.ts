import { createHash } from 'node:crypto';
import type { Firestore } from 'firebase-admin/firestore';
import { assertMayPost } from '@kervan/domain/accounts/profile';
import { Refused } from '@kervan/domain/refusal';
import {
  submissionRecordSchema,
  type SubmissionKind,
  type Verdict,
} from '@kervan/domain/submission';
import { DAY } from '@kervan/domain/time/units';
import { profileFrom, profileRef } from '../accounts/profiles';
import type { Publisher } from './publisher';

/** How long a phone that missed its verdict can resend without making a copy. */
const VERDICT_LIFE = 90 * DAY;

export type Publishers = Partial<Record<SubmissionKind, Publisher>>;

interface SubmissionKey {
  userId: string;
  submissionId: string;
}

export function submissionRef(
  db: Firestore,
  { userId, submissionId }: SubmissionKey,
) {
  return profileRef(db, userId).collection('submissions').doc(submissionId);
}

/**
 * Publishes or refuses a pending submission. The verdict replaces it, which
 * erases its payload and any position. Running it again changes nothing.
 */
export async function reviewSubmission(
  db: Firestore,
  publishers: Publishers,
  key: SubmissionKey,
  now: number,
): Promise<void> {
  const { userId } = key;
  const ref = submissionRef(db, key);
  const id = createHash('sha256').update(ref.path).digest('hex').slice(0, 24);

  const followUp = await db.runTransaction(async transaction => {
    const [stored, profile] = await Promise.all([
      transaction.get(ref),
      // Outside the transaction, so that a driver's posts don't lock their profile.
      profileRef(db, userId).get(),
    ]);
    const submission = submissionRecordSchema.optional().parse(stored.data());
    if (submission?.status !== 'pending') {
      return undefined;
    }
    const decide = (verdict: Verdict) =>
      transaction.set(ref, {
        ...verdict,
        expiresAt: new Date(now + VERDICT_LIFE),
      });

    try {
      const author = profileFrom(profile);
      assertMayPost(author, now);
      const publish = publishers[submission.kind];
      if (!publish) {
        throw new Refused('invalid');
      }
      const madeAt = Math.min(submission.madeAt, now);
      const afterwards = await publish(submission.payload, {
        db,
        transaction,
        id,
        userId,
        author,
        madeAt,
        now,
      });
      decide({ status: 'accepted', publishedId: id });
      return afterwards;
    } catch (error) {
      if (!(error instanceof Refused)) {
        throw error;
      }
      decide({ status: 'refused', refusal: error.refusal });
      return undefined;
    }
  });
  await followUp?.();
}

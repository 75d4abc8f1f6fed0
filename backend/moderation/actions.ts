// What a moderator's decisions do. Each is safe to repeat.
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import type { Tip, TipPayload } from '@kervan/domain/community/tip';
import type { QueueEntry } from '@kervan/domain/moderation/flag';
import type { Target } from '@kervan/domain/moderation/target';
import { Refused } from '@kervan/domain/refusal';
import { profileFrom, profileRef } from '../accounts/profiles';
import { tipAuthorsIn, tipsIn } from '../community/collections';
import {
  reportAuthor,
  setReportStatus,
  withdrawDriverWaits,
} from '../waits/withdrawal';
import { queueEntryRef, readTarget, targetRef } from './collections';

/** Null once the post or its author's account is gone. */
export async function authorOf(
  db: Firestore,
  target: Target,
): Promise<string | null> {
  if (target.targetType === 'report') {
    return reportAuthor(db, target.targetId);
  }
  const [post, promoted] = await Promise.all([
    targetRef(db, target).get(),
    tipAuthorsIn(db).doc(target.targetId).get(),
  ]);
  return z
    .string()
    .nullable()
    .parse(post.get('userId') ?? promoted.get('userId') ?? null);
}

/** Shows or hides a post, and ends its wait in the queue, even if the post is gone. */
export async function settle(
  db: Firestore,
  target: Target,
  verdict: 'visible' | 'hidden',
  now: number,
): Promise<void> {
  const { targetType, targetId } = target;
  if (targetType === 'report') {
    await setReportStatus(db, targetId, verdict, now);
  }
  await db.runTransaction(async transaction => {
    const { status, entry } = await readTarget(db, transaction, target);
    if (status === undefined) {
      transaction.delete(queueEntryRef(db, target));
      return;
    }
    const decided: QueueEntry = {
      targetType,
      targetId,
      flags: verdict === 'hidden' && entry ? entry.flags : [],
      waiting: false,
      changedAt: now,
    };
    transaction.set(queueEntryRef(db, target), decided);
    transaction.update(targetRef(db, target), { status: verdict });
  });
}

/** It never shortens a ban that is running. */
export async function ban(
  db: Firestore,
  userId: string,
  until: number,
  now: number,
): Promise<void> {
  await db.runTransaction(async transaction => {
    const profile = await transaction.get(profileRef(db, userId));
    if (!profile.exists) {
      throw new Refused('gone');
    }
    transaction.update(profile.ref, {
      bannedUntil: Math.max(until, profileFrom(profile).bannedUntil ?? 0),
    });
  });
  await withdrawDriverWaits(db, userId, now);
}

/** The tip takes the report's id, so promoting again rewrites it and keeps its votes. */
export function promote(
  db: Firestore,
  { reportId, userId }: { reportId: string; userId: string },
  content: TipPayload,
  now: number,
): Promise<void> {
  const ref = tipsIn(db).doc(reportId);
  const tip: Tip = {
    ...content,
    id: reportId,
    userId: null,
    authorName: null,
    sourceReportId: reportId,
    upvotes: 0,
    status: 'visible',
    createdAt: now,
  };
  return db.runTransaction(async transaction => {
    if ((await transaction.get(ref)).exists) {
      transaction.update(ref, { ...content, status: 'visible' });
    } else {
      transaction.create(ref, tip);
      transaction.set(tipAuthorsIn(db).doc(reportId), { userId });
    }
  });
}

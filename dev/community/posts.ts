// Posts, flags and votes as other drivers' phones would write them.
import type { Firestore } from 'firebase-admin/firestore';
import type { MessagePayload } from '@kervan/domain/community/message';
import type { TipPayload } from '@kervan/domain/community/tip';
import type { Flag, FlagReason } from '@kervan/domain/moderation/flag';
import { targetKey, type Target } from '@kervan/domain/moderation/target';
import type { Submission, SubmissionRecord } from '@kervan/domain/submission';
import { votesOf } from '../../backend/community/collections';
import { flagsOf } from '../../backend/moderation/collections';

export function messageSubmission(
  details: Partial<MessagePayload>,
): Submission {
  const payload = {
    channelId: 'general',
    text: 'Hello',
    image: null,
    ...details,
  };
  return { kind: 'message', payload, madeAt: Date.now() };
}

export function tipSubmission(details: Partial<TipPayload>): Submission {
  const payload = {
    country: 'RS',
    category: 'rule',
    text: 'Lights on',
    ...details,
  };
  return { kind: 'tip', payload, madeAt: Date.now() };
}

export function publishedIdOf(verdict: SubmissionRecord): string {
  if (verdict.status !== 'accepted') {
    throw new Error(`It was not published: ${JSON.stringify(verdict)}`);
  }
  return verdict.publishedId;
}

export async function writeFlag(
  db: Firestore,
  userId: string,
  target: Target,
  reason: FlagReason = 'spam',
): Promise<void> {
  const flag: Flag = {
    ...target,
    reason,
    counted: false,
    createdAt: Date.now(),
  };
  await flagsOf(db, userId).doc(targetKey(target)).create(flag);
}

export async function writeVote(
  db: Firestore,
  userId: string,
  tipId: string,
): Promise<void> {
  await votesOf(db, userId).doc(tipId).create({ counted: false });
}

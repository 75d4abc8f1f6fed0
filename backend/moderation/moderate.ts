import type { Firestore } from 'firebase-admin/firestore';
import { assertMayPost } from '@kervan/domain/accounts/profile';
import type { Decision } from '@kervan/domain/moderation/decision';
import { Refused } from '@kervan/domain/refusal';
import { DAY } from '@kervan/domain/time/units';
import { readProfile } from '../accounts/profiles';
import { signedInId, type Caller } from '../calls/callable';
import { authorOf, ban, promote, settle } from './actions';
import { decisionsIn } from './collections';

/** By the profile, since a token keeps its claim for up to an hour. */
async function assertModerator(db: Firestore, userId: string, now: number) {
  const profile = await readProfile(db, userId);
  if (profile.role !== 'moderator') {
    throw new Refused('forbidden');
  }
  assertMayPost(profile, now);
}

function stillThere(authorId: string | null): string {
  if (authorId === null) {
    throw new Refused('gone');
  }
  return authorId;
}

async function carryOut(
  db: Firestore,
  decision: Decision,
  authorId: string | null,
  now: number,
) {
  switch (decision.action) {
    case 'hide':
      return settle(db, decision, 'hidden', now);
    case 'restore':
      return settle(db, decision, 'visible', now);
    case 'ban':
      await ban(db, stillThere(authorId), now + decision.days * DAY, now);
      return settle(db, decision, 'hidden', now);
    case 'promote':
      return promote(
        db,
        { reportId: decision.targetId, userId: stillThere(authorId) },
        decision.tip,
        now,
      );
  }
}

/** Carries out a moderator's decision, and records who took it. */
export async function moderate(
  db: Firestore,
  caller: Pick<Caller, 'userId'>,
  decision: Decision,
  now: number,
): Promise<void> {
  const moderatorId = signedInId(caller);
  await assertModerator(db, moderatorId, now);
  const userId = await authorOf(db, decision);
  await carryOut(db, decision, userId, now);

  const { action, targetType, targetId } = decision;
  await decisionsIn(db).add({
    action,
    targetType,
    targetId,
    days: decision.action === 'ban' ? decision.days : null,
    moderatorId,
    userId,
    at: now,
  });
}

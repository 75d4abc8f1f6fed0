// A community in a database of its own, for tests that call the server's
// handlers directly. Its drivers are named after their ids.
import type { MessagePayload } from '@kervan/domain/community/message';
import type { TipPayload } from '@kervan/domain/community/tip';
import type { Decision } from '@kervan/domain/moderation/decision';
import { targetKey, type Target } from '@kervan/domain/moderation/target';
import type { Submission } from '@kervan/domain/submission';
import { communityPublishers } from '../../backend/community/publishers';
import { countVote } from '../../backend/community/votes';
import { countFlag } from '../../backend/moderation/flags';
import { moderate } from '../../backend/moderation/moderate';
import { waitPublishers } from '../../backend/waits/publishers';
import { addProfile, submitForReview } from '../testing/server';
import { NOW } from '../waits/observations';
import { scratchGate } from '../waits/scratchGate';
import {
  messageSubmission,
  publishedIdOf,
  tipSubmission,
  writeFlag,
  writeVote,
} from './posts';

export const READERS = ['ali', 'berna', 'cem'];
export const BORDER_TIP: TipPayload = {
  country: 'TR',
  category: 'border',
  text: 'Keep left',
};

export async function scratchCommunity() {
  const gate = scratchGate();
  const { db, stored } = gate;
  const publishers = { ...waitPublishers, ...communityPublishers };
  await Promise.all([
    addProfile(db, 'moderator', { role: 'moderator' }),
    ...['author', ...READERS].map(userId => addProfile(db, userId)),
  ]);

  const submit = (userId: string, submission: Submission, now = NOW) =>
    submitForReview({ db, publishers }, userId, submission, now);

  return {
    db,
    gate,
    stored,
    submit,
    async message(userId: string, details: Partial<MessagePayload> = {}) {
      const verdict = await submit(userId, messageSubmission(details));
      return {
        targetType: 'message',
        targetId: publishedIdOf(verdict),
      } as const;
    },
    async tip(userId: string) {
      const verdict = await submit(userId, tipSubmission({}));
      return { targetType: 'tip', targetId: publishedIdOf(verdict) } as const;
    },
    async report(userId: string) {
      const verdict = await gate.report(userId);
      return {
        targetType: 'report',
        targetId: publishedIdOf(verdict),
      } as const;
    },
    async flag(userIds: string[], target: Target) {
      for (const userId of userIds) {
        await writeFlag(db, userId, target);
        await countFlag(db, { userId, flagId: targetKey(target) }, NOW);
      }
    },
    async vote(userId: string, { targetId: tipId }: Target) {
      await writeVote(db, userId, tipId);
      await countVote(db, { userId, tipId });
    },
    decide: (decision: Decision, userId: string | null = 'moderator') =>
      moderate(db, { userId }, decision, NOW),
  };
}
export type ScratchCommunity = Awaited<ReturnType<typeof scratchCommunity>>;

import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  where,
} from 'firebase/firestore';
import { z } from 'zod';
import { messageSchema } from '@kervan/domain/community/message';
import { tipSchema } from '@kervan/domain/community/tip';
import {
  moderateCall,
  type Decision,
} from '@kervan/domain/moderation/decision';
import { queueEntrySchema } from '@kervan/domain/moderation/flag';
import { targetPath, type Target } from '@kervan/domain/moderation/target';
import { reportSchema } from '@kervan/domain/waits/report';
import type { Backend } from '../../../shared/services/backend';
import { callFunction } from '../../../shared/services/callFunction';
import { documentFeed, listFeed } from '../../../shared/services/feed';
import { PERSONAL_FEEDS } from '../../../shared/services/feedCache';

export const POSTS_A_PAGE = 20;

/** Hidden posts are never stored on the phone, and leave its memory on signing out. */
const unshared = (name: string) => ({
  key: `${PERSONAL_FEEDS}moderation/${name}`,
  stored: false,
});

const postSchema = z.union([messageSchema, tipSchema, reportSchema]);
export type Post = z.infer<typeof postSchema>;

export function queueFeed(waiting: boolean, count: number) {
  return listFeed({
    ...unshared(`queue/${waiting}/${count}`),
    schema: queueEntrySchema,
    source: db =>
      query(
        collection(db, 'moderationQueue'),
        where('waiting', '==', waiting),
        orderBy('changedAt', 'desc'),
        limit(count),
      ),
  });
}

/** From every gate, flagged or not. */
export function newestReportsFeed(count: number) {
  return listFeed({
    ...unshared(`newestReports/${count}`),
    schema: reportSchema,
    source: db =>
      query(
        collection(db, 'reports'),
        orderBy('createdAt', 'desc'),
        limit(count),
      ),
  });
}

export function postFeed(target: Target) {
  return documentFeed({
    ...unshared(targetPath(target)),
    schema: postSchema,
    source: db => doc(db, targetPath(target)),
  });
}

/** The rules want a claim, which a token made before the role was granted lacks. */
export async function renewToken({ auth }: Backend): Promise<null> {
  await auth.authStateReady();
  const token = await auth.currentUser?.getIdTokenResult();
  if (!token?.claims.moderator) {
    await auth.currentUser?.getIdToken(true);
  }
  return null;
}

export function decide(backend: Backend, decision: Decision): Promise<null> {
  return callFunction(backend, moderateCall, decision);
}

import {
  collection,
  doc,
  getDocFromServer,
  limit,
  orderBy,
  query,
  setDoc,
  where,
} from 'firebase/firestore';
import { z } from 'zod';
import { tipSchema } from '@kervan/domain/community/tip';
import type { Backend } from '../../../shared/services/backend';
import { listFeed } from '../../../shared/services/feed';

/** One large page for all countries, so that the next country's tips are there offline. */
export const TIPS_A_PAGE = 300;

export function tipsFeed(count: number) {
  return listFeed({
    key: `tips/${count}`,
    schema: tipSchema,
    stored: count === TIPS_A_PAGE,
    source: db =>
      query(
        collection(db, 'tips'),
        where('status', '==', 'visible'),
        orderBy('upvotes', 'desc'),
        orderBy('createdAt', 'desc'),
        limit(count),
      ),
  });
}

/** A vote has the id of its tip. */
export function votesFeed(userId: string) {
  return listFeed({
    key: `users/${userId}/votes`,
    schema: z.object({ id: z.string(), counted: z.boolean() }),
    stored: true,
    source: db => collection(db, 'users', userId, 'votes'),
  });
}

/** The rules refuse a second vote, as after signing in, but that is no failure. */
export async function upvote(
  { db }: Backend,
  userId: string,
  tipId: string,
): Promise<void> {
  const ref = doc(db, 'users', userId, 'votes', tipId);
  try {
    await setDoc(ref, { counted: false });
  } catch (error) {
    if (!(await getDocFromServer(ref)).exists()) {
      throw error;
    }
  }
}

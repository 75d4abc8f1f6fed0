import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { postStatusSchema } from '@kervan/domain/community/post';
import { queueEntrySchema } from '@kervan/domain/moderation/flag';
import {
  targetKey,
  targetPath,
  type Target,
} from '@kervan/domain/moderation/target';
import { profileRef } from '../accounts/profiles';

/** Who decided what about whose post. No client may read it. */
export const decisionsIn = (db: Firestore) => db.collection('decisions');

export const flagsOf = (db: Firestore, userId: string) =>
  profileRef(db, userId).collection('flags');
export const targetRef = (db: Firestore, target: Target) =>
  db.doc(targetPath(target));
export const queueEntryRef = (db: Firestore, target: Target) =>
  db.collection('moderationQueue').doc(targetKey(target));

/** The status is undefined once the target is gone, and the entry until it is first flagged. */
export async function readTarget(
  db: Firestore,
  transaction: Transaction,
  target: Target,
) {
  const [post, entry] = await Promise.all([
    transaction.get(targetRef(db, target)),
    transaction.get(queueEntryRef(db, target)),
  ]);
  return {
    status: postStatusSchema.optional().parse(post.get('status')),
    entry: queueEntrySchema.optional().parse(entry.data()),
  };
}

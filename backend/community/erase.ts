// The community's part of deleting an account. Whatever leads to a thing goes
// in the same commit as the thing, so a repeat finishes what a failure left.
import type {
  Firestore,
  Query,
  QueryDocumentSnapshot,
  WriteBatch,
} from 'firebase-admin/firestore';
import { decisionsIn, flagsOf, queueEntryRef } from '../moderation/collections';
import { eraseFlag } from '../moderation/flags';
import { inBatches } from '../waits/inBatches';
import {
  blocksOf,
  imagesIn,
  messagesIn,
  postTimesOf,
  tipAuthorsIn,
  tipsIn,
  votesOf,
} from './collections';
import { eraseVote } from './votes';

async function writeEach(
  query: Query,
  write: (batch: WriteBatch, doc: QueryDocumentSnapshot) => void,
) {
  await inBatches(query.firestore, (await query.select().get()).docs, write);
}

const deleteEach = (query: Query) =>
  writeEach(query, (batch, { ref }) => batch.delete(ref));

async function erasePosts(db: Firestore, userId: string) {
  await writeEach(
    messagesIn(db).where('userId', '==', userId),
    (batch, { id, ref }) =>
      batch
        .delete(ref)
        .delete(imagesIn(db).doc(id))
        .delete(queueEntryRef(db, { targetType: 'message', targetId: id })),
  );
  for (const tips of [tipsIn(db), tipAuthorsIn(db)]) {
    await writeEach(tips.where('userId', '==', userId), (batch, { id }) =>
      batch
        .delete(tipsIn(db).doc(id))
        .delete(tipAuthorsIn(db).doc(id))
        .delete(queueEntryRef(db, { targetType: 'tip', targetId: id })),
    );
  }
}

async function eraseVotesAndFlags(db: Firestore, userId: string) {
  for (const { id } of (await votesOf(db, userId).get()).docs) {
    await eraseVote(db, { userId, tipId: id });
  }
  for (const { id } of (await flagsOf(db, userId).get()).docs) {
    await eraseFlag(db, { userId, flagId: id });
  }
}

async function eraseMentions(db: Firestore, userId: string) {
  await deleteEach(
    db.collectionGroup('blocks').where('blockedId', '==', userId),
  );
  for (const field of ['moderatorId', 'userId']) {
    await writeEach(
      decisionsIn(db).where(field, '==', userId),
      (batch, { ref }) => batch.update(ref, { [field]: null }),
    );
  }
}

/** Run it before deleting what lies under the profile: the votes and flags there lead to their counts. */
export async function eraseDriverCommunity(
  db: Firestore,
  userId: string,
): Promise<void> {
  await erasePosts(db, userId);
  await eraseVotesAndFlags(db, userId);
  await eraseMentions(db, userId);
  await deleteEach(blocksOf(db, userId));
  await deleteEach(postTimesOf(db, userId));
}

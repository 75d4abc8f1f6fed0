// A vote is marked as counted in the transaction that counts it, so the total
// stays right when a trigger fires twice or an erasure is repeated.
import {
  FieldValue,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import { tipsIn, votesOf } from './collections';

interface VoteKey {
  userId: string;
  tipId: string;
}

function readVote(
  db: Firestore,
  transaction: Transaction,
  { userId, tipId }: VoteKey,
) {
  return Promise.all([
    transaction.get(votesOf(db, userId).doc(tipId)),
    transaction.get(tipsIn(db).doc(tipId)),
  ]);
}

export function countVote(db: Firestore, key: VoteKey): Promise<void> {
  return db.runTransaction(async transaction => {
    const [vote, tip] = await readVote(db, transaction, key);
    if (tip.exists && vote.get('counted') === false) {
      transaction.update(vote.ref, { counted: true });
      transaction.update(tip.ref, { upvotes: FieldValue.increment(1) });
    }
  });
}

export function eraseVote(db: Firestore, key: VoteKey): Promise<void> {
  return db.runTransaction(async transaction => {
    const [vote, tip] = await readVote(db, transaction, key);
    transaction.delete(vote.ref);
    if (tip.exists && vote.get('counted') === true) {
      transaction.update(tip.ref, { upvotes: FieldValue.increment(-1) });
    }
  });
}

// Gathers the flags that drivers keep under their profiles into one queue
// entry a target. Both functions are safe to repeat.
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import {
  flagSchema,
  hidesTarget,
  type QueueEntry,
} from '@kervan/domain/moderation/flag';
import { flagsOf, queueEntryRef, readTarget, targetRef } from './collections';

interface FlagKey {
  userId: string;
  flagId: string;
}

async function readFlag(
  db: Firestore,
  transaction: Transaction,
  { userId, flagId }: FlagKey,
) {
  const stored = await transaction.get(flagsOf(db, userId).doc(flagId));
  return { ref: stored.ref, flag: flagSchema.optional().parse(stored.data()) };
}

export function countFlag(
  db: Firestore,
  key: FlagKey,
  now: number,
): Promise<void> {
  return db.runTransaction(async transaction => {
    const { ref, flag } = await readFlag(db, transaction, key);
    if (!flag || flag.counted) {
      return;
    }
    const { status, entry } = await readTarget(db, transaction, flag);
    transaction.update(ref, { counted: true });
    if (status === undefined || status === 'hidden') {
      return;
    }

    const { targetType, targetId, reason } = flag;
    const queued: QueueEntry = {
      targetType,
      targetId,
      flags: [...(entry?.flags ?? []), { userId: key.userId, reason }],
      waiting: true,
      changedAt: now,
    };
    transaction.set(queueEntryRef(db, flag), queued);
    if (hidesTarget(queued)) {
      transaction.update(targetRef(db, flag), { status: 'flagged' });
    }
  });
}

/** A message that the flag helped to hide goes on waiting for a moderator. */
export function eraseFlag(db: Firestore, key: FlagKey): Promise<void> {
  return db.runTransaction(async transaction => {
    const { ref, flag } = await readFlag(db, transaction, key);
    if (!flag) {
      return;
    }
    const { status, entry } = await readTarget(db, transaction, flag);
    transaction.delete(ref);
    if (!entry) {
      return;
    }
    const flags = entry.flags.filter(({ userId }) => userId !== key.userId);
    if (entry.waiting && flags.length === 0 && status !== 'flagged') {
      transaction.delete(queueEntryRef(db, flag));
    } else {
      transaction.update(queueEntryRef(db, flag), { flags });
    }
  });
}

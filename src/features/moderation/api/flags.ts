import { doc, getDocFromServer, setDoc } from 'firebase/firestore';
import type { Flag, FlagReason } from '@kervan/domain/moderation/flag';
import { targetKey, type Target } from '@kervan/domain/moderation/target';
import type { Backend } from '../../../shared/services/backend';

/** False if the driver had flagged the target before. */
export async function addFlag(
  { db }: Backend,
  userId: string,
  target: Target,
  reason: FlagReason,
): Promise<boolean> {
  const ref = doc(db, 'users', userId, 'flags', targetKey(target));
  if ((await getDocFromServer(ref)).exists()) {
    return false;
  }
  const flag: Flag = {
    ...target,
    reason,
    counted: false,
    createdAt: Date.now(),
  };
  await setDoc(ref, flag);
  return true;
}

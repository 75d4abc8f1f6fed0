import { doc, setDoc } from 'firebase/firestore';
import { recordOf, type NavSession } from '@kervan/domain/navigation/session';
import type { Backend } from '../../../shared/services/backend';

export function uploadSession(
  { db }: Backend,
  userId: string,
  session: NavSession,
): Promise<void> {
  return setDoc(
    doc(db, 'users', userId, 'navSessions', 'current'),
    recordOf(session),
  );
}

import { doc, updateDoc } from 'firebase/firestore';
import {
  profileSchema,
  type Preferences,
} from '@kervan/domain/accounts/profile';
import type { Backend } from '../../../shared/services/backend';
import { documentFeed } from '../../../shared/services/feed';

export function profileFeed(userId: string) {
  return documentFeed({
    key: `users/${userId}`,
    schema: profileSchema,
    stored: true,
    source: db => doc(db, 'users', userId),
  });
}

export type ProfileChanges = Partial<Preferences & { displayName: string }>;

/** Settles only when the server has answered. */
export function updateProfile(
  { db }: Backend,
  userId: string,
  changes: ProfileChanges,
): Promise<void> {
  return updateDoc(doc(db, 'users', userId), changes);
}

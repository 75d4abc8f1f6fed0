import type { Auth } from 'firebase-admin/auth';
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { profileSchema, type Profile } from '@kervan/domain/accounts/profile';
import { Refused } from '@kervan/domain/refusal';

export interface Project {
  db: Firestore;
  auth: Auth;
}

export function profileRef(db: Firestore, userId: string) {
  return db.collection('users').doc(userId);
}

/** A token can outlive its account, so a missing profile means signed out. */
export function profileFrom(snapshot: DocumentSnapshot): Profile {
  if (!snapshot.exists) {
    throw new Refused('signedOut');
  }
  return profileSchema.parse(snapshot.data());
}

export async function readProfile(
  db: Firestore,
  userId: string,
): Promise<Profile> {
  return profileFrom(await profileRef(db, userId).get());
}

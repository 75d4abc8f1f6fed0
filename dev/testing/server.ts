// The server's side of a test, on the emulators that `npm test` starts.
import { randomUUID } from 'node:crypto';
import axios from 'axios';
import type { Firestore } from 'firebase-admin/firestore';
import { newProfile, type Profile } from '@kervan/domain/accounts/profile';
import {
  submissionRecordSchema,
  type Submission,
} from '@kervan/domain/submission';
import { profileRef } from '../../backend/accounts/profiles';
import {
  reviewSubmission,
  submissionRef,
  type Publishers,
} from '../../backend/submissions/review';
import { adminOf } from '../stack/admin';
import { addressOf, testStack } from '../stack/stacks';

/** An empty database of its own, in which no trigger fires. */
export function scratchDb(): Firestore {
  return adminOf({ ...testStack, projectId: `demo-${randomUUID()}` }).db;
}

/** Gives a driver a profile, with no account to sign in to. */
export async function addProfile(
  db: Firestore,
  userId: string,
  fields: Partial<Profile> = {},
): Promise<void> {
  await profileRef(db, userId).set({
    ...newProfile(0),
    displayName: userId,
    ...fields,
  });
}

/** Files a submission, reviews it as the trigger would, and gives the verdict. */
export async function submitForReview(
  { db, publishers }: { db: Firestore; publishers: Publishers },
  userId: string,
  submission: Submission,
  now: number,
) {
  const key = { userId, submissionId: randomUUID() };
  await submissionRef(db, key).set({ ...submission, status: 'pending' });
  await reviewSubmission(db, publishers, key, now);
  return submissionRecordSchema.parse(
    (await submissionRef(db, key).get()).data(),
  );
}

/** The code in the newest mail to the address. */
export async function mailedCode(email: string): Promise<string> {
  const { data: subject } = await axios.get<string>(
    `${addressOf(testStack, 'inbox')}/${encodeURIComponent(email)}`,
  );
  return subject.replace(/\D/g, '');
}

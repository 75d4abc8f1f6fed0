import type { UserRecord } from 'firebase-admin/auth';
import { newProfile } from '@kervan/domain/accounts/profile';
import { Refused } from '@kervan/domain/refusal';
import { profileFrom, profileRef, type Project } from './profiles';

/**
 * Firebase lets anyone put any address on an account. Unless a code has proved
 * it there before, the account loses the address, and the answer is false.
 */
async function keepsAddress(
  { db, auth }: Project,
  { uid, emailVerified }: UserRecord,
): Promise<boolean> {
  const profile = await profileRef(db, uid).get();
  if (!profile.exists) {
    // It owns nothing, so it goes, with its password and tokens.
    await auth.deleteUser(uid);
    return false;
  }
  if (!emailVerified) {
    await auth.updateUser(uid, { email: `${uid}@unproved.invalid` });
    return false;
  }
  if (profileFrom(profile).deletionRequestedAt !== null) {
    throw new Refused('deleting');
  }
  return true;
}

/** The id of the account for an address that was just proved, made if need be. */
export async function openAccount(
  project: Project,
  email: string,
  now: number,
): Promise<string> {
  const [existing] = (await project.auth.getUsers([{ email }])).users;
  if (existing && (await keepsAddress(project, existing))) {
    return existing.uid;
  }
  const { uid } = await project.auth.createUser({ email, emailVerified: true });
  await profileRef(project.db, uid).create(newProfile(now));
  return uid;
}

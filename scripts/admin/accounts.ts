import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { Profile } from '@kervan/domain/accounts/profile';
import { emailSchema } from '@kervan/domain/accounts/signIn';
import { profileRef } from '../../backend/accounts/profiles';

export interface Project {
  auth: Auth;
  db: Firestore;
}

async function accountOf({ auth, db }: Project, typed: string) {
  const { data: email } = emailSchema.safeParse(typed);
  if (!email) {
    throw new Error(`"${typed}" is not an e-mail address.`);
  }
  const [account] = (await auth.getUsers([{ email }])).users;
  // Anyone can register an address, but only its owner gets a profile.
  if (!account || !(await profileRef(db, account.uid).get()).exists) {
    throw new Error(`Nobody has signed in to Kervan as ${email}.`);
  }
  return account;
}

async function changeProfile(
  project: Project,
  email: string,
  changes: Partial<Profile>,
) {
  const account = await accountOf(project, email);
  await profileRef(project.db, account.uid).update(changes);
  return account;
}

/** The profile changes first, because that is what ends a moderator's access. */
export async function setModerator(
  project: Project,
  email: string,
  moderator: boolean,
): Promise<void> {
  const { uid, customClaims } = await changeProfile(project, email, {
    role: moderator ? 'moderator' : 'driver',
  });
  await project.auth.setCustomUserClaims(uid, { ...customClaims, moderator });
}

export async function setPremium(
  project: Project,
  email: string,
  premium: boolean,
): Promise<void> {
  await changeProfile(project, email, { premium });
}

export async function liftBan(project: Project, email: string): Promise<void> {
  await changeProfile(project, email, { bannedUntil: null });
}

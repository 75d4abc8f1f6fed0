import { newProfile, type Profile } from '@kervan/domain/accounts/profile';
import { profileRef } from '../../backend/accounts/profiles';
import type { Admin } from '../stack/admin';

export const TEST_PASSWORD = 'kervan-test';

export const TEST_LOGINS: Record<string, Partial<Profile>> = {
  'driver@kervan.example': { displayName: 'Test driver' },
  'premium@kervan.example': { displayName: 'Test premium', premium: true },
  'moderator@kervan.example': {
    displayName: 'Test moderator',
    role: 'moderator',
  },
};

export interface Login {
  id: string;
  email: string;
}

/** A verified account with a profile, which signs in with the test password. */
export async function addLogin(
  { auth, db }: Admin,
  email: string,
  fields: Partial<Profile>,
): Promise<Login> {
  const { uid } = await auth.createUser({
    email,
    password: TEST_PASSWORD,
    emailVerified: true,
  });
  await auth.setCustomUserClaims(uid, {
    moderator: fields.role === 'moderator',
  });
  await profileRef(db, uid).set({ ...newProfile(Date.now()), ...fields });
  return { id: uid, email };
}

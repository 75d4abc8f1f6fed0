import { newProfile } from '@kervan/domain/accounts/profile';
import { Refused } from '@kervan/domain/refusal';
import { profileFrom, profileRef, type Project } from './profiles';

/** The id of the account for an address that was just proved, made if need be. */
export async function openAccount(
  { db, auth }: Project,
  email: string,
  now: number,
): Promise<string> {
  const [existing] = (await auth.getUsers([{ email }])).users;
  if (existing) {
    const profile = await profileRef(db, existing.uid).get();
    if (profile.exists) {
      if (profileFrom(profile).deletionRequestedAt !== null) {
        throw new Refused('deleting');
      }
      return existing.uid;
    }
    // Firebase lets anyone register a password for any address. Such an account
    // has no profile and owns nothing, so it goes, with its password and tokens.
    await auth.deleteUser(existing.uid);
  }
  const { uid } = await auth.createUser({ email, emailVerified: true });
  await profileRef(db, uid).create(newProfile(now));
  return uid;
}

import { eraseDriverCommunity } from '../community/erase';
import { SUBSCRIPTIONS } from '../premium/subscriptions';
import { eraseDriverWaits } from '../waits/withdrawal';
import { profileRef, readProfile, type Project } from './profiles';

/** From here on the account can neither write nor sign in. */
export async function requestDeletion(
  { db, auth }: Project,
  userId: string,
  now: number,
): Promise<void> {
  const { deletionRequestedAt } = await readProfile(db, userId);
  await profileRef(db, userId).update({
    deletionRequestedAt: deletionRequestedAt ?? now,
  });
  await auth.updateUser(userId, { disabled: true });
  await auth.revokeRefreshTokens(userId);
}

/** Each step is safe to repeat, and the profile goes last, so an interrupted run is found again. */
async function eraseAccount(
  { db, auth }: Project,
  userId: string,
  now: number,
): Promise<void> {
  const profile = profileRef(db, userId);
  await eraseDriverCommunity(db, userId);
  await eraseDriverWaits(db, userId, now);
  const subscriptions = await db
    .collection(SUBSCRIPTIONS)
    .where('userId', '==', userId)
    .get();
  await Promise.all(subscriptions.docs.map(({ ref }) => ref.delete()));
  for (const collection of await profile.listCollections()) {
    await db.recursiveDelete(collection);
  }
  // Unlike deleteUser, this accepts an account that is already gone.
  const [failure] = (await auth.deleteUsers([userId])).errors;
  if (failure) {
    throw failure.error;
  }
  await profile.delete();
}

/** One account that fails does not hold up the others. */
export async function eraseRequestedAccounts(
  project: Project,
  now: number,
): Promise<void> {
  const requested = await project.db
    .collection('users')
    .where('deletionRequestedAt', '<=', now)
    .get();
  const failures: unknown[] = [];
  for (const { id } of requested.docs) {
    await eraseAccount(project, id, now).catch(error => failures.push(error));
  }
  if (failures.length > 0) {
    throw new AggregateError(
      failures,
      'Some accounts were not erased. The next run tries again.',
    );
  }
}

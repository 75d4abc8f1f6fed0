// The emulated project that the flows run on. Each test starts with the
// catalogue loaded, and nothing else.
import { randomUUID } from 'node:crypto';
import type { Profile } from '@kervan/domain/accounts/profile';
import { addCatalogue } from '../../dev/samples/addSamples';
import { addLogin, type Login } from '../../dev/samples/logins';
import { adminOf, wipe } from '../../dev/stack/admin';
import { testStack } from '../../dev/stack/stacks';

export const admin = adminOf(testStack);
export const { db } = admin;

export function addDriver(fields: Partial<Profile> = {}): Promise<Login> {
  return addLogin(admin, `${randomUUID()}@kervan.example`, {
    displayName: 'Test driver',
    ...fields,
  });
}

/** What the server holds in a collection. */
export async function stored(path: string) {
  return (await db.collection(path).get()).docs.map(document =>
    document.data(),
  );
}

beforeEach(async () => {
  await wipe(testStack);
  await addCatalogue(db, testStack);
});

afterAll(() => db.terminate());

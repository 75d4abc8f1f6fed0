// The people whom the rules must tell apart, each as a Firestore client.
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import {
  assertFails,
  initializeTestEnvironment,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel, type Firestore } from 'firebase/firestore';
import { newProfile, type Profile } from '@kervan/domain/accounts/profile';
import { DAY } from '@kervan/domain/time/units';
import { LOOPBACK, testStack } from '../../dev/stack/stacks';

const profiles = {
  owner: {},
  other: {},
  premium: { premium: true },
  banned: { bannedUntil: Date.now() + DAY },
  formerlyBanned: { bannedUntil: 1 },
  leaving: { deletionRequestedAt: 1 },
  moderator: { role: 'moderator' },
  /** Their token still has the claim. */
  removedModerator: {},
  unverified: {},
} satisfies Record<string, Partial<Profile>>;

/** Each name is also that person's user id. The newcomer has no profile yet. */
export type Person = keyof typeof profiles | 'guest' | 'newcomer';

// prettier-ignore
export const EVERYONE: Person[] = ['guest', 'owner', 'other', 'banned', 'moderator', 'removedModerator'];
export const MODERATOR: Person[] = ['moderator'];
export const OWNER: Person[] = ['owner'];
export const NOBODY: Person[] = [];

let environment: RulesTestEnvironment;
const clients = new Map<Person, Firestore>();

/** A new client, as on another phone. */
export function connect(person: Person): Firestore {
  const context =
    person === 'guest'
      ? environment.unauthenticatedContext()
      : environment.authenticatedContext(person, {
          email_verified: person !== 'unverified',
          moderator: person === 'moderator' || person === 'removedModerator',
        });
  return context.firestore() as unknown as Firestore;
}

export function as(person: Person): Firestore {
  const client = clients.get(person) ?? connect(person);
  clients.set(person, client);
  return client;
}

/** Those whom the rules let do it. */
export async function whoMay(act: (db: Firestore) => Promise<unknown>) {
  const allowed = await Promise.all(
    EVERYONE.map(person => {
      const attempt = act(as(person));
      return attempt.then(
        () => [person],
        () => assertFails(attempt).then(() => []),
      );
    }),
  );
  return allowed.flat();
}

/** Writes documents by path, as the server would. */
export function seed(documents: Record<string, object>): Promise<void> {
  return environment.withSecurityRulesDisabled(async context => {
    const db = context.firestore() as unknown as Firestore;
    await Promise.all(
      Object.entries(documents).map(([path, data]) =>
        setDoc(doc(db, path), data),
      ),
    );
  });
}

beforeAll(async () => {
  // The SDK would log every denial that these tests ask for.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: `demo-${randomUUID()}`,
    firestore: {
      host: LOOPBACK,
      port: testStack.ports.firestore,
      rules: readFileSync('firestore.rules', 'utf8'),
    },
  });
});

beforeEach(async () => {
  await environment.clearFirestore();
  await seed(
    Object.fromEntries(
      Object.entries(profiles).map(([id, fields]) => [
        `users/${id}`,
        { ...newProfile(0), displayName: id, ...fields },
      ]),
    ),
  );
});

afterAll(() => environment.cleanup());

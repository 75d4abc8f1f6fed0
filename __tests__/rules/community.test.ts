import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  where,
  type Firestore,
} from 'firebase/firestore';
import { as, seed, type Person } from './people';

// prettier-ignore
const EVERYONE: Person[] = ['guest', 'owner', 'other', 'banned', 'moderator', 'removedModerator'];
const MODERATOR: Person[] = ['moderator'];
const OWNER: Person[] = ['owner'];
const NOBODY: Person[] = [];

const flag = {
  targetType: 'message',
  targetId: 'shown',
  reason: 'spam',
  counted: false,
  createdAt: 1,
};
const vote = { counted: false };
const block = { blockedId: 'troll', name: 'Troll' };

/** Those whom the rules let do it. */
async function whoMay(
  act: (db: Firestore, person: Person) => Promise<unknown>,
) {
  const allowed: Person[] = [];
  for (const person of EVERYONE) {
    const attempt = act(as(person), person);
    await attempt.then(
      () => allowed.push(person),
      () => assertFails(attempt),
    );
  }
  return allowed;
}

const ownerWrites = (path: string, data: object) =>
  setDoc(doc(as('owner'), `users/owner/${path}`), data);

beforeEach(() =>
  seed({
    'messages/shown': { userId: 'owner', status: 'visible' },
    'messages/flagged': { userId: 'owner', status: 'flagged' },
    'messages/hidden': { userId: 'owner', status: 'hidden' },
    'images/shown': { userId: 'owner' },
    'images/flagged': { userId: 'owner' },
    'tips/shown': { userId: 'owner', status: 'visible' },
    'tips/hidden': { userId: 'owner', status: 'hidden' },
    'tipAuthors/shown': { userId: 'owner' },
    'moderationQueue/message_flagged': { waiting: true },
    'decisions/one': { userId: 'owner' },
    'users/owner/postTimes/message': { times: [1] },
  }),
);

describe.each([
  ['messages/shown', EVERYONE],
  ['messages/flagged', MODERATOR],
  ['messages/hidden', MODERATOR],
  ['images/shown', EVERYONE],
  ['images/flagged', MODERATOR],
  ['tips/shown', EVERYONE],
  ['tips/hidden', MODERATOR],
  ['moderationQueue/message_flagged', MODERATOR],
  ['tipAuthors/shown', NOBODY],
  ['decisions/one', NOBODY],
  ['users/owner/postTimes/message', NOBODY],
])("the server's %s", (path, readers) => {
  test('has only its readers', async () => {
    expect(await whoMay(db => getDoc(doc(db, path)))).toEqual(readers);
  });

  test('is changed by no client', async () => {
    expect(
      await whoMay(db => setDoc(doc(db, path), { status: 'visible' })),
    ).toEqual(NOBODY);
    expect(await whoMay(db => deleteDoc(doc(db, path)))).toEqual(NOBODY);
  });
});

test.each(['messages', 'tips'])(
  'only a moderator lists %s that are not visible',
  async name => {
    const visible = where('status', '==', 'visible');

    expect(
      await whoMay(db => getDocs(query(collection(db, name), visible))),
    ).toEqual(EVERYONE);
    expect(await whoMay(db => getDocs(collection(db, name)))).toEqual(
      MODERATOR,
    );
  },
);

test.each(['messages', 'tips', 'reports'])(
  'a moderator can tell that one of the %s is gone',
  name => assertSucceeds(getDoc(doc(as('moderator'), name, 'gone'))),
);

test('nobody lists the images', async () => {
  expect(await whoMay(db => getDocs(collection(db, 'images')))).toEqual(NOBODY);
});

describe.each([
  {
    path: 'flags/message_shown',
    data: flag,
    readers: [...OWNER, ...MODERATOR],
  },
  { path: 'votes/shown', data: vote, readers: OWNER },
  { path: 'blocks/troll', data: block, readers: OWNER },
])("a driver's $path", ({ path, data, readers }) => {
  test('is written only by them', async () => {
    expect(
      await whoMay(db => setDoc(doc(db, `users/owner/${path}`), data)),
    ).toEqual(OWNER);
  });

  test.each<Person>(['other', 'moderator'])(
    'cannot be made for them by the %s driver',
    person => assertFails(setDoc(doc(as(person), `users/owner/${path}`), data)),
  );

  test('has only its readers', async () => {
    await ownerWrites(path, data);

    expect(await whoMay(db => getDoc(doc(db, `users/owner/${path}`)))).toEqual(
      readers,
    );
  });

  test('is refused once they have asked for deletion', () =>
    assertFails(setDoc(doc(as('leaving'), `users/leaving/${path}`), data)));
});

describe.each([
  ['flag', 'flags/message_shown', flag],
  ['vote', 'votes/shown', vote],
])('a %s', (_kind, path, data) => {
  test('can be neither repeated nor taken back', async () => {
    await ownerWrites(path, data);

    await assertFails(ownerWrites(path, data));
    await assertFails(deleteDoc(doc(as('owner'), `users/owner/${path}`)));
  });

  test('is refused during a ban', () =>
    assertFails(setDoc(doc(as('banned'), `users/banned/${path}`), data)));

  test('cannot arrive already counted', () =>
    assertFails(ownerWrites(path, { ...data, counted: true })));
});

test.each([
  ['a second flag under another id', 'flags/again', flag],
  [
    'a flag with an unknown reason',
    'flags/message_shown',
    { ...flag, reason: 'dull' },
  ],
  ['a vote for a hidden tip', 'votes/hidden', vote],
  ['a block of oneself', 'blocks/owner', { ...block, blockedId: 'owner' }],
  ['a block under another id', 'blocks/other', block],
])('%s is refused', (_fault, path, data) =>
  assertFails(ownerWrites(path, data)),
);

test('a banned driver can still block and unblock', async () => {
  const ref = doc(as('banned'), 'users/banned/blocks/troll');

  await assertSucceeds(setDoc(ref, block));
  await assertSucceeds(deleteDoc(ref));
});

describe('a submission', () => {
  const payloads = {
    message: { channelId: 'BG-TR', text: 'Hello', image: null },
    tip: { country: 'RS', category: 'rule', text: 'Lights on' },
  };
  const submit = (kind: keyof typeof payloads, changes: object) =>
    ownerWrites('submissions/one', {
      kind,
      payload: { ...payloads[kind], ...changes },
      madeAt: 1,
      status: 'pending',
    });

  describe.each(['message', 'tip'] as const)('of a %s', kind => {
    test('holds 1,000 Turkish letters', () =>
      assertSucceeds(submit(kind, { text: 'ş'.repeat(1000) })));

    test('holds 500 emoji', () =>
      assertSucceeds(submit(kind, { text: '🚗'.repeat(500) })));

    test('cannot hold 1,001 characters', () =>
      assertFails(submit(kind, { text: 'x'.repeat(1001) })));

    test('cannot name an author', () =>
      assertFails(submit(kind, { authorName: 'other' })));
  });

  test('holds an image of 300 KB', () =>
    assertSucceeds(submit('message', { image: 'AAAA'.repeat(100_000) })));

  test('cannot hold a larger one', () =>
    assertFails(submit('message', { image: 'AAAA'.repeat(100_001) })));
});

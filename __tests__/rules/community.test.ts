import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, setDoc } from 'firebase/firestore';
import { as, seed, type Person } from './people';

const flag = {
  targetType: 'message',
  targetId: 'shown',
  reason: 'spam',
  counted: false,
  createdAt: 1,
};
const vote = { counted: false };
const block = { blockedId: 'troll', name: 'Troll' };

const ownerWrites = (path: string, data: object) =>
  setDoc(doc(as('owner'), `users/owner/${path}`), data);

beforeEach(() =>
  seed({
    'tips/shown': { status: 'visible' },
    'tips/hidden': { status: 'hidden' },
  }),
);

describe.each([
  ['flag', 'flags/message_shown', flag],
  ['vote', 'votes/shown', vote],
  ['block', 'blocks/troll', block],
])("a driver's %s", (_kind, path, data) => {
  test('is made by them', () => assertSucceeds(ownerWrites(path, data)));

  test.each<Person>([
    'guest',
    'other',
    'banned',
    'moderator',
    'removedModerator',
  ])('cannot be made for them by %s', person =>
    assertFails(setDoc(doc(as(person), `users/owner/${path}`), data)),
  );

  test('is refused until their address is verified', () =>
    assertFails(
      setDoc(doc(as('unverified'), `users/unverified/${path}`), data),
    ));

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

  test('is accepted once a ban has ended', () =>
    assertSucceeds(
      setDoc(doc(as('formerlyBanned'), `users/formerlyBanned/${path}`), data),
    ));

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

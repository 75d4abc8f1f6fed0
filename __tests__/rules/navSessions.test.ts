import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, getDoc, setDoc } from 'firebase/firestore';
import { newSession, recordOf } from '@kervan/domain/navigation/session';
import { as, seed, type Person } from './people';

const PATH = 'users/owner/navSessions/current';
const record = recordOf(newSession('route', Date.now()));

const save = (person: Person, changes: object = {}, id = 'current') =>
  setDoc(doc(as(person), `users/${person}/navSessions/${id}`), {
    ...record,
    ...changes,
  });

test('the owner starts, moves and reads their session', async () => {
  await assertSucceeds(save('owner'));
  await assertSucceeds(
    save('owner', { stepIndex: 3, lastLat: 42.1, lastLng: 24.7 }),
  );
  await assertSucceeds(getDoc(doc(as('owner'), PATH)));
});

test.each<Person>(['guest', 'other', 'moderator'])(
  "%s can neither read nor write the owner's session",
  async person => {
    await assertFails(setDoc(doc(as(person), PATH), record));
    await seed({ [PATH]: record });

    await assertFails(getDoc(doc(as(person), PATH)));
    await assertFails(setDoc(doc(as(person), PATH), record));
  },
);

test.each<Person>(['unverified', 'leaving'])(
  'a driver who is %s saves no session',
  person => assertFails(save(person)),
);

test('a driver has only one session', () =>
  assertFails(save('owner', {}, 'second')));

test.each([
  ['an unknown state', { state: 'flying' }],
  ['a position off the globe', { lastLat: 91, lastLng: 0 }],
  ['a step that is no number', { stepIndex: '3' }],
  ['no expiry', { expiresAt: null }],
  ['an unknown field', { track: [] }],
])('a session with %s is refused', (_fault, changes) =>
  assertFails(save('owner', changes)),
);

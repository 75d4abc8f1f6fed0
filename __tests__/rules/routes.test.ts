import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDocs,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { as, seed, type Person } from './people';

const PATH = 'users/owner/routes/home';
const saved = {
  name: 'Köln – Kayseri',
  gateId: null,
  route: { polyline: '_p~iF~ps|U', distanceKm: 3140, durationMin: 1760 },
  createdAt: 1,
};

const save = (person: Person, changes: object = {}) =>
  setDoc(doc(as(person), `users/${person}/routes/home`), {
    ...saved,
    ...changes,
  });

test('the owner saves, lists, renames and deletes a route', async () => {
  await assertSucceeds(save('owner'));
  await assertSucceeds(getDocs(collection(as('owner'), 'users/owner/routes')));
  await assertSucceeds(updateDoc(doc(as('owner'), PATH), { name: 'Memleket' }));
  await assertSucceeds(deleteDoc(doc(as('owner'), PATH)));
});

test.each<Person>(['guest', 'other', 'moderator'])(
  "%s can neither read nor write the owner's routes",
  async person => {
    await seed({ [PATH]: saved });

    await assertFails(getDocs(collection(as(person), 'users/owner/routes')));
    await assertFails(setDoc(doc(as(person), 'users/owner/routes/new'), saved));
    await assertFails(updateDoc(doc(as(person), PATH), { name: 'Mine' }));
    await assertFails(deleteDoc(doc(as(person), PATH)));
  },
);

test.each<Person>(['unverified', 'leaving'])(
  'a driver who is %s saves no route',
  person => assertFails(save(person)),
);

test.each([
  ['a blank name', { name: ' ' }],
  ['a name of 81 characters', { name: 'x'.repeat(81) }],
  ['no line', { route: {} }],
  ['an unknown field', { shared: true }],
])('a route with %s is refused', (_fault, changes) =>
  assertFails(save('owner', changes)),
);

test('a route with an oversized line is refused', () =>
  assertFails(
    save('owner', { route: { ...saved.route, polyline: 'x'.repeat(600_001) } }),
  ));

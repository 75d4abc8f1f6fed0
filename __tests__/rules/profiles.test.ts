import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { newProfile } from '@kervan/domain/accounts/profile';
import { DEFAULT_VEHICLE } from '@kervan/domain/vehicle';
import { as, seed, type Person } from './people';

const strangers: Person[] = ['guest', 'other', 'moderator'];
const ownProfile = (person: Person) => doc(as(person), 'users', person);

test('the owner reads their profile', () =>
  assertSucceeds(getDoc(ownProfile('owner'))));

test.each(strangers)("%s cannot read another's profile", person =>
  assertFails(getDoc(doc(as(person), 'users/owner'))),
);

test.each(strangers)('%s cannot list profiles', person =>
  assertFails(getDocs(collection(as(person), 'users'))),
);

test('the owner changes their name and preferences', () =>
  assertSucceeds(
    updateDoc(ownProfile('owner'), {
      displayName: 'Yolcu 38',
      language: 'tr',
      vehicle: { vehicleClass: 'camper', fuelType: 'lpg', consumption: 11.5 },
      mutedAlerts: ['betterGate'],
      timeCrossings: true,
    }),
  ));

test.each(strangers)("%s cannot change another's profile", person =>
  assertFails(
    updateDoc(doc(as(person), 'users/owner'), { displayName: 'Taken' }),
  ),
);

test.each([
  { premium: true },
  { role: 'moderator' },
  { deletionRequestedAt: 1 },
  { createdAt: 1 },
  { extra: 1 },
])('the owner cannot write %j', fields =>
  assertFails(updateDoc(ownProfile('owner'), fields)),
);

test.each([
  { displayName: 'x'.repeat(31) },
  { displayName: '   ' },
  { language: 'fr' },
  { vehicle: { ...DEFAULT_VEHICLE, consumption: 0 } },
  { mutedAlerts: ['everything'] },
])('the malformed %j is refused', fields =>
  assertFails(updateDoc(ownProfile('owner'), fields)),
);

test('a banned driver cannot lift their ban', () =>
  assertFails(updateDoc(ownProfile('banned'), { bannedUntil: null })));

test.each<Person>(['unverified', 'leaving'])(
  'the %s driver cannot change their profile',
  person => assertFails(updateDoc(ownProfile(person), { language: 'de' })),
);

test.each<Person>(['newcomer', 'owner'])(
  "%s cannot create the newcomer's profile",
  person =>
    assertFails(setDoc(doc(as(person), 'users/newcomer'), newProfile(0))),
);

test('the owner cannot delete their profile', () =>
  assertFails(deleteDoc(ownProfile('owner'))));

test('a banned moderator loses the queue', async () => {
  await seed({
    'users/moderator': {
      ...newProfile(0),
      role: 'moderator',
      bannedUntil: 2 * Date.now(),
    },
  });

  await assertFails(getDocs(collection(as('moderator'), 'moderationQueue')));
});

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { range } from 'd3-array';
import {
  arrayRemove,
  arrayUnion,
  collection,
  deleteDoc,
  doc,
  getDocs,
  setDoc,
  writeBatch,
  type Firestore,
} from 'firebase/firestore';
import { newProfile } from '@kervan/domain/accounts/profile';
import { newStop } from '@kervan/domain/trips/plan';
import { toSavedPlan } from '@kervan/domain/trips/savedPlan';
import { NIS, planLeaving } from '../../dev/testing/trips';
import { as, connect, seed, type Person } from './people';

const plan = toSavedPlan(planLeaving('2027-07-17T04:00+02:00'), null, 1);
const wayWithStops = (count: number) => ({
  ...plan.out,
  stops: range(count).map(() => newStop(NIS)),
});

/** A plan and its entry in the list, as the app writes them. Null deletes. */
function write(
  db: Firestore,
  owner: Person,
  id: string,
  fields: object | null,
) {
  const ref = doc(db, `users/${owner}/plans/${id}`);
  const batch = fields
    ? writeBatch(db).set(ref, fields)
    : writeBatch(db).delete(ref);
  return batch
    .set(
      doc(db, `users/${owner}/lists/plans`),
      { ids: fields ? arrayUnion(id) : arrayRemove(id) },
      { merge: true },
    )
    .commit();
}

const save = (person: Person, id: string, changes: object = {}) =>
  write(as(person), person, id, { ...plan, ...changes });
const remove = (person: Person, id: string) =>
  write(as(person), person, id, null);
const listAs = (person: Person) =>
  getDocs(collection(as(person), 'users/owner/plans'));

test('of 50 plans created at once from 50 phones, one is kept', async () => {
  await Promise.allSettled(
    range(50).map(index =>
      write(connect('owner'), 'owner', `plan-${index}`, plan),
    ),
  );

  expect((await listAs('owner')).size).toBe(1);
});

describe('a driver with their one free plan', () => {
  beforeEach(() => save('owner', 'summer'));

  test('can edit it', () =>
    assertSucceeds(save('owner', 'summer', { costTotalEur: 980 })));

  test('cannot add a second', () => assertFails(save('owner', 'winter')));

  test('can add another after deleting it', async () => {
    await remove('owner', 'summer');

    await assertSucceeds(save('owner', 'winter'));
  });

  test('can repeat a deletion whose reply was lost', async () => {
    await remove('owner', 'summer');

    await assertSucceeds(remove('owner', 'summer'));
  });

  test('cannot add one that is not in the list', () =>
    assertFails(setDoc(doc(as('owner'), 'users/owner/plans/winter'), plan)));

  test('can neither empty nor delete the list', async () => {
    const list = doc(as('owner'), 'users/owner/lists/plans');

    await assertFails(setDoc(list, { ids: [] }));
    await assertFails(deleteDoc(list));
  });

  test.each<Person>(['guest', 'other', 'premium', 'moderator'])(
    'keeps it from %s',
    async person => {
      await assertFails(listAs(person));
      await assertFails(write(as(person), 'owner', 'summer', plan));
      await assertFails(write(as(person), 'owner', 'summer', null));
    },
  );
});

describe('a driver who made three plans before their premium ended', () => {
  beforeEach(async () => {
    for (const id of ['spring', 'summer', 'winter']) {
      await save('premium', id);
    }
    await seed({ 'users/premium': newProfile(0) });
  });

  test('can still edit them', () =>
    assertSucceeds(save('premium', 'winter', { costTotalEur: 980 })));

  test('gains no new one, even after deleting one', async () => {
    await remove('premium', 'spring');

    await assertFails(save('premium', 'autumn'));
  });
});

test.each<Person>(['unverified', 'leaving'])(
  'a driver who is %s saves no plan',
  person => assertFails(save(person, 'summer')),
);

test.each([
  ['21 stops', { out: wayWithStops(10), back: wayWithStops(11) }],
  ['no consumption', { vehicle: { ...plan.vehicle, consumption: 0 } }],
  ['no origin', { origin: null }],
  ['an unknown field', { premium: true }],
])('a plan with %s is refused', (_fault, changes) =>
  assertFails(save('owner', 'summer', changes)),
);

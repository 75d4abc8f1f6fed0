import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, getDoc, setDoc, updateDoc } from 'firebase/firestore';
import { as, seed, type Person } from './people';

const queue = { gateId: 'kapikule', direction: 'toTR', lane: 'car' };
const point = { lat: 41.7, lng: 26.3 };

function report(changes: object = {}) {
  const payload = {
    ...queue,
    minutes: 45,
    stillWaiting: false,
    lanesOpen: null,
    note: '',
    position: point,
    ...changes,
  };
  return { kind: 'report', payload, madeAt: 1, status: 'pending' };
}

const PATH = 'users/owner/submissions/one';
const submit = (submission: object) =>
  setDoc(doc(as('owner'), PATH), submission);

test('the owner submits a report', () => assertSucceeds(submit(report())));

test('the owner submits a timed crossing', () => {
  const payload = {
    ...queue,
    startedAt: 1,
    endedAt: 2,
    start: point,
    end: point,
  };

  return assertSucceeds(submit({ ...report(), kind: 'crossing', payload }));
});

test('a note of 280 Turkish letters fits', () =>
  assertSucceeds(submit(report({ note: 'ş'.repeat(280) }))));

test.each([
  ['-1 minutes', { minutes: -1 }],
  ['721 minutes', { minutes: 721 }],
  ['"abc" minutes', { minutes: 'abc' }],
  ['no minutes', { minutes: null }],
  ['a note of 281 characters', { note: 'x'.repeat(281) }],
  ['an unknown field', { remote: false }],
])('a report with %s is refused', (_fault, changes) =>
  assertFails(submit(report(changes))),
);

test('a submission cannot arrive already accepted', () =>
  assertFails(submit({ ...report(), status: 'accepted' })));

test.each<Person>(['guest', 'other', 'moderator'])(
  '%s cannot submit as the owner',
  person => assertFails(setDoc(doc(as(person), PATH), report())),
);

test.each<Person>(['unverified', 'leaving'])(
  'the %s driver cannot submit',
  person =>
    assertFails(
      setDoc(doc(as(person), `users/${person}/submissions/one`), report()),
    ),
);

test('a banned driver submits, so that the verdict can say until when', () =>
  assertSucceeds(
    setDoc(doc(as('banned'), 'users/banned/submissions/one'), report()),
  ));

describe('a filed submission', () => {
  beforeEach(() => seed({ [PATH]: report() }));

  test('is read by its owner', () =>
    assertSucceeds(getDoc(doc(as('owner'), PATH))));

  test.each<Person>(['guest', 'other', 'moderator'])(
    'is hidden from %s',
    person => assertFails(getDoc(doc(as(person), PATH))),
  );

  test('cannot be given a verdict by its owner', () =>
    assertFails(updateDoc(doc(as('owner'), PATH), { status: 'accepted' })));

  test('cannot be deleted by its owner', () =>
    assertFails(deleteDoc(doc(as('owner'), PATH))));
});

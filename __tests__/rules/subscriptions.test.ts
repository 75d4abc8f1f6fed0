import { assertFails } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, getDoc, setDoc } from 'firebase/firestore';
import { as, seed, type Person } from './people';

const clients: Person[] = ['guest', 'owner', 'moderator'];
const record = { userId: 'owner', receipt: 'paid', paidUntil: 1 };

beforeEach(() => seed({ 'subscriptions/stored': record }));

test.each(clients)('%s cannot read a subscription', person =>
  assertFails(getDoc(doc(as(person), 'subscriptions/stored'))),
);

test.each(clients)('%s cannot create a subscription', person =>
  assertFails(setDoc(doc(as(person), 'subscriptions/new'), record)),
);

test.each(clients)('%s cannot delete a subscription', person =>
  assertFails(deleteDoc(doc(as(person), 'subscriptions/stored'))),
);

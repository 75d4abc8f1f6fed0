import { assertFails } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, getDoc, setDoc } from 'firebase/firestore';
import { as, seed, type Person } from './people';

const clients: Person[] = ['guest', 'owner', 'moderator'];
const record = { lat: 43.32, lng: 21.9, issuedAt: 1, steps: [] };

beforeEach(() => seed({ 'forecasts/stored': record }));

test.each(clients)('%s cannot read a stored forecast', person =>
  assertFails(getDoc(doc(as(person), 'forecasts/stored'))),
);

test.each(clients)('%s cannot create a stored forecast', person =>
  assertFails(setDoc(doc(as(person), 'forecasts/new'), record)),
);

test.each(clients)('%s cannot delete a stored forecast', person =>
  assertFails(deleteDoc(doc(as(person), 'forecasts/stored'))),
);

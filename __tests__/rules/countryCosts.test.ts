import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDocs,
  setDoc,
} from 'firebase/firestore';
import { COUNTRY_COSTS } from '@kervan/domain/costs/tariff';
import { as, type Person } from './people';

const clients: Person[] = ['guest', 'owner', 'moderator'];

test('a guest reads the tariffs', () =>
  assertSucceeds(getDocs(collection(as('guest'), COUNTRY_COSTS))));

test.each(clients)('%s cannot write a tariff', person =>
  assertFails(setDoc(doc(as(person), COUNTRY_COSTS, 'AT'), { vignettes: [] })),
);

test.each(clients)('%s cannot delete a tariff', person =>
  assertFails(deleteDoc(doc(as(person), COUNTRY_COSTS, 'AT'))),
);

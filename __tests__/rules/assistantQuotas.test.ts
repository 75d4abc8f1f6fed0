import { assertFails } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, getDoc, setDoc } from 'firebase/firestore';
import { as, seed, type Person } from './people';

const clients: Person[] = ['guest', 'owner', 'other', 'moderator'];

describe.each(['assistantQuotas/hash', 'users/owner/assistantQuotas/today'])(
  '%s',
  path => {
    beforeEach(() => seed({ [path]: { used: 10 } }));

    test.each(clients)('%s cannot read it', person =>
      assertFails(getDoc(doc(as(person), path))),
    );

    test.each(clients)(
      '%s cannot reset, delete or forestall it',
      async person => {
        await assertFails(setDoc(doc(as(person), path), { used: 0 }));
        await assertFails(deleteDoc(doc(as(person), path)));
        await assertFails(
          setDoc(doc(as(person), `${path}-next`), { used: -100 }),
        );
      },
    );
  },
);

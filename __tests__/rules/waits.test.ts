import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  where,
} from 'firebase/firestore';
import { as, seed } from './people';

const PUBLIC = {
  'cameras/one': { status: 'live' },
  'estimates/kapikule': { gateId: 'kapikule' },
  'waitHistory/kapikule_2027-07-13': { gateId: 'kapikule' },
  'waitPatterns/all': { json: '{}' },
  'reports/shown': { status: 'visible' },
};
const SERVERS_OWN = {
  'observations/shown': { userId: 'owner' },
  'waitCooldowns/owner_report_kapikule': { userId: 'owner' },
};
const ALL = {
  ...PUBLIC,
  ...SERVERS_OWN,
  'reports/hidden': { status: 'hidden' },
};

beforeEach(() => seed(ALL));

describe.each(['guest', 'owner', 'other', 'moderator'] as const)('%s', who => {
  test('reads what is public about waits', async () => {
    for (const path of Object.keys(PUBLIC)) {
      await assertSucceeds(getDoc(doc(as(who), path)));
    }
  });

  test('cannot see who reported', async () => {
    for (const path of Object.keys(SERVERS_OWN)) {
      await assertFails(getDoc(doc(as(who), path)));
    }
  });

  test('cannot create, change or delete any of it', async () => {
    for (const [path, data] of Object.entries(ALL)) {
      await assertFails(setDoc(doc(as(who), `${path}-new`), data));
      await assertFails(setDoc(doc(as(who), path), data));
      await assertFails(deleteDoc(doc(as(who), path)));
    }
  });
});

test('a guest lists reports only by asking for the visible ones', async () => {
  const reports = collection(as('guest'), 'reports');

  await assertSucceeds(
    getDocs(query(reports, where('status', '==', 'visible'))),
  );
  await assertFails(getDocs(reports));
});

test('only a current moderator reads a hidden report', async () => {
  await assertSucceeds(getDoc(doc(as('moderator'), 'reports/hidden')));
  for (const who of ['guest', 'owner', 'removedModerator'] as const) {
    await assertFails(getDoc(doc(as(who), 'reports/hidden')));
  }
});

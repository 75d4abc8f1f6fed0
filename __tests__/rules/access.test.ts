// Who reads, lists and changes each collection. What a driver may put into
// their own is tested in the files beside this one.
import { assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  where,
} from 'firebase/firestore';
import {
  as,
  EVERYONE,
  MODERATOR,
  NOBODY,
  OWNER,
  seed,
  whoMay,
  type Person,
} from './people';

type Access = [path: string, readers: Person[], listers: Person[]];

const WRITTEN_BY_THE_SERVER: Access[] = [
  ['crossings/one', EVERYONE, EVERYONE],
  ['cameras/one', EVERYONE, EVERYONE],
  ['estimates/one', EVERYONE, EVERYONE],
  ['waitHistory/one', EVERYONE, EVERYONE],
  ['countryCosts/one', EVERYONE, EVERYONE],
  ['waitPatterns/all', EVERYONE, NOBODY],
  ['reports/one', EVERYONE, MODERATOR],
  ['messages/one', EVERYONE, MODERATOR],
  ['tips/one', EVERYONE, MODERATOR],
  ['images/withImage', EVERYONE, NOBODY],
  ['moderationQueue/one', MODERATOR, MODERATOR],
  ['observations/one', NOBODY, NOBODY],
  ['waitCooldowns/one', NOBODY, NOBODY],
  ['tipAuthors/one', NOBODY, NOBODY],
  ['decisions/one', NOBODY, NOBODY],
  ['forecasts/one', NOBODY, NOBODY],
  ['signInCodes/one', NOBODY, NOBODY],
  ['subscriptions/one', NOBODY, NOBODY],
  ['assistantQuotas/one', NOBODY, NOBODY],
  ['users/owner/assistantQuotas/one', NOBODY, NOBODY],
  ['users/owner/postTimes/message', NOBODY, NOBODY],
  ['unforeseen/one', NOBODY, NOBODY],
  ['users/owner/unforeseen/one', NOBODY, NOBODY],
];

const OWNER_AND_MODERATOR = [...OWNER, ...MODERATOR];

const WRITTEN_BY_THE_OWNER: [...Access, deleters: Person[]][] = [
  ['users/owner', OWNER, NOBODY, NOBODY],
  ['users/owner/routes/one', OWNER, OWNER, OWNER],
  ['users/owner/plans/one', OWNER, OWNER, OWNER],
  ['users/owner/lists/plans', NOBODY, NOBODY, NOBODY],
  ['users/owner/navSessions/current', OWNER, NOBODY, NOBODY],
  ['users/owner/submissions/one', OWNER, NOBODY, NOBODY],
  ['users/owner/blocks/one', OWNER, OWNER, OWNER],
  ['users/owner/votes/one', OWNER, OWNER, NOBODY],
  ['users/owner/flags/one', OWNER_AND_MODERATOR, OWNER_AND_MODERATOR, NOBODY],
];

const visible = { userId: 'owner', status: 'visible' };

test.each(
  [...WRITTEN_BY_THE_SERVER, ...WRITTEN_BY_THE_OWNER].map(
    ([path, readers, listers]) => ({ path, readers, listers }),
  ),
)(
  '$path is read and listed only by those who may',
  async ({ path, readers, listers }) => {
    await seed({ [path]: visible, 'messages/withImage': visible });

    expect(await whoMay(db => getDoc(doc(db, path)))).toEqual(readers);
    expect(await whoMay(db => getDocs(doc(db, path).parent))).toEqual(listers);
  },
);

test.each(WRITTEN_BY_THE_SERVER.map(([path]) => path))(
  'no client creates, changes or deletes %s',
  async path => {
    expect(await whoMay(db => setDoc(doc(db, path), visible))).toEqual(NOBODY);
    await seed({ [path]: visible });

    expect(await whoMay(db => setDoc(doc(db, path), visible))).toEqual(NOBODY);
    expect(await whoMay(db => deleteDoc(doc(db, path)))).toEqual(NOBODY);
  },
);

describe.each(WRITTEN_BY_THE_OWNER)(
  '%s',
  (path, _readers, _listers, deleters) => {
    test('is deleted by no one but its owner', async () => {
      await seed({ [path]: visible, 'users/owner/lists/plans': { ids: [] } });

      expect(await whoMay(db => deleteDoc(doc(db, path)))).toEqual(deleters);
    });

    test('is not found by a query across all drivers', async () => {
      expect(
        await whoMay(db =>
          getDocs(collectionGroup(db, doc(db, path).parent.id)),
        ),
      ).toEqual(NOBODY);
    });
  },
);

test.each([
  ['messages', 'flagged'],
  ['messages', 'hidden'],
  ['images', 'flagged'],
  ['images', 'hidden'],
  ['tips', 'hidden'],
  ['reports', 'hidden'],
])('only a moderator reads %s that are %s', async (name, status) => {
  const post = { ...visible, status };
  await seed({ [`${name}/one`]: post, 'messages/one': post });

  expect(await whoMay(db => getDoc(doc(db, name, 'one')))).toEqual(MODERATOR);
});

describe.each(['messages', 'tips', 'reports'])('of the %s', name => {
  test('everyone lists the visible ones', async () => {
    const onlyVisible = where('status', '==', 'visible');

    expect(
      await whoMay(db => getDocs(query(collection(db, name), onlyVisible))),
    ).toEqual(EVERYONE);
  });

  test('a moderator can tell that one is gone', () =>
    assertSucceeds(getDoc(doc(as('moderator'), name, 'gone'))));
});

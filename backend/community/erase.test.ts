import { WriteBatch } from 'firebase-admin/firestore';
import { drawQueue } from '../../dev/cameras/drawQueue';
import {
  BORDER_TIP,
  scratchCommunity,
  type ScratchCommunity,
} from '../../dev/community/scratchCommunity';
import { addProfile } from '../../dev/testing/server';
import { blocksOf } from './collections';
import { eraseDriverCommunity } from './erase';

// prettier-ignore
const COLLECTIONS = [
  'messages', 'images', 'tips', 'tipAuthors', 'votes', 'blocks',
  'postTimes', 'flags', 'moderationQueue', 'decisions',
];
const image = drawQueue(1).toString('base64');

let community: ScratchCommunity;
const erase = () => eraseDriverCommunity(community.db, 'leaver');

const block = (userId: string, blockedId: string) =>
  blocksOf(community.db, userId)
    .doc(blockedId)
    .set({ blockedId, name: blockedId });

async function pathsNamingTheLeaver(): Promise<string[]> {
  const results = await Promise.all(
    COLLECTIONS.map(name => community.db.collectionGroup(name).get()),
  );
  return results
    .flatMap(({ docs }) => docs)
    .filter(doc =>
      JSON.stringify([doc.ref.path, doc.data()]).includes('leaver'),
    )
    .map(doc => doc.ref.path);
}

beforeEach(async () => {
  community = await scratchCommunity();
  const report = await community.report('leaver');
  await community.decide({ ...report, action: 'promote', tip: BORDER_TIP });
  await community.flag(['ali'], await community.message('leaver', { image }));
  await community.tip('leaver');

  const otherTip = await community.tip('author');
  await community.vote('leaver', otherTip);
  await community.vote('ali', otherTip);
  const otherMessage = await community.message('author', { image });
  await addProfile(community.db, 'leaver', { role: 'moderator' });
  await community.decide({ ...otherMessage, action: 'restore' }, 'leaver');
  await community.flag(['leaver', 'ali'], otherMessage);

  await block('leaver', 'ali');
  await block('ali', 'leaver');
  await block('ali', 'cem');
});

test('no document names an erased driver', async () => {
  await erase();

  expect(await pathsNamingTheLeaver()).toEqual([]);
});

test("other drivers' posts and blocks stay, and so does the record of decisions", async () => {
  await erase();

  for (const collection of ['messages', 'images', 'tips']) {
    expect(await community.stored(collection)).toMatchObject([
      { userId: 'author' },
    ]);
  }
  expect(await community.stored('blocks')).toMatchObject([
    { blockedId: 'cem' },
  ]);
  expect(await community.stored('decisions')).toHaveLength(2);
});

test('their vote and their flag are taken off once, however often it runs', async () => {
  await erase();
  await erase();

  expect(await community.stored('tips')).toMatchObject([{ upvotes: 1 }]);
  expect(await community.stored('moderationQueue')).toMatchObject([
    { flags: [{ userId: 'ali' }], waiting: true },
  ]);
});

test('an erasure that is cut off after every commit still gets there', async () => {
  const { commit } = WriteBatch.prototype;
  let finished = false;
  for (let run = 0; run < 20 && !finished; run++) {
    const failing = jest
      .spyOn(WriteBatch.prototype, 'commit')
      .mockImplementationOnce(commit)
      .mockRejectedValue(new Error('Cut off'));
    finished = await erase().then(
      () => true,
      () => false,
    );
    failing.mockRestore();
  }

  expect(await pathsNamingTheLeaver()).toEqual([]);
  expect(await community.stored('tips')).toMatchObject([{ upvotes: 1 }]);
});

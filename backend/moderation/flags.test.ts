import { targetKey, type Target } from '@kervan/domain/moderation/target';
import { writeFlag } from '../../dev/community/posts';
import {
  READERS,
  scratchCommunity,
  type ScratchCommunity,
} from '../../dev/community/scratchCommunity';
import { NOW } from '../../dev/waits/observations';
import { countFlag, eraseFlag } from './flags';

let community: ScratchCommunity;
let message: Target;

const flagBy = (userId: string) => ({ userId, flagId: targetKey(message) });
const fireTrigger = (userId: string) =>
  countFlag(community.db, flagBy(userId), NOW);
const status = async () => (await community.stored('messages'))[0]?.status;
const queue = () => community.stored('moderationQueue');

beforeEach(async () => {
  community = await scratchCommunity();
  message = await community.message('author');
});

test('two flags queue a message and leave it visible', async () => {
  await community.flag(['ali', 'berna'], message);

  expect(await status()).toBe('visible');
  expect(await queue()).toMatchObject([{ ...message, waiting: true }]);
});

test('three flags at the same moment hide it', async () => {
  await Promise.all(
    READERS.map(userId => writeFlag(community.db, userId, message)),
  );

  await Promise.all(READERS.map(fireTrigger));

  expect(await status()).toBe('flagged');
});

test('a flag counts once, even if its trigger fires twice', async () => {
  await community.flag(['ali', 'berna'], message);

  await fireTrigger('ali');

  expect(await status()).toBe('visible');
});

test('three flags leave a report in the estimate until a moderator decides', async () => {
  await community.flag(READERS, await community.report('author'));

  expect(await community.stored('reports')).toMatchObject([
    { status: 'visible' },
  ]);
  expect(await queue()).toMatchObject([
    { targetType: 'report', waiting: true },
  ]);
});

test('a flag on a post that does not exist queues nothing', async () => {
  await community.flag(['ali'], { targetType: 'tip', targetId: 'unknown' });

  expect(await queue()).toEqual([]);
});

test('a late flag does not reopen what a moderator has hidden', async () => {
  await community.decide({ ...message, action: 'hide' });

  await community.flag(['ali'], message);

  expect(await queue()).toMatchObject([{ waiting: false }]);
});

test('erasing its only flag ends the wait of a message', async () => {
  await community.flag(['ali'], message);

  await eraseFlag(community.db, flagBy('ali'));

  expect(await queue()).toEqual([]);
});

describe('after a restore', () => {
  beforeEach(async () => {
    await community.flag(READERS, message);
    await community.decide({ ...message, action: 'restore' });
  });

  test('the old flags no longer count', async () => {
    await fireTrigger('ali');
    await community.flag(['derya', 'emre'], message);

    expect(await status()).toBe('visible');
  });

  test('three new flags hide the message again', async () => {
    await community.flag(['derya', 'emre', 'fatma'], message);

    expect(await status()).toBe('flagged');
  });
});

import { scratchCommunity } from '../../dev/community/scratchCommunity';
import { countVote } from './votes';

test('each vote counts once, even if its trigger fires twice', async () => {
  const community = await scratchCommunity();
  const tip = await community.tip('author');
  await community.vote('ali', tip);
  await community.vote('berna', tip);

  await countVote(community.db, { userId: 'ali', tipId: tip.targetId });

  expect(await community.stored('tips')).toMatchObject([{ upvotes: 2 }]);
});

test('a vote does not bring an erased tip back', async () => {
  const community = await scratchCommunity();

  await community.vote('ali', { targetType: 'tip', targetId: 'erased' });

  expect(await community.stored('tips')).toEqual([]);
});

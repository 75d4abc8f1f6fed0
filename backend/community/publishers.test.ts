import { MINUTE } from '@kervan/domain/time/units';
import { drawQueue } from '../../dev/cameras/drawQueue';
import { messageSubmission, tipSubmission } from '../../dev/community/posts';
import {
  scratchCommunity,
  type ScratchCommunity,
} from '../../dev/community/scratchCommunity';
import { addProfile } from '../../dev/testing/server';
import { NOW } from '../../dev/waits/observations';

let community: ScratchCommunity;

beforeEach(async () => {
  community = await scratchCommunity();
});

test("a message carries its sender's id and name, whatever it claims", async () => {
  const message = messageSubmission({});
  const payload = { ...message.payload, userId: 'ali', authorName: 'ali' };

  await community.submit('author', { ...message, payload });

  expect(await community.stored('messages')).toMatchObject([
    { userId: 'author', authorName: 'author' },
  ]);
});

test("a message is dated by the server's clock", async () => {
  await community.submit('author', {
    ...messageSubmission({}),
    madeAt: NOW - 10 * MINUTE,
  });

  expect(await community.stored('messages')).toMatchObject([
    { createdAt: NOW },
  ]);
});

test('an image is stored as a JPEG, apart from its message', async () => {
  await community.message('author', { image: drawQueue(1).toString('base64') });

  expect(await community.stored('images')).toMatchObject([
    { jpeg: expect.stringMatching(/^\/9j\//) },
  ]);
  expect(
    JSON.stringify(await community.stored('messages')).length,
  ).toBeLessThan(300);
});

test.each([
  ['invalid', 'to a border with no gate', { channelId: 'DE-TR' as const }],
  ['imageUnreadable', 'with a broken image', { image: 'AAAA' }],
])('the verdict is "%s" for a message %s', async (reason, _fault, details) => {
  const verdict = await community.submit('author', messageSubmission(details));

  expect(verdict).toMatchObject({ refusal: { reason } });
  expect(await community.stored('messages')).toEqual([]);
});

test('a driver with no name is asked for one', async () => {
  await addProfile(community.db, 'author', { displayName: null });

  expect(await community.submit('author', tipSubmission({}))).toMatchObject({
    refusal: { reason: 'nameNeeded' },
  });
});

test('a flood is refused, and holds up no other driver', async () => {
  for (let sent = 0; sent < 20; sent++) {
    await community.message('author');
  }

  expect(await community.submit('author', messageSubmission({}))).toMatchObject(
    {
      refusal: { reason: 'flood', until: NOW + 5 * MINUTE },
    },
  );
  expect(await community.submit('ali', messageSubmission({}))).toMatchObject({
    status: 'accepted',
  });
});

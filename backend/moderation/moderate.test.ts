import type { Profile } from '@kervan/domain/accounts/profile';
import type { Decision } from '@kervan/domain/moderation/decision';
import { DAY } from '@kervan/domain/time/units';
import { messageSubmission, tipSubmission } from '../../dev/community/posts';
import {
  BORDER_TIP,
  scratchCommunity,
  type ScratchCommunity,
} from '../../dev/community/scratchCommunity';
import { reportSubmission } from '../../dev/samples/post';
import { addProfile } from '../../dev/testing/server';
import { NOW } from '../../dev/waits/observations';
import { readProfile } from '../accounts/profiles';
import { eraseDriverWaits } from '../waits/withdrawal';

let community: ScratchCommunity;
let report: { targetType: 'report'; targetId: string };

const everyDecision = (): Decision[] => [
  { ...report, action: 'hide' },
  { ...report, action: 'restore' },
  { ...report, action: 'promote', tip: BORDER_TIP },
  { ...report, action: 'ban', days: 7 },
];
const bannedUntil = async () =>
  (await readProfile(community.db, 'author')).bannedUntil;
const removeTheReport = () => eraseDriverWaits(community.db, 'author', NOW);

beforeEach(async () => {
  community = await scratchCommunity();
  report = await community.report('author');
});

test.each<[string, Partial<Profile> | null, string]>([
  ['a guest', null, 'signedOut'],
  ['a driver', {}, 'forbidden'],
  ['a premium driver', { premium: true }, 'forbidden'],
  [
    'a banned moderator',
    { role: 'moderator', bannedUntil: NOW + DAY },
    'banned',
  ],
  [
    'a moderator who is leaving',
    { role: 'moderator', deletionRequestedAt: NOW },
    'deleting',
  ],
])('%s can decide nothing', async (_who, profile, reason) => {
  await addProfile(community.db, 'caller', { ...profile });

  for (const decision of everyDecision()) {
    await expect(
      community.decide(decision, profile && 'caller'),
    ).rejects.toMatchObject({ refusal: { reason } });
  }
});

test('each decision records who took it', async () => {
  for (const decision of everyDecision()) {
    await community.decide(decision);

    expect(await community.stored('decisions')).toContainEqual(
      expect.objectContaining({
        ...report,
        action: decision.action,
        moderatorId: 'moderator',
        at: NOW,
      }),
    );
  }
});

test('a hidden report leaves the estimate, until it is restored', async () => {
  await community.decide({ ...report, action: 'hide' });
  expect(await community.gate.estimate()).toBeNull();

  await community.decide({ ...report, action: 'restore' });
  expect(await community.gate.estimate()).toMatchObject({ minutes: 45 });
});

test('a tip can be hidden', async () => {
  await community.decide({
    ...(await community.tip('author')),
    action: 'hide',
  });

  expect(await community.stored('tips')).toMatchObject([{ status: 'hidden' }]);
});

test('a flagged report that is gone can be cleared from the queue', async () => {
  await community.flag(['ali'], report);
  await removeTheReport();

  await community.decide({ ...report, action: 'hide' });

  expect(await community.stored('moderationQueue')).toEqual([]);
});

describe('a ban', () => {
  beforeEach(async () => {
    await community.gate.cross('author');
    await community.decide({
      ...(await community.message('author')),
      action: 'ban',
      days: 7,
    });
  });

  test('hides the post that it was for', async () => {
    expect(await community.stored('messages')).toMatchObject([
      { status: 'hidden' },
    ]);
  });

  test("withdraws the driver's reports and timings", async () => {
    expect(await community.gate.estimate()).toBeNull();
  });

  test.each([
    messageSubmission({}),
    tipSubmission({}),
    reportSubmission({ gateId: 'horgos', minutes: 5 }),
  ])('stops a $kind, and says until when', async submission => {
    expect(await community.submit('author', submission)).toMatchObject({
      refusal: { reason: 'banned', until: NOW + 7 * DAY },
    });
  });

  test('is not shortened by a second one', async () => {
    await community.decide({ ...report, action: 'ban', days: 1 });

    expect(await bannedUntil()).toBe(NOW + 7 * DAY);
  });
});

describe('a tip promoted from a report', () => {
  const promote = (text: string) =>
    community.decide({
      ...report,
      action: 'promote',
      tip: { ...BORDER_TIP, text },
    });
  const tip = () => ({ ...report, targetType: 'tip' as const });

  beforeEach(() => promote('Keep left'));

  test('names its author to nobody, moderators included', async () => {
    await community.flag(['ali'], tip());
    await community.flag(['ali'], report);

    const readable = [
      await community.stored('tips'),
      await community.stored('moderationQueue'),
    ];
    expect(JSON.stringify(readable)).not.toContain('"author"');
  });

  test('outlives the report', async () => {
    await removeTheReport();

    const [stored] = await community.stored('tips');
    expect(stored).toMatchObject({ text: 'Keep left', status: 'visible' });
    expect(stored).not.toHaveProperty('expiresAt');
  });

  test('is rewritten, with its votes, when the report is promoted again', async () => {
    await community.vote('ali', tip());

    await promote('Keep right');

    expect(await community.stored('tips')).toMatchObject([
      { text: 'Keep right', upvotes: 1 },
    ]);
  });

  test('still leads a ban to its author', async () => {
    await community.decide({ ...tip(), action: 'ban', days: 1 });

    expect(await bannedUntil()).toBe(NOW + DAY);
  });
});

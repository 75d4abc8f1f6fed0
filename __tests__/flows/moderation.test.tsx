import { screen } from '@testing-library/react-native';
import type { Target } from '@kervan/domain/moderation/target';
import { DAY } from '@kervan/domain/time/units';
import { readProfile } from '../../backend/accounts/profiles';
import { messageSubmission, writeFlag } from '../../dev/community/posts';
import { reportSubmission } from '../../dev/samples/post';
import { setModerator } from '../../scripts/admin/accounts';
import { openGate } from '../support/borders';
import {
  expectGone,
  expectStored,
  openGeneralChannel,
  postAs,
  sendMessage,
} from '../support/community';
import { fill, kill, launch, tap } from '../support/phone';
import { addDriver, admin, db, stored } from '../support/project';

const reportWithNote = () =>
  postAs(
    'Ali',
    reportSubmission({ gateId: 'kapikule', minutes: 45, note: 'Keep left' }),
  );

async function flagMessage(targetId: string, drivers: string[]) {
  const target: Target = { targetType: 'message', targetId };
  await Promise.all(drivers.map(driver => writeFlag(db, driver, target)));
}

async function spamFlaggedBy(...drivers: string[]): Promise<string> {
  const id = await postAs('Ali', messageSubmission({ text: 'Buy now' }));
  await flagMessage(id, drivers);
  return id;
}

async function openQueue() {
  await tap('Profile');
  await tap('Moderation queue');
}

async function launchIntoQueue() {
  const moderator = await addDriver({ role: 'moderator' });
  await launch({ as: moderator });
  await openQueue();
  return moderator;
}

test('acceptance check 10: a message with three flags disappears for others and enters the queue', async () => {
  const id = await spamFlaggedBy('Berna');
  await launch({ as: await addDriver() });
  await openGeneralChannel();
  await tap('Options: Ali');
  await tap('Flag this message');
  await tap('Spam or advertising');
  await tap('Send to the moderators');
  await expectStored('moderationQueue', [{ flags: [{}, {}] }]);
  await kill();
  await launch({ as: await addDriver({ role: 'moderator' }) });
  await openGeneralChannel();
  await screen.findByText('Buy now');

  await flagMessage(id, ['Cem']);

  await expectGone('Buy now');
  await expectStored('messages', [{ status: 'flagged' }]);
  await tap('Back');
  await openQueue();
  expect(await screen.findByText('Buy now')).toBeOnTheScreen();
  expect(screen.getByText('3 × Spam or advertising')).toBeOnTheScreen();
});

test("a hidden message does not come back from its sender's outbox", async () => {
  await launch({ as: await addDriver() });
  await openGeneralChannel();
  await sendMessage('Buy now');
  await screen.findByText('You');
  const [message] = await stored('messages');

  await flagMessage(message!.id, ['Ali', 'Berna', 'Cem']);

  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
});

test('a driver flags a report, once', async () => {
  async function flagTheReport() {
    await tap('Flag this report');
    await tap('False information');
    await tap('Send to the moderators');
  }
  await reportWithNote();
  await launch({ as: await addDriver() });
  await openGate('Kapıkule');

  await flagTheReport();
  await flagTheReport();

  expect(await screen.findByText(/already flagged/)).toBeOnTheScreen();
  await expectStored('moderationQueue', [
    { targetType: 'report', flags: [{ reason: 'wrong' }] },
  ]);
});

test('a moderator hides a message, and later restores it', async () => {
  await spamFlaggedBy('Berna');
  const { id: moderatorId } = await launchIntoQueue();

  await tap('Hide');
  await screen.findByText('Nothing is waiting');
  await expectStored('messages', [{ status: 'hidden' }]);

  await tap('Decided');
  await tap('Restore');
  await expectStored('messages', [{ status: 'visible' }]);
  await expectStored('decisions', [{ moderatorId }, { moderatorId }]);
});

test('a moderator bans an author for a chosen time', async () => {
  await spamFlaggedBy('Berna');
  await launchIntoQueue();

  await tap('Ban author');
  await tap('7 days');
  await tap('Ban');

  await screen.findByText('The author is banned.');
  const { bannedUntil } = await readProfile(db, 'Ali');
  expect((bannedUntil! - Date.now()) / DAY).toBeCloseTo(7);
});

test('a moderator rewords a report into a tip', async () => {
  const sourceReportId = await reportWithNote();
  await launchIntoQueue();
  await tap('Reports');

  await tap('Make it a tip');
  await fill('Tip', 'The left lanes are faster');
  await tap('Publish tip');

  await screen.findByText('The tip is published.');
  await expectStored('tips', [
    {
      sourceReportId,
      userId: null,
      country: 'TR',
      text: 'The left lanes are faster',
    },
  ]);
});

test('the role takes effect at once on a signed-in phone, and so does its removal', async () => {
  await spamFlaggedBy('Berna');
  const driver = await addDriver();
  await launch({ as: driver });

  await setModerator(admin, driver.email, true);
  await openQueue();
  expect(await screen.findByText('Buy now')).toBeOnTheScreen();

  await setModerator(admin, driver.email, false);
  expect(await screen.findByText('For moderators only')).toBeOnTheScreen();
});

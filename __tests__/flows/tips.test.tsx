import { screen } from '@testing-library/react-native';
import { tipSubmission, writeVote } from '../../dev/community/posts';
import { TEST_PASSWORD } from '../../dev/samples/logins';
import { expectStored, openTips, postAs } from '../support/community';
import { fill, launch, relaunch, setReception, tap } from '../support/phone';
import { addDriver, db } from '../support/project';

test('a driver writes a tip, leaves the form, and comes back to publish it', async () => {
  await launch({ as: await addDriver() });
  await openTips();
  await screen.findByText(/^Be the first to share/);
  await tap('Share a tip');
  await tap('Choose a country');
  await tap('Serbia');
  await tap('Border');
  await tap('Fuel');
  await fill('Tip', 'Fill up in Niš');
  await tap('Close');

  await tap('Share a tip');
  await tap('Publish tip');

  await expectStored('tips', [
    { country: 'RS', category: 'fuel', text: 'Fill up in Niš' },
  ]);
  expect(await screen.findByText('Fill up in Niš')).toBeOnTheScreen();
});

test('a driver upvotes a tip once', async () => {
  await postAs('Ali', tipSubmission({}));
  await launch({ as: await addDriver() });
  await openTips();

  await tap('This helped me');

  await expectStored('tips', [{ upvotes: 1 }]);
  expect(await screen.findByLabelText('Helped 1 driver')).toBeOnTheScreen();
  expect(screen.queryByLabelText('This helped me')).toBeNull();
});

test('a guest who signs in to upvote a tip that they upvoted before is shown no refusal', async () => {
  const driver = await addDriver();
  await writeVote(db, driver.id, await postAs('Ali', tipSubmission({})));
  await launch();
  await openTips();

  await tap('This helped me');
  await fill('E-mail address', driver.email);
  await tap('Use my password');
  await fill('Password', TEST_PASSWORD);
  await tap('Continue');
  await screen.findByLabelText('You found this helpful');
  // Writes are answered in order, so a later vote shows that the first was.
  await postAs('Veli', tipSubmission({}));
  await tap('This helped me');

  await expectStored('tips', [{ upvotes: 1 }, { upvotes: 1 }]);
  expect(screen.queryByText(/not allowed/)).toBeNull();
});

test('tips can be read and filtered after a start with no connection', async () => {
  await postAs('Ali', tipSubmission({ country: 'RS', text: 'Roaming off' }));
  await postAs('Ali', tipSubmission({ country: 'BG', text: 'Buy online' }));
  await launch();
  await openTips();
  await screen.findByText('Roaming off');
  await setReception('airplane');
  await relaunch();
  await openTips();

  await tap('All countries');
  await tap('Serbia');

  expect(await screen.findByText('Roaming off')).toBeOnTheScreen();
  expect(screen.queryByText('Buy online')).toBeNull();
});

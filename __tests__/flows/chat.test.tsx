import { screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { MINUTE } from '@kervan/domain/time/units';
import { drawQueue } from '../../dev/cameras/drawQueue';
import { fillChannel } from '../../dev/community/fillChannel';
import { messageSubmission } from '../../dev/community/posts';
import type { Login } from '../../dev/samples/logins';
import { writeStored } from '../../src/shared/services/storage';
import { useOutboxStore } from '../../src/store/outbox';
import { openGate } from '../support/borders';
import {
  expectGone,
  expectStored,
  openGeneralChannel,
  postAs,
  sendMessage,
} from '../support/community';
import {
  fill,
  kill,
  launch,
  phone,
  relaunch,
  setReception,
  shiftClock,
  tap,
} from '../support/phone';
import { addDriver, db } from '../support/project';

test("a guest opens a gate's channel, reads it live, and is asked to sign in", async () => {
  await postAs('Ali', messageSubmission({ text: 'Elsewhere' }));
  await launch();
  await openGate('Kapıkule');
  await tap('Chat about this border');
  await screen.findByText('No messages yet');

  await postAs(
    'Ali',
    messageSubmission({ channelId: 'BG-TR', text: 'Moving' }),
  );

  expect(await screen.findByText('Moving')).toBeOnTheScreen();
  expect(screen.getByText('Sign in to write')).toBeOnTheScreen();
});

test('older messages are paged in', async () => {
  const listed = () => screen.UNSAFE_getAllByType(FlatList).at(-1)?.props.data;
  await fillChannel(db, 'general', 45);
  await launch();
  await openGeneralChannel();
  await screen.findByText('Message 1');
  expect(listed()).toHaveLength(40);

  await tap('Older messages');

  await waitFor(() => expect(listed()).toHaveLength(45));
});

describe('a driver in a channel', () => {
  let driver: Login;
  const banUntil = (bannedUntil: number | null) =>
    db.doc(`users/${driver.id}`).update({ bannedUntil });

  beforeEach(async () => {
    driver = await addDriver();
    await launch({ as: driver });
    await openGeneralChannel();
    await screen.findByText('No messages yet');
  });

  test('acceptance check 11: a message sent in airplane mode is pending, and is delivered on reconnecting', async () => {
    await setReception('airplane');

    await sendMessage('From Serbia');

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
    expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
    await expectStored('messages', []);

    await setReception('good');

    await expectStored('messages', [
      { text: 'From Serbia', userId: driver.id },
    ]);
    await expectGone('Pending');
    expect(await screen.findAllByText('From Serbia')).toHaveLength(1);
  });

  test('has one message when the phone never heard the reply and sends it again', async () => {
    await setReception('airplane');
    await sendMessage('Once');
    await screen.findByText('Pending');
    const [item] = useOutboxStore.getState().items;
    await setReception('good');
    await expectGone('Pending');
    await kill();
    await writeStored(`outbox/${item!.id}`, item);

    await launch();
    await openGeneralChannel();

    await expectGone('Pending');
    expect(await screen.findAllByText('Once')).toHaveLength(1);
    await expectStored('messages', [{ text: 'Once' }]);
  });

  test('sees a pending message last, on a phone whose clock is slow', async () => {
    await postAs('Ali', messageSubmission({ text: 'Question' }));
    await screen.findByText('Question');
    shiftClock(-10 * MINUTE);
    await setReception('airplane');

    await sendMessage('Answer');

    await screen.findByText('Pending');
    // The list is drawn from the bottom up.
    const [last] = screen.getAllByText(/^(Question|Answer)$/);
    expect(last).toHaveTextContent('Answer');
  });

  test("leaves a queued message that is neither shown nor sent as the next driver's", async () => {
    await setReception('airplane');
    await sendMessage('Queued');
    await screen.findByText('Pending');
    await kill();
    await setReception('good');

    await launch({ as: await addDriver() });
    await openGeneralChannel();
    await sendMessage('Second');

    await expectStored('messages', [{ text: 'Second' }]);
    expect(screen.queryByText('Queued')).toBeNull();
  });

  test('is told of a ban before typing', async () => {
    await banUntil(Date.parse('2099-07-15T12:00Z'));

    expect(await screen.findByText(/post again on .* Jul/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });

  test('keeps a refused message, and can send it again', async () => {
    await setReception('airplane');
    await sendMessage('Again');
    await banUntil(Date.parse('2099-01-01'));
    await setReception('good');
    await screen.findByText('Discard');
    await banUntil(null);

    await tap('Try again');

    await expectStored('messages', [{ text: 'Again' }]);
  });

  test('cannot send 1,001 characters, and still has them after a restart', async () => {
    await fill('Message', 'x'.repeat(1001));
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();

    await relaunch();
    await openGeneralChannel();

    expect(
      await screen.findByText(/1,000 characters. Remove 1\./),
    ).toBeOnTheScreen();
  });

  test('sends an image, and sees it published', async () => {
    phone.imagePicker.choice = drawQueue(1).toString('base64');
    await tap('Attach an image');
    await screen.findByLabelText('Remove the image');

    await tap('Send');

    await screen.findByText('You');
    expect(await screen.findByLabelText('Enlarge the image')).toBeOnTheScreen();
    await expectStored('images', [{ userId: driver.id }]);
  });

  test('is told at once that an image is too large', async () => {
    phone.imagePicker.choice = Buffer.alloc(300_001).toString('base64');

    await tap('Attach an image');

    expect(await screen.findByText(/over 300.KB/)).toBeOnTheScreen();
  });

  test("does not see a blocked driver's messages until unblocking them", async () => {
    await postAs('Ali', messageSubmission({ text: 'Rude' }));
    await tap('Options: Ali');

    await tap('Block this driver');

    await expectGone('Rude');
    await expectStored(`users/${driver.id}/blocks`, [{ blockedId: 'Ali' }]);

    await tap('Back');
    await tap('Profile');
    await tap('Blocked drivers');
    await tap('Unblock');
    await tap('Back');
    await tap('Back');
    await tap(/^On the road/);

    expect(await screen.findByText('Rude')).toBeOnTheScreen();
  });
});

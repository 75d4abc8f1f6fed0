import { screen, waitFor } from '@testing-library/react-native';
import type { Fix } from '@kervan/domain/geo';
import type { Login } from '../../dev/samples/logins';
import { queueAtKapikule, SOFIA } from '../../dev/standIns/devActions';
import { useOutboxStore } from '../../src/store/outbox';
import { expectRow, openGate } from '../support/borders';
import {
  drive,
  launch,
  phone,
  relaunch,
  setReception,
  tap,
} from '../support/phone';
import { addDriver, db, stored } from '../support/project';

let driver: Login;
let fixes: Fix[];

beforeEach(async () => {
  driver = await addDriver();
  await launch({ as: driver });
  await openGate('Kapıkule');
  await tap("I'm in the queue");
  fixes = queueAtKapikule(40);
});

test('the timer says what will be shared before it asks for location', async () => {
  expect(
    await screen.findByText(/The positions are checked and erased/),
  ).toBeOnTheScreen();
  expect(phone.location.timesAsked).toBe(0);
});

test('the timer does not start far from the gate', async () => {
  phone.location.standAt(SOFIA);

  await tap('Start the timer');

  expect(await screen.findByText(/too far from this gate/)).toBeOnTheScreen();
});

test('with location denied, the timer links to the settings', async () => {
  phone.location.allowed = false;

  await tap('Start the timer');

  expect(
    await screen.findByRole('button', { name: 'Open settings' }),
  ).toBeOnTheScreen();
});

describe('a running timer', () => {
  const expectMeasured = () =>
    expectRow('Kapıkule', /(39|40|41) min.*Measured/);

  beforeEach(async () => {
    phone.location.standAt(fixes[0]!);
    await tap('Start the timer');
    await screen.findByText('Kapıkule: waited 0 min');
    await tap('Back');
  });

  test('shows the time waited and what is likely left', async () => {
    await drive(fixes.slice(0, 100));

    expect(
      await screen.findByText(/Kapıkule: waited [12]\d min/),
    ).toBeOnTheScreen();
    expect(screen.getByText(/Likely .* more/)).toBeOnTheScreen();
  });

  test('stops by itself past the controls, and becomes the measured wait', async () => {
    await drive(fixes);

    await expectMeasured();
  });

  test('holds an ongoing notification until it stops', async () => {
    expect(phone.location.ongoingNotices).toMatchObject([
      { title: 'In the queue at Kapıkule' },
    ]);

    await drive(fixes);

    await waitFor(() => expect(phone.location.ongoingNotices).toEqual([]));
  });

  test('goes on after the app is killed', async () => {
    await drive(fixes.slice(0, 100));

    await relaunch();
    await drive(fixes.slice(100));

    await expectMeasured();
  });

  test('keeps its result in the outbox while offline', async () => {
    await setReception('airplane');
    await drive(fixes);
    await screen.findByText('Pending');

    await setReception('good');

    await expectMeasured();
  });

  test('leaves nothing unsent once its refused result is closed', async () => {
    await db
      .doc(`users/${driver.id}`)
      .update({ bannedUntil: Date.parse('2099-01-01') });
    await drive(fixes);
    await screen.findByText(/A moderator has stopped your posts/);
    await tap('Close the timer');
    expect(useOutboxStore.getState().items).toEqual([]);
  });

  test('shares nothing when the driver stops it', async () => {
    await tap('Close the timer');
    await tap('Stop');

    await waitFor(() => expect(phone.location.watched).toBe(false));
    expect(await stored('observations')).toEqual([]);
  });
});

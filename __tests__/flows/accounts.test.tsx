import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { mailedCode } from '../../dev/testing/server';
import { openGate } from '../support/borders';
import { fill, launch, relaunch, setReception, tap } from '../support/phone';
import { addDriver, admin, stored } from '../support/project';

let email: string;

beforeEach(() => {
  email = `${randomUUID()}@kervan.example`;
});

async function askForCode(typed = email) {
  await fill('E-mail address', typed);
  await tap('E-mail me a code');
}

async function signUp(typed = email) {
  await askForCode(typed);
  await screen.findByLabelText('Code');
  await fill('Code', await mailedCode(email));
  await tap('Continue');
  await fill('Display name', 'Yolcu 38');
  await tap('Save');
}

async function signInWithPassword(password: string) {
  await tap('Sign in');
  await fill('E-mail address', email);
  await tap('Use my password');
  await fill('Password', password);
  await tap('Continue');
}

async function signOut() {
  await tap('Sign out');
  await tap('Yes, sign out');
}

test('a guest who taps "Report wait" signs up and comes back to the sheet', async () => {
  await launch();
  await openGate('Kapıkule');

  await tap('Report wait');
  await signUp();

  expect(await screen.findByText('Your wait at Kapıkule')).toBeOnTheScreen();
});

test('a driver is still signed in after a restart offline', async () => {
  const driver = await addDriver();
  await launch({ as: driver });
  await setReception('airplane');

  await relaunch();
  await tap('Profile');

  expect(await screen.findByText(driver.email)).toBeOnTheScreen();
});

describe('from the profile', () => {
  beforeEach(async () => {
    await launch();
    await tap('Profile');
  });

  test('signing up makes a free profile, however the address is typed', async () => {
    await tap('Sign in');

    await signUp(` ${email.toUpperCase()} `);

    await waitFor(async () =>
      expect(await stored('users')).toMatchObject([
        { displayName: 'Yolcu 38', premium: false, role: 'driver' },
      ]),
    );
  });

  test('a driver sets a password and signs in with it', async () => {
    await tap('Sign in');
    await signUp();
    await tap('Set a password');
    await fill('New password', 'long enough');
    await tap('Save');
    await signOut();

    await signInWithPassword('long enough');

    expect(await screen.findByText('Yolcu 38')).toBeOnTheScreen();
  });

  test('a wrong code is named as such', async () => {
    await tap('Sign in');
    await askForCode();
    await screen.findByLabelText('Code');

    await fill(
      'Code',
      (await mailedCode(email)) === '000000' ? '111111' : '000000',
    );
    await tap('Continue');

    expect(await screen.findByText(/That code is wrong/)).toBeOnTheScreen();
  });

  test.each([
    ['airplane', /No connection/],
    ['repliesLost', /The server is not answering/],
  ] as const)(
    'signing in with reception "%s" says why it failed',
    async (reception, message) => {
      await tap('Sign in');
      await setReception(reception);

      await askForCode();

      expect(await screen.findByText(message)).toBeOnTheScreen();
    },
  );

  describe('a password that a stranger registered for the address', () => {
    beforeEach(() =>
      admin.auth.createUser({ email, password: "the stranger's" }),
    );

    test('does not sign in', async () => {
      await signInWithPassword("the stranger's");

      expect(
        await screen.findByText(/The address or the password is wrong/),
      ).toBeOnTheScreen();
    });

    test('does not take the account over once its owner has signed up', async () => {
      await tap('Sign in');
      await signUp();
      await signOut();

      await signInWithPassword("the stranger's");

      expect(
        await screen.findByText(/The address or the password is wrong/),
      ).toBeOnTheScreen();
    });
  });
});

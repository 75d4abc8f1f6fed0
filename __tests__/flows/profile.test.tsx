import { act, screen, waitFor } from '@testing-library/react-native';
import { DEFAULT_VEHICLE } from '@kervan/domain/vehicle';
import type { Login } from '../../dev/samples/logins';
import { storage } from '../../src/shared/services/storage';
import { openGate, sendReport } from '../support/borders';
import { fill, kill, launch, phone, setReception, tap } from '../support/phone';
import { addDriver, db } from '../support/project';

let driver: Login;

const expectProfile = (fields: object) =>
  waitFor(async () =>
    expect((await db.doc(`users/${driver.id}`).get()).data()).toMatchObject(
      fields,
    ),
  );

test("a guest's vehicle and language carry over on signing in", async () => {
  driver = await addDriver();
  await launch();
  await tap('Profile');
  await tap('Camper');
  await fill(/^Consumption/, '12,5');
  await tap('Deutsch');
  await kill();

  await launch({ as: driver });

  await expectProfile({
    language: 'de',
    vehicle: { vehicleClass: 'camper', consumption: 12.5 },
  });
});

test("a new phone takes the vehicle from the driver's profile", async () => {
  await launch({
    as: await addDriver({
      vehicle: { ...DEFAULT_VEHICLE, vehicleClass: 'bus' },
    }),
  });

  expect(await screen.findByRole('button', { name: 'Bus' })).toBeOnTheScreen();
});

describe('signed in', () => {
  const message = { title: 'Kervan', body: 'Hello' };

  beforeEach(async () => {
    driver = await addDriver();
    await launch({ as: driver });
    await tap('Profile');
  });

  test('the phone is registered for push', () => {
    expect(phone.push.registered).toEqual([driver.id]);
  });

  test('an incoming message is shown', () => {
    act(() => phone.push.receive(message));

    expect(phone.push.shown).toEqual([message]);
  });

  test('an incoming message is not shown once that alert is off', async () => {
    await tap('Messages from Kervan');

    act(() => phone.push.receive(message));

    expect(phone.push.shown).toEqual([]);
  });

  test('consent given offline reaches the profile on reconnecting', async () => {
    await setReception('airplane');
    await tap('Time my crossings');

    await setReception('good');

    await expectProfile({ timeCrossings: true });
  });

  test('signing out leaves nothing of the driver on the phone', async () => {
    await tap('Back');
    await openGate('Kapıkule');
    await setReception('airplane');
    phone.location.allowed = false;
    await sendReport('45');
    await screen.findByText('Pending');
    await tap('Back');
    await tap('Profile');

    await tap('Sign out');
    await tap('Yes, sign out');

    await waitFor(async () =>
      expect(
        JSON.stringify(await storage.getMany(await storage.getAllKeys())),
      ).not.toContain(driver.id),
    );
  });

  test('acceptance check 12: requesting deletion signs out and marks the profile', async () => {
    await tap('Request data deletion');

    await tap('Delete everything');

    expect(
      await screen.findByText('You are browsing as a guest'),
    ).toBeOnTheScreen();
    await expectProfile({ deletionRequestedAt: expect.any(Number) });
  });

  test('a deletion requested offline says that it failed', async () => {
    await setReception('airplane');
    await tap('Request data deletion');

    await tap('Delete everything');

    expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
  });
});

import { screen, waitFor } from '@testing-library/react-native';
import { MINUTE } from '@kervan/domain/time/units';
import { readProfile } from '../../backend/accounts/profiles';
import {
  claimPremium,
  SUBSCRIPTIONS,
} from '../../backend/premium/subscriptions';
import type { Login } from '../../dev/samples/logins';
import { checkFakeReceipt } from '../../dev/standIns/fakeReceipts';
import { noBilling } from '../../src/device/noBilling';
import {
  kill,
  launch,
  phone,
  setReception,
  shiftClock,
  tap,
} from '../support/phone';
import { addDriver, db, stored } from '../support/project';

let driver: Login;

const isPremium = async () => (await readProfile(db, driver.id)).premium;

async function openPaywall(): Promise<void> {
  await launch({ as: driver });
  await tap('Profile');
  await tap(/Kervan Premium/);
}

async function expectOnePurchase(): Promise<void> {
  await waitFor(async () => expect(await isPremium()).toBe(true));
  expect(await stored(SUBSCRIPTIONS)).toMatchObject([{ userId: driver.id }]);
  expect(phone.billing.sold).toHaveLength(1);
}

beforeEach(async () => {
  driver = await addDriver();
});

test('a purchase makes the driver premium', async () => {
  await openPaywall();

  await tap('Get Premium');

  expect(await screen.findByRole('button', { name: 'Done' })).toBeOnTheScreen();
  await expectOnePurchase();
});

test('a refused purchase shows an error and keeps the free limits', async () => {
  phone.billing.setMood('refusing');
  await openPaywall();

  await tap('Get Premium');

  expect(
    await screen.findByText(/The store turned this down/),
  ).toBeOnTheScreen();
  expect(await isPremium()).toBe(false);
});

test('a slow purchase shows an error, cannot be started twice, and counts if it ends well', async () => {
  phone.billing.setMood('slow');
  await openPaywall();
  await tap('Get Premium');
  await tap('Close');
  shiftClock(MINUTE);

  await tap(/Kervan Premium/);
  await screen.findByText(/The store has not answered yet/);
  await tap('Get Premium');
  expect(await isPremium()).toBe(false);

  phone.billing.setMood('willing');
  await expectOnePurchase();
});

describe('a purchase paid while the server is down', () => {
  beforeEach(async () => {
    await openPaywall();
    await screen.findByText('Get Premium');
    await setReception('serverDown');
    await tap('Get Premium');
    await screen.findByText(/You have paid/);
  });

  test('is not paid again on a second tap, and counts when the server is back', async () => {
    await tap('Get Premium');
    await screen.findByText(/You have paid/);

    await setReception('good');

    await expectOnePurchase();
  });

  test('counts after the app was killed', async () => {
    await kill();
    await setReception('good');

    await launch();

    await expectOnePurchase();
  });
});

test('a subscription that no account holds can be restored', async () => {
  await phone.billing.purchase('premium.year', 'a deleted account');
  await openPaywall();
  expect(await isPremium()).toBe(false);

  await tap('Restore purchase');

  await expectOnePurchase();
});

test("another account's subscription cannot", async () => {
  const { id: userId } = await addDriver();
  const { receipt } = (await phone.billing.purchase('premium.year', userId))!;
  await claimPremium(
    { db, checkReceipt: checkFakeReceipt },
    { userId, receipt },
    Date.now(),
  );
  await openPaywall();

  await tap('Restore purchase');

  expect(
    await screen.findByText(/belongs to another Kervan account/),
  ).toBeOnTheScreen();
  expect(await isPremium()).toBe(false);
});

test('with no vendor, the paywall says that premium cannot be bought', async () => {
  Object.assign(phone.billing, noBilling);

  await openPaywall();

  expect(await screen.findByText(/cannot be bought/)).toBeOnTheScreen();
  expect(screen.queryByText('Get Premium')).toBeNull();
});

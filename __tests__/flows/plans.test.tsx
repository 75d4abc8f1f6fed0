import { screen, waitFor } from '@testing-library/react-native';
import type { Login } from '../../dev/samples/logins';
import { countryCostsFeed } from '../../src/features/routes/api/tariffs';
import { readCached } from '../../src/shared/services/feedCache';
import { storage, storedKeys } from '../../src/shared/services/storage';
import {
  kill,
  launch,
  phone,
  relaunch,
  setReception,
  tap,
} from '../support/phone';
import {
  addPlan,
  addStop,
  expectPlans,
  openPlan,
  shownTotal,
  startPlan,
  YEAR,
} from '../support/plans';
import { addDriver, db } from '../support/project';

const TO_KAYSERI = { destination: { label: 'Kayseri' } };
let driver: Login;

const expectReminders = (...reminders: object[]) =>
  waitFor(() => expect(phone.reminders.scheduled).toMatchObject(reminders));
const expectJourneysKept = (count: number) =>
  waitFor(async () =>
    expect(await storedKeys('journeys/')).toHaveLength(count),
  );

test('a guest is asked to sign in for a plan', async () => {
  await launch();
  await tap('Trip');

  await tap('New plan');

  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
});

describe('a driver with one plan', () => {
  beforeEach(async () => {
    driver = await addDriver();
    await addPlan(driver);
    await launch({ as: driver });
    await tap('Trip');
    await screen.findByText('Köln → Kayseri');
  });

  test('acceptance check 5: "New plan" opens the Paywall', async () => {
    await tap('New plan');

    expect(await screen.findByText('Kervan Premium')).toBeOnTheScreen();
  });

  test('saves a second with premium', async () => {
    await db.doc(`users/${driver.id}`).update({ premium: true });
    await relaunch();
    await openPlan();
    await tap('Back');

    await startPlan();
    await tap('Save');

    await expectPlans(driver, TO_KAYSERI, TO_KAYSERI);
  });

  test('deletes it with its reminder, and may then save another', async () => {
    await openPlan();
    await tap('Delete plan');
    await tap('Delete');
    await expectPlans(driver);
    await expectReminders();

    await startPlan();
    await tap('Save');

    await expectPlans(driver, TO_KAYSERI);
  });

  test('is reminded the day before, until they switch that off', async () => {
    await expectReminders({
      title: 'Tomorrow: Köln → Kayseri',
      at: Date.parse(`${YEAR}-07-16T10:00+02:00`),
    });
    await openPlan();
    await tap('Buy before you go');

    await tap('Remind me the day before');

    await expectReminders();
  });

  test('leaves neither its reminder nor its roads behind on signing out', async () => {
    await expectJourneysKept(1);

    await tap('Profile');
    await tap('Sign out');
    await tap('Yes, sign out');

    await expectReminders();
    await expectJourneysKept(0);
  });

  test('reads and reprices it offline, without ever having opened it', async () => {
    await expectJourneysKept(1);
    await waitFor(async () =>
      expect(await readCached(countryCostsFeed)).not.toBeNull(),
    );
    await setReception('airplane');
    await relaunch();
    await openPlan();
    const onDiesel = await shownTotal();

    await tap('Trip details');
    await tap(/^Vehicle: /);
    await tap('Petrol');
    await tap('Close');

    expect(await shownTotal()).not.toBe(onDiesel);
  });

  test('finds an unsaved stop again after a restart offline', async () => {
    await openPlan();
    await addStop('Niš');
    await setReception('airplane');

    await relaunch();
    await openPlan();

    expect(screen.getByText('Niš')).toBeOnTheScreen();
    await expectPlans(driver, { out: { stops: [] } });
  });
});

describe('a new plan', () => {
  beforeEach(async () => {
    driver = await addDriver();
    await launch({ as: driver });
    await tap('Trip');
    await startPlan();
  });

  test('is stored once when the server goes down during the save, and then the app', async () => {
    await setReception('serverDown');
    await tap('Save');
    await screen.findByText('Pending');
    await kill();

    await setReception('good');
    await launch();

    await expectPlans(driver, TO_KAYSERI);
  });

  test('is stored once when the app dies before it hears the reply', async () => {
    await setReception('airplane');
    await tap('Save');
    await screen.findByText('Pending');
    const beforeSending = await storage.getMany(await storage.getAllKeys());
    await setReception('good');
    await expectPlans(driver, TO_KAYSERI);
    await kill();
    await storage.setMany(beforeSending as Record<string, string>);

    await launch();
    await openPlan();

    expect(await screen.findByText('Saved')).toBeOnTheScreen();
    await expectPlans(driver, TO_KAYSERI);
  });

  test('stays on the phone, refused, when another phone took the free place first', async () => {
    await setReception('airplane');
    await tap('Save');
    await addPlan(driver, { updatedAt: 1 });

    await setReception('good');

    expect(await screen.findByText(/Only one plan is free/)).toBeOnTheScreen();
    await expectPlans(driver, { updatedAt: 1 });
  });
});

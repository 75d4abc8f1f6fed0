import { screen, waitFor } from '@testing-library/react-native';
import { encodeLine } from '@kervan/domain/routes/line';
import { TEST_PASSWORD, type Login } from '../../dev/samples/logins';
import { storage } from '../../src/shared/services/storage';
import {
  fill,
  kill,
  launch,
  relaunch,
  setReception,
  tap,
} from '../support/phone';
import { addDriver, db, stored } from '../support/project';
import { choosePlace, drawn, planRoute } from '../support/routes';

let driver: Login;

const routesOnServer = () => stored(`users/${driver.id}/routes`);
const expectOnServer = (...names: string[]) =>
  waitFor(async () =>
    expect((await routesOnServer()).map(({ name }) => name)).toEqual(names),
  );

async function beginSaving(): Promise<void> {
  await tap('Map');
  await planRoute('Sofia', 'İstanbul');
  await tap('Save route');
}

async function confirm(): Promise<void> {
  await tap('Save');
  await screen.findByText('Route saved.');
}

async function expectSavedLineOnMap(): Promise<void> {
  const [{ route }] = await routesOnServer();
  await screen.findByRole('heading', { name: 'Summer' });
  expect(encodeLine(drawn().segments[0].points)).toBe(route.polyline);
}

beforeEach(async () => {
  driver = await addDriver();
});

test('a guest is asked to sign in, and the route is then saved', async () => {
  await launch();
  await beginSaving();

  await fill('E-mail address', driver.email);
  await tap('Use my password');
  await fill('Password', TEST_PASSWORD);
  await tap('Continue');
  await confirm();

  await expectOnServer('Sofia → İstanbul');
});

describe('for a signed-in driver', () => {
  beforeEach(async () => {
    await launch({ as: driver });
    await beginSaving();
    await fill('Name', 'Summer');
  });

  test('acceptance check 8: a saved route opens on the map with its polyline', async () => {
    await confirm();
    await expectOnServer('Summer');
    await tap(/^Change the trip/);
    await choosePlace('To', 'Beograd');

    await tap('Saved routes');
    await tap('Summer');

    await expectSavedLineOnMap();
  });

  test('a saved route opens offline, though its list was never opened before', async () => {
    await confirm();
    await expectOnServer('Summer');
    await setReception('airplane');
    await relaunch();

    await tap('Map');
    await tap('Saved routes');
    await tap('Summer');

    await expectSavedLineOnMap();
  });

  test('a route saved as the signal drops survives a restart, and sending it twice makes no copy', async () => {
    await setReception('airplane');
    await confirm();
    await kill();
    const beforeSending = await storage.getMany(await storage.getAllKeys());
    await setReception('good');
    await launch();
    await expectOnServer('Summer');
    await kill();

    for (const [key, value] of Object.entries(beforeSending)) {
      await storage.setItem(key, value!);
    }
    await launch();
    await tap('Map');
    await tap('Saved routes');

    await waitFor(() =>
      expect(screen.queryByText('Pending')).not.toBeOnTheScreen(),
    );
    await expectOnServer('Summer');
  });

  test('a refused route stays on the phone, and can be sent again', async () => {
    const profile = db.doc(`users/${driver.id}`);
    const fields = (await profile.get()).data()!;
    await profile.delete();
    await confirm();
    await tap('Saved routes');
    await screen.findByText('Your account is not allowed to do this.');

    await profile.set(fields);
    await tap('Try again');

    await expectOnServer('Summer');
  });

  test('a route is renamed', async () => {
    await confirm();
    await tap('Saved routes');

    await tap('Rename or delete: Summer');
    await tap('Rename');
    await fill('Name', ' Yaz ');
    await tap('Save');

    await expectOnServer('Yaz');
    expect(screen.getByText('Yaz')).toBeOnTheScreen();
  });

  test('a route is deleted', async () => {
    await confirm();
    await expectOnServer('Summer');
    await tap('Saved routes');

    await tap('Rename or delete: Summer');
    await tap('Delete');
    await tap('Delete route');

    await expectOnServer();
    expect(await screen.findByText('No saved routes yet')).toBeOnTheScreen();
  });
});

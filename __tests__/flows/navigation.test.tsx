import { screen, waitFor } from '@testing-library/react-native';
import { HOUR, MINUTE } from '@kervan/domain/time/units';
import { fixesAstray, fixesOnward } from '../../dev/drives/simulator';
import { streetRoute } from '../../dev/drives/streetRoute';
import { storage } from '../../src/shared/services/storage';
import { expectBanner, navigate, spoken } from '../support/navigation';
import {
  drive,
  kill,
  launch,
  phone,
  relaunch,
  setReception,
  shiftClock,
  tap,
} from '../support/phone';
import { addDriver, stored } from '../support/project';
import { planRoute } from '../support/routes';

const town = streetRoute();
const ROUNDABOUT = 'At the roundabout, take exit 3';

function expectOnServer(driverId: string, session: object): Promise<void> {
  return waitFor(async () =>
    expect(await stored(`users/${driverId}/navSessions`)).toMatchObject([
      session,
    ]),
  );
}

test('Start asks for location, and names only the road and the town on the default network', async () => {
  await launch();
  await tap('Map');
  await planRoute('Sofia', 'Plovdiv');
  expect(phone.location.timesAsked).toBe(0);

  await tap('Start');
  await expectBanner('Towards Pazardzhik');
  await drive(fixesOnward(30, { every: MINUTE }));

  expect(phone.location.timesAsked).toBe(1);
  expect(spoken()).toEqual([
    'Head towards Pazardzhik',
    'Follow A1 towards Pazardzhik',
  ]);
  expect(screen.getByText('BG: general car limits')).toBeOnTheScreen();
});

describe('a signed-in driver', () => {
  let driverId: string;

  beforeEach(async () => {
    const driver = await addDriver();
    driverId = driver.id;
    await launch({ as: driver });
    await navigate(town);
    await drive(fixesOnward(1.5));
  });

  test('acceptance check 7: navigation goes on at the same step after the app is killed, with no prompt', async () => {
    const saidBefore = spoken();

    await relaunch();
    await expectBanner(ROUNDABOUT);
    await drive(fixesOnward(0.1));

    expect(spoken()).toEqual(saidBefore);
    await expectOnServer(driverId, { state: 'active', stepIndex: 1 });
  });

  test('finds a 13-hour-old session ended', async () => {
    await kill();
    shiftClock(13 * HOUR);

    await launch();
    // The test's own reads of the server need the real time.
    shiftClock(0);

    await expectOnServer(driverId, { state: 'ended', lastLat: null });
    expect(screen.queryByText(ROUNDABOUT)).toBeNull();
    expect(phone.location.watched).toBe(false);
  });

  test('who ends navigation offline leaves no position on the server, even after a restart', async () => {
    await expectOnServer(driverId, { state: 'active' });
    await setReception('airplane');
    await tap('End navigation');
    await tap('End');

    await relaunch();
    await setReception('good');

    await expectOnServer(driverId, { state: 'ended', lastLat: null });
  });

  test('who ends navigation frees the screen and the GPS for good', async () => {
    expect(phone.display.keptAwake).toBe(true);
    expect(phone.location.ongoingNotices).toHaveLength(1);

    await tap('End navigation');
    await tap('End');

    await expectOnServer(driverId, { state: 'ended' });
    expect(phone.display.keptAwake).toBe(false);
    expect(phone.location.ongoingNotices).toEqual([]);
    await relaunch();
    expect(screen.queryByText(ROUNDABOUT)).toBeNull();
  });
});

describe('a guest', () => {
  beforeEach(async () => {
    await launch();
    await navigate(town);
    await drive(fixesOnward(1));
  });

  test('resumes offline, and is guided to the end', async () => {
    await setReception('airplane');

    await relaunch();
    await expectBanner(ROUNDABOUT);
    expect(screen.getByLabelText('Speed limit 70')).toBeOnTheScreen();
    await drive(fixesOnward(Infinity));

    expect(await screen.findByText('You have arrived.')).toBeOnTheScreen();
    expect(phone.location.watched).toBe(false);
  });

  test('is still guided after leaving the screen', async () => {
    await tap('Back to the app');

    await drive(fixesOnward(0.5));

    expect(spoken().at(-1)).toBe(`In 800 metres: ${ROUNDABOUT}`);
    await tap('Navigating to Kalekovets');
    await expectBanner(ROUNDABOUT);
  });

  test('hears nothing while muted', async () => {
    const saidBefore = spoken();
    await tap('Mute the voice');

    await drive(fixesOnward(2));

    await expectBanner('Take the exit on the right');
    expect(spoken()).toEqual(saidBefore);
  });

  test('who leaves the route offline is told once that the old one stays', async () => {
    await setReception('airplane');

    await drive(fixesAstray());

    expect(await screen.findByText(/the old route stays/)).toBeOnTheScreen();
    expect(spoken().filter(text => text.includes('old route'))).toHaveLength(1);
    await expectBanner(ROUNDABOUT);
  });

  test('has only the session saved along the way, not the route', async () => {
    const setItem = jest.spyOn(storage, 'setItem');

    await drive(fixesOnward(3));

    const keys = setItem.mock.calls.map(([key]) => key);
    setItem.mockRestore();
    expect(keys).toContain('store/navSession');
    expect(keys).not.toContain('store/navRoute');
  });
});

test.each([
  ['tr', '300 metre sonra: Sağa dönün'],
  ['de', 'In 300 Metern: Rechts abbiegen'],
] as const)('the voice speaks %s', async (language, text) => {
  await launch({ language });
  await navigate(town);

  await drive(fixesOnward(0.4));

  expect(phone.voice.spoken.at(-1)).toEqual({ text, language });
});

test('with location denied, navigation links to the settings and keeps the route', async () => {
  phone.location.allowed = false;
  await launch();

  await navigate(town);

  expect(
    await screen.findByRole('button', { name: 'Open settings' }),
  ).toBeOnTheScreen();
  expect(phone.location.ongoingNotices).toEqual([]);
  phone.location.allowed = true;
  await tap('Try again');
  await expectBanner('Turn right');
});

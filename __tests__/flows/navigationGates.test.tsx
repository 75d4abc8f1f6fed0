import { screen, waitFor } from '@testing-library/react-native';
import type { Profile } from '@kervan/domain/accounts/profile';
import type { Place } from '@kervan/domain/geo';
import { MINUTE } from '@kervan/domain/time/units';
import { bundledGate } from '../../backend/gates/catalogue';
import { driveThroughQueue } from '../../dev/drives/drive';
import { fixesAstray, fixesOnward } from '../../dev/drives/simulator';
import { postMeasurements } from '../../dev/samples/post';
import { testStack } from '../../dev/stack/stacks';
import { CARS_TO_TR } from '../../dev/waits/observations';
import { fetchRoute } from '../../src/features/routes/api/routing';
import { activeDrive } from '../../src/store/drive';
import { useQueueTimer } from '../../src/store/queueTimer';
import { useSettings } from '../../src/store/settings';
import { navigate, spoken } from '../support/navigation';
import { drive, launch, phone, tap } from '../support/phone';
import { addDriver, stored } from '../support/project';

const PLOVDIV = { label: 'Plovdiv', lat: 42.15, lng: 24.75 };
const HARMANLI = { label: 'Harmanli', lat: 41.93, lng: 25.9 };
const ISTANBUL = { label: 'İstanbul', lat: 41.01, lng: 28.95 };

const driveOn = (km: number) => drive(fixesOnward(km, { every: MINUTE }));
const presentRoute = () => activeDrive()?.course.route;
const timer = () => useQueueTimer.getState().timer;

async function headForKapikule(origin: Place, profile?: Partial<Profile>) {
  const backend = await launch({ as: profile && (await addDriver(profile)) });
  await waitFor(() =>
    expect(useSettings.getState()).toMatchObject(profile ?? {}),
  );
  await navigate(
    await fetchRoute(backend, {
      origin,
      destination: ISTANBUL,
      stops: [],
      vehicleClass: 'car',
      gateIds: ['kapikule'],
    }),
  );
}

describe('with five hours of queue at Kapıkule', () => {
  const OFFER = /Via Hamzabeyli you save about/;

  beforeEach(async () => {
    const now = { ...CARS_TO_TR, at: Date.now() };
    await postMeasurements(testStack, [
      { ...now, gateId: 'kapikule', minutes: 300 },
      { ...now, gateId: 'hamzabeyli', minutes: 20 },
    ]);
    await headForKapikule(PLOVDIV);
    await screen.findAllByText('5 h', { includeHiddenElements: true });
    await driveOn(2);
    await screen.findByText(OFFER);
  });

  test('one tap switches to the better gate', async () => {
    await tap('Switch');

    expect(
      await screen.findByRole('button', { name: /Hamzabeyli/ }),
    ).toBeOnTheScreen();
    expect(presentRoute()?.gates).toMatchObject([{ gateId: 'hamzabeyli' }]);
    expect(screen.queryByText(OFFER)).toBeNull();
  });

  test('the next check does not bring a declined gate up again', async () => {
    const { offer } = activeDrive()!.session;
    await tap('Keep route');

    await driveOn(40);

    await waitFor(() => expect(activeDrive()?.session.offer).not.toBe(offer));
    expect(screen.queryByText(OFFER)).toBeNull();
    expect(spoken().filter(text => OFFER.test(text))).toHaveLength(1);
    expect(phone.push.shown).toHaveLength(1);
  });
});

test('a driver who leaves the route gets a new one through the same gate', async () => {
  await headForKapikule(PLOVDIV);
  await driveOn(30);

  await drive(fixesAstray());

  await waitFor(() => expect(presentRoute()?.origin.label).toBe('My location'));
  expect(presentRoute()?.gates).toMatchObject([{ gateId: 'kapikule' }]);
});

test('a driver who has crossed at another gate is not sent back', async () => {
  await headForKapikule(PLOVDIV);
  const pastDerekoy = { lat: 41.9, lng: 27.35, accuracyM: 5, speedKmh: 0 };

  await drive(
    [0, 3].map(minutes => ({
      ...pastDerekoy,
      at: Date.now() + minutes * MINUTE,
    })),
  );

  await waitFor(() => expect(presentRoute()?.gates).toEqual([]));
});

describe('the queue timer', () => {
  const throughQueue = () =>
    driveThroughQueue(
      {
        gate: bundledGate('kapikule'),
        direction: 'toTR',
        startAt: Date.now(),
        seed: 1,
      },
      40,
    ).fixes;

  /** Gives the rest of the way through the queue. */
  async function joinQueue() {
    const fixes = throughQueue();
    await drive(fixes.slice(0, 120));
    return fixes.slice(120);
  }

  test('starts by itself for a driver who opted in, and shares the wait', async () => {
    await headForKapikule(HARMANLI, { timeCrossings: true });

    await drive(await joinQueue());

    await screen.findByText(/You crossed Kapıkule in (39|40|41) min/);
    await waitFor(async () =>
      expect(await stored('observations')).toHaveLength(1),
    );
  });

  test('stays off for a driver who did not opt in', async () => {
    await headForKapikule(HARMANLI, { timeCrossings: false });

    await joinQueue();

    expect(timer()).toBeNull();
  });

  test('stays off at a gate where the driver has stopped it', async () => {
    await headForKapikule(HARMANLI, { timeCrossings: true });
    await joinQueue();

    await tap('Close the timer');
    await tap('Stop');

    expect(timer()).toBeNull();
  });

  test('stops watching a gate that had no queue', async () => {
    await headForKapikule(HARMANLI, { timeCrossings: true });
    expect(timer()?.phase).toBe('watching');

    await driveOn(70);

    expect(timer()).toBeNull();
  });

  test('stops watching when navigation ends', async () => {
    await headForKapikule(HARMANLI, { timeCrossings: true });

    await tap('End navigation');
    await tap('End');

    expect(timer()).toBeNull();
    expect(phone.location.watched).toBe(false);
  });
});

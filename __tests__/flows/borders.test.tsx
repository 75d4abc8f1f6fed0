import { screen, waitFor } from '@testing-library/react-native';
import { MINUTE } from '@kervan/domain/time/units';
import { someoneReports } from '../../dev/samples/post';
import { storage } from '../../src/shared/services/storage';
import { expectRow, openGate, rowOf } from '../support/borders';
import {
  kill,
  launch,
  phone,
  relaunch,
  setReception,
  shiftClock,
  tap,
} from '../support/phone';
import { db } from '../support/project';

const firstBorder = () => screen.getAllByRole('heading', { name: /→/ })[0];

describe('acceptance check 1: border data loads', () => {
  beforeEach(async () => {
    await someoneReports(db, {
      gateId: 'kapikule',
      minutes: 130,
      madeAt: Date.now() - 10 * MINUTE,
    });
    await launch();
  });

  test('a guest sees a wait with its source and age', () =>
    expectRow('Kapıkule', /2 h 10.*Community.*10 min ago/));

  test('a silent gate has no recent data', () =>
    expectRow('Hamzabeyli', /No recent data/));

  test('the disclaimer is there', async () => {
    expect(
      await screen.findByText(/Official decisions rest with the authorities/),
    ).toBeOnTheScreen();
  });
});

test("another driver's report moves the least busy mark", async () => {
  await someoneReports(db, { gateId: 'hamzabeyli', minutes: 60 });
  await someoneReports(db, { gateId: 'derekoy', minutes: 90 });
  await launch();
  await expectRow('Hamzabeyli', /Least busy/);

  await someoneReports(db, { gateId: 'kapikule', minutes: 20 });

  await expectRow('Kapıkule', /Least busy: 40 min less than Hamzabeyli/);
  expect(rowOf('Hamzabeyli')).not.toHaveTextContent(/Least busy/);
});

test('one new estimate redraws one row', async () => {
  const gates = ['Kapıkule', 'Hamzabeyli', 'Dereköy', 'İpsala', 'Horgoš'];
  await someoneReports(db, { gateId: 'ipsala', minutes: 60 });
  await launch();
  await expectRow('Hamzabeyli', /driving/);
  const drawn = gates.map(gate => rowOf(gate).props);

  await someoneReports(db, { gateId: 'hamzabeyli', minutes: 20 });

  await expectRow('Hamzabeyli', /Community/);
  expect(
    gates.filter((gate, index) => rowOf(gate).props !== drawn[index]),
  ).toEqual(['Hamzabeyli']);
});

test('a closed gate shows no figure', async () => {
  await someoneReports(db, { gateId: 'kapikule', minutes: 0 });
  await db.doc('crossings/kapikule').update({ active: false });

  await launch();

  await expectRow('Kapıkule', /Closed until further notice/);
  expect(rowOf('Kapıkule')).not.toHaveTextContent(/0 min/);
});

test('a driver who is still waiting gives a lower bound', async () => {
  await someoneReports(db, {
    gateId: 'kapikule',
    minutes: 50,
    stillWaiting: true,
  });

  await launch();

  await expectRow('Kapıkule', /at least\s?50 min/);
});

test('the lesser gates unfold, with their passport limit', async () => {
  await launch();

  await tap('4 more gates');

  await expectRow('Đala', /Only some passports/);
});

test('the direction is remembered', async () => {
  await launch();
  await tap('From Türkiye');

  await relaunch();

  expect(await screen.findByText('Türkiye → Bulgaria')).toBeOnTheScreen();
});

test('the vehicle class is remembered', async () => {
  await launch();
  await tap('Car');
  await tap('Truck');

  await relaunch();

  await expectRow('Dereköy', /Not open to trucks/);
});

test("a favourite gate's border comes first", async () => {
  await launch();
  await openGate('Batrovci');

  await tap('Add to favourites');
  await tap('Back');

  await waitFor(() =>
    expect(firstBorder()).toHaveTextContent('Croatia → Serbia'),
  );
});

test('"Near me" puts the nearest border first', async () => {
  phone.location.standAt({ lat: 46.25, lng: 20.15 });
  await launch();

  await tap('Near me');

  await waitFor(() =>
    expect(firstBorder()).toHaveTextContent('Hungary → Serbia'),
  );
});

test('location is not asked for at launch', async () => {
  await launch();
  await expectRow('Kapıkule', /No recent data/);

  expect(phone.location.timesAsked).toBe(0);
});

test.each([
  ['tr', 'Bulgaristan → Türkiye'],
  ['de', 'Bulgarien → Türkei'],
] as const)('a phone set to %s reads "%s"', async (language, text) => {
  await launch({ language });

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

describe('with waits stored on the phone', () => {
  beforeEach(async () => {
    await someoneReports(db, {
      gateId: 'kapikule',
      minutes: 45,
      madeAt: Date.now() - 170 * MINUTE,
    });
    await launch();
    await expectRow('Kapıkule', /45 min/);
    await kill();
  });

  test.each(['airplane', 'serverDown'] as const)(
    'a cold start with reception "%s" shows them under a banner',
    async reception => {
      await setReception(reception);

      await launch();

      expect(
        await screen.findByText(/Offline. Last updated/),
      ).toBeOnTheScreen();
      await expectRow('Kapıkule', /45 min/);
    },
  );

  test('offline, an estimate turns to no recent data at three hours', async () => {
    shiftClock(20 * MINUTE);
    await setReception('airplane');

    await launch();

    await expectRow('Kapıkule', /No recent data/);
  });

  test('a damaged cache is replaced from the server', async () => {
    await storage.setItem('cache/estimates', '{"version":1,"val');

    await launch();

    await expectRow('Kapıkule', /45 min/);
  });
});

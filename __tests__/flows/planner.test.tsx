import { screen, waitFor } from '@testing-library/react-native';
import { someoneReports } from '../../dev/samples/post';
import { expectRow, openGate, rowOf } from '../support/borders';
import {
  fill,
  launch,
  phone,
  relaunch,
  setReception,
  tap,
} from '../support/phone';
import { db } from '../support/project';
import {
  choosePlace,
  drawn,
  markersOnMap,
  pickPlace,
  planRoute,
} from '../support/routes';

async function queuesAre(waits: Record<string, number>): Promise<void> {
  for (const [gateId, minutes] of Object.entries(waits)) {
    await someoneReports(db, { gateId, minutes });
  }
}

async function openPlanner(): Promise<void> {
  await launch();
  await tap('Map');
}

async function planFromSofia(): Promise<void> {
  await openPlanner();
  await planRoute('Sofia', 'İstanbul');
  await screen.findByText('Recommended');
}

test('a new estimate turns the advice and the line to another gate', async () => {
  await queuesAre({ hamzabeyli: 30, pazarkule: 240 });
  await planFromSofia();
  await screen.findByText(/^Kapıkule saves about/);

  await queuesAre({ kapikule: 240 });

  expect(
    await screen.findByText(/^Hamzabeyli saves about 2 h/),
  ).toBeOnTheScreen();
  expect(
    screen.getByText(/more driving, 3 h 30 less waiting/),
  ).toBeOnTheScreen();
  expect(markersOnMap('gate')).toEqual(['Hamzabeyli']);
  expect(drawn().segments.at(-1)?.tone).toBe('good');
});

test('a silent gate is labelled and mentioned, but not recommended', async () => {
  await queuesAre({ kapikule: 400 });

  await planFromSofia();

  expect(
    screen.getByText(/may be quicker, but no live figure/),
  ).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Hamzabeyli' })).toHaveTextContent(
    /Allowance · \d+\skm/,
  );
  expect(
    screen.getByRole('heading', { name: 'Keep to Kapıkule' }),
  ).toBeOnTheScreen();
});

test('with no waits known at all, the answer is the shortest drive and not a tie', async () => {
  await planFromSofia();

  expect(
    screen.getByRole('heading', { name: 'Keep to Kapıkule' }),
  ).toBeOnTheScreen();
});

test('"Route via this gate" arrives with the gate set', async () => {
  await launch();
  await openGate('Dereköy');

  await tap('Route via this gate');
  await planRoute('Sofia', 'İstanbul');

  expect(await screen.findByText('Your choice: Dereköy')).toBeOnTheScreen();
  expect(markersOnMap('gate')).toEqual(['Dereköy']);
});

test('after a restart without a signal, another gate can still be picked', async () => {
  await planFromSofia();
  await setReception('airplane');
  await relaunch();
  await tap('Map');

  await tap('Hamzabeyli');

  expect(markersOnMap('gate')).toEqual(['Hamzabeyli']);
});

test('Start opens navigation, which asks for the location', async () => {
  await planFromSofia();
  phone.location.allowed = false;

  await tap('Start');

  expect(
    await screen.findByRole('button', { name: 'Open settings' }),
  ).toBeOnTheScreen();
});

test('a stop is put on the route', async () => {
  await planFromSofia();

  await tap(/^Change the trip/);
  await tap('Stop or gate');
  await pickPlace('Burgas');

  await waitFor(() => expect(markersOnMap('gate')).toEqual(['Dereköy']));
  expect(markersOnMap('stop')).toEqual(['Burgas']);
});

test('looking again from further on leaves out the borders behind', async () => {
  phone.location.standAt({ lat: 42.14, lng: 24.75 });
  await openPlanner();
  await planRoute('Beograd', 'İstanbul');

  await tap('Plan from my location');

  await waitFor(() => expect(markersOnMap('gate')).toEqual(['Kapıkule']));
});

test('the search tells namesakes apart, without asking for the location', async () => {
  await openPlanner();
  await tap(/^From: /);

  await fill('Town or gate', 'eregli');

  expect(await screen.findByText('Konya, Türkiye')).toBeOnTheScreen();
  expect(screen.getByText('Zonguldak, Türkiye')).toBeOnTheScreen();
  expect(phone.location.timesAsked).toBe(0);
});

test('the same place twice gets its message', async () => {
  await openPlanner();

  await planRoute('Sofia', 'Sofia');

  expect(
    await screen.findByText(/^The same place comes twice/),
  ).toBeOnTheScreen();
});

test('a location outside the covered area gets its message', async () => {
  phone.location.standAt({ lat: 40.42, lng: -3.7 });
  await openPlanner();
  await choosePlace('To', 'İstanbul');

  await tap(/^From: /);
  await tap('My location');

  expect(
    await screen.findByText(/^My location is outside the covered area/),
  ).toBeOnTheScreen();
});

test('a server that cannot be reached gets its message, and another try', async () => {
  await planFromSofia();
  await tap(/^Change the trip/);
  await setReception('serverDown');
  await tap('Swap start and destination');
  await screen.findByText(/^No connection/);

  await setReception('good');
  await tap('Try again');

  expect(await screen.findByText('Gates into Bulgaria')).toBeOnTheScreen();
});

describe('the detour on Borders', () => {
  const EXTRA_DRIVING = /1 h \d\d more driving than Kapıkule/;

  test('gets its verdict once both gates have a figure', async () => {
    await queuesAre({ hamzabeyli: 30 });
    await launch();
    await expectRow('Hamzabeyli', EXTRA_DRIVING);
    expect(rowOf('Hamzabeyli')).not.toHaveTextContent(/The detour/);

    await queuesAre({ kapikule: 60 });

    await expectRow('Hamzabeyli', /Least busy.*The detour does not pay/);
  });

  test('is still there after a restart without a signal', async () => {
    await launch();
    await expectRow('Hamzabeyli', EXTRA_DRIVING);

    await setReception('airplane');
    await relaunch();

    await expectRow('Hamzabeyli', EXTRA_DRIVING);
  });
});

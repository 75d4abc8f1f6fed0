import { act, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { askAssistantCall } from '@kervan/domain/assistant/calls';
import { DEFAULT_VEHICLE } from '@kervan/domain/vehicle';
import { estimateWait } from '@kervan/domain/waits/estimate';
import { SOFIA } from '../../dev/standIns/devActions';
import { sensor } from '../../dev/waits/observations';
import { fetchRoute } from '../../src/features/routes/api/routing';
import { callFunction } from '../../src/shared/services/callFunction';
import { refusalOf } from '../../src/shared/services/failure';
import { useThread } from '../../src/store/assistant';
import { activeDrive, startDrive } from '../../src/store/drive';
import { openInPlanner, usePlanner } from '../../src/store/planner';
import {
  fill,
  launch,
  phone,
  relaunch,
  setReception,
  tap,
} from '../support/phone';
import { addDriver, db, stored } from '../support/project';

const BEOGRAD = { label: 'Beograd', lat: 44.804, lng: 20.465 };
const NIS = { label: 'Niš', lat: 43.325, lng: 21.903 };
const PLOVDIV = { label: 'Plovdiv', lat: 42.15, lng: 24.75 };
const ISTANBUL = { label: 'İstanbul', lat: 41.014, lng: 28.95 };

async function openAssistant(options?: Parameters<typeof launch>[0]) {
  await launch(options);
  await tap(/^(Assistant|Asistan)$/);
}

async function ask(question: string) {
  await fill('Your question', question);
  await tap('Ask');
}

function measureAtKapikule(minutes: number) {
  const at = Date.now();
  const waits = {
    kapikule_toTR_car: estimateWait([sensor(minutes, { at })], at),
  };
  return db.doc('estimates/kapikule').set({ gateId: 'kapikule', waits });
}

test('acceptance check 9: "fuel stop near Sofia" shows a stop card, and "Add to route" inserts it', async () => {
  await openAssistant();
  act(() =>
    openInPlanner({
      origin: BEOGRAD,
      stops: [NIS, PLOVDIV],
      destination: ISTANBUL,
      gateIds: [],
    }),
  );

  await ask('fuel stop near Sofia');
  expect(await screen.findByText('Town')).toBeOnTheScreen();
  await tap('Add to route');

  expect(usePlanner.getState().stops.map(({ label }) => label)).toEqual([
    'Niš',
    'Sofia',
    'Plovdiv',
  ]);
  await tap('On your route: show the map');
  expect(await screen.findByText(/3 stops/)).toBeOnTheScreen();
});

test('during navigation, the stop goes into the drive', async () => {
  const backend = await launch();
  await tap('Assistant');
  const route = await fetchRoute(backend, {
    origin: NIS,
    destination: PLOVDIV,
    stops: [],
    gateIds: ['gradina'],
    vehicleClass: 'car',
  });
  await ask('fuel stop near Sofia');
  await screen.findByText('Town');
  act(() => startDrive(route));

  await tap('Add to route');

  await waitFor(() =>
    expect(activeDrive()?.course.route.stops).toMatchObject([
      { label: 'Sofia' },
    ]),
  );
});

test('without a route, "Add to route" starts one', async () => {
  await openAssistant();

  await tap('Fuel stop near Sofia');
  await tap('Add to route');

  expect(
    await screen.findByRole('button', { name: 'To: Sofia' }),
  ).toBeOnTheScreen();
});

test('a wait opens its gate, and a route opens the planner', async () => {
  await measureAtKapikule(130);
  await openAssistant();

  await ask('kapikulede sira var mi');
  await tap(/^2 h 10/);
  expect(
    await screen.findByRole('button', { name: 'Report wait' }),
  ).toBeOnTheScreen();
  await tap('Back');

  await ask('Which gate from Sofia to Istanbul?');
  await tap('Open on the map');
  expect(
    await screen.findByRole('button', {
      name: /Change the trip: Sofia → İstanbul/,
    }),
  ).toBeOnTheScreen();
});

test('a spoken question gets a spoken answer, and a typed one does not', async () => {
  await measureAtKapikule(130);
  await openAssistant({ language: 'tr' });
  await tap('Avusturya vinyeti kaç euro?');
  await screen.findByText(/^Avusturya ·/);
  expect(phone.dictation.timesAsked).toBe(0);

  await tap('Sesli sor');
  await waitFor(() => expect(phone.dictation.listeningIn).toBe('tr'));
  act(() => phone.dictation.say('Kapıkule kaç saat'));

  await waitFor(() =>
    expect(phone.voice.spoken).toEqual([
      {
        language: 'tr',
        text: expect.stringContaining(
          'Kapıkule, Türkiye yönü: 2 saat 10 dakika.',
        ),
      },
    ]),
  );
  expect(phone.dictation.listeningIn).toBeNull();
});

test('typing works when the microphone is denied', async () => {
  phone.dictation.allowed = false;
  await openAssistant();

  await tap('Speak a question');
  expect(
    await screen.findByText(/no access to the microphone/),
  ).toBeOnTheScreen();
  await ask('How are you?');

  expect(
    await screen.findByText('I have no answer to that.'),
  ).toBeOnTheScreen();
});

test('the position is sent only after "Near me", and is not kept', async () => {
  const post = jest.spyOn(axios, 'post');
  const sent = () => JSON.stringify(post.mock.calls);
  phone.location.standAt(SOFIA);
  await openAssistant();

  await ask('Pharmacy');
  await screen.findByText('Where? Name a town or a gate.');
  expect(phone.location.timesAsked).toBe(0);
  expect(sent()).not.toContain(`${SOFIA.lat}`);
  await tap('Near me');

  expect(await screen.findByText('Pharmacy near you')).toBeOnTheScreen();
  expect(sent()).toContain(`${SOFIA.lat}`);
  expect(JSON.stringify(useThread.getState())).not.toContain(`${SOFIA.lat}`);
  post.mockRestore();
});

test('offline it says so, and a restart loses no answer, failed question or draft', async () => {
  await openAssistant();
  await ask('Hello');
  await screen.findByText('I have no answer to that.');

  await setReception('airplane');
  expect(await screen.findByText(/^Offline\. You can ask/)).toBeOnTheScreen();
  await tap('What is the weather in Belgrade?');
  await fill('Your question', 'Diesel in');
  expect(screen.getByRole('button', { name: 'Ask' })).toBeDisabled();
  await setReception('good');
  await relaunch();
  await tap('Assistant');

  expect(await screen.findByText('Hello')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Diesel in')).toBeOnTheScreen();
  await tap('Try again');
  expect(await screen.findByLabelText(/^Beograd, .*°C/)).toBeOnTheScreen();
});

test('a guest sees what is left, and after the tenth answer is offered sign-in instead of examples', async () => {
  await openAssistant();
  await screen.findByText(/^10 of 10 questions left · resets at \d\d:\d\d$/);
  await ask('Kapıkule');
  await screen.findByText(/^9 of 10/);
  const { docs } = await db.collection('assistantQuotas').get();
  await Promise.all(docs.map(({ ref }) => ref.update({ used: 9 })));

  await ask('Hello');

  await screen.findByText('I have no answer to that.');
  expect(
    await screen.findByRole('button', { name: 'Sign in for 30 a day' }),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Fuel stop near Sofia')).toBeNull();
  expect(await stored('assistantQuotas')).toMatchObject([
    { used: 10 },
    { used: 10 },
  ]);
});

test("a driver's count is on the server, and their thread leaves the phone with them", async () => {
  const driver = await addDriver();
  await openAssistant({ as: driver });
  await ask('Kapıkule');
  await screen.findByText(/^29 of 30/);
  expect(await stored(`users/${driver.id}/assistantQuotas`)).toMatchObject([
    { used: 1 },
  ]);

  await tap('Back');
  await tap('Profile');
  await tap('Sign out');
  await tap('Yes, sign out');

  await waitFor(() => expect(useThread.getState().exchanges).toEqual([]));
});

test('a question of 501 characters is refused by the screen, which keeps it, and by the server', async () => {
  const text = 'a'.repeat(501);
  const backend = await launch();
  await tap('Assistant');

  await ask(text);

  expect(
    screen.getByText(/up to 500 characters\. Shorten it by 1\./),
  ).toBeOnTheScreen();
  expect(screen.getByDisplayValue(text)).toBeOnTheScreen();
  const request = {
    installId: 'a-test-phone-0123456',
    unfinished: null,
    vehicle: DEFAULT_VEHICLE,
    direction: 'toTR',
    passportsQualify: false,
    hasRoute: false,
    route: null,
    position: null,
  } as const;
  const send = (question: string) =>
    callFunction(backend, askAssistantCall, {
      ...request,
      text: question,
    }).catch(refusalOf);
  expect(await send(text)).toMatchObject({ reason: 'invalid' });
  expect(await send(text.slice(1))).toMatchObject({ answer: { kind: 'help' } });
});

import { screen, waitFor } from '@testing-library/react-native';
import { bundledGate } from '../../backend/gates/catalogue';
import type { Login } from '../../dev/samples/logins';
import { reportSubmission, submit } from '../../dev/samples/post';
import { storage } from '../../src/shared/services/storage';
import { expectRow, openGate, sendReport } from '../support/borders';
import {
  kill,
  launch,
  phone,
  relaunch,
  setReception,
  tap,
} from '../support/phone';
import { addDriver, db, stored } from '../support/project';

let driver: Login;

const expectPublished = (...reports: object[]) =>
  waitFor(async () => expect(await stored('reports')).toMatchObject(reports));

beforeEach(async () => {
  driver = await addDriver();
  phone.location.standAt(bundledGate('kapikule').exits.toTR);
  await launch({ as: driver });
  await openGate('Kapıkule');
});

describe('acceptance check 2: a report near the gate', () => {
  beforeEach(async () => {
    await sendReport('45', 'Keep left');
    await expectPublished({ minutes: 45, remote: false });
  });

  test('appears in the detail', async () => {
    await screen.findByText('Sent');

    expect(screen.getByText('Keep left')).toBeOnTheScreen();
  });

  test('refreshes the estimate', async () => {
    await tap('Back');

    await expectRow('Kapıkule', /45 min.*Community/);
  });
});

test('acceptance check 3: a second report gets the minutes left of the cooldown', async () => {
  await sendReport('45');
  await screen.findByText('Sent');

  await sendReport('50');

  expect(
    await screen.findByText(/report again in (19|20) min/),
  ).toBeOnTheScreen();
  await expectPublished({ minutes: 45 });
});

test('the server enforces the cooldown of a report from another phone', async () => {
  await submit(
    db,
    driver.id,
    reportSubmission({ gateId: 'kapikule', minutes: 45 }),
  );

  await sendReport('50');

  expect(
    await screen.findByText(/report again in (19|20) min/),
  ).toBeOnTheScreen();
  await expectPublished({ minutes: 45 });
});

test('acceptance check 4: with location denied, a report is saved as remote', async () => {
  phone.location.allowed = false;

  await sendReport('45');

  await expectPublished({ minutes: 45, remote: true });
});

test('a report goes as remote when the position is slow to come', async () => {
  phone.location.standAt(null);

  await sendReport('45');

  await expectPublished({ remote: true });
});

test.each(['-1', '721', 'abc', ''])(
  'minutes of "%s" get a message at the field',
  async minutes => {
    await sendReport(minutes);

    expect(
      await screen.findByText('Enter whole minutes from 0 to 720.'),
    ).toBeOnTheScreen();
  },
);

test('a note of 281 characters gets a message at the field', async () => {
  await sendReport('45', 'x'.repeat(281));

  expect(
    await screen.findByText('Shorten the note to 280 characters.'),
  ).toBeOnTheScreen();
});

test('a refused report can be sent again', async () => {
  const profile = db.doc(`users/${driver.id}`);
  await profile.update({ bannedUntil: Date.parse('2099-01-01') });
  await sendReport('45');
  await screen.findByText(/A moderator has stopped your posts/);
  await profile.update({ bannedUntil: null });

  await tap('Try again');

  await expectPublished({ minutes: 45 });
});

test('a report outlasts a server that goes down as it is sent', async () => {
  await setReception('serverDown');
  await sendReport('45');
  await screen.findByText('Pending');

  await setReception('good');

  await expectPublished({ minutes: 45 });
});

describe('a report made offline', () => {
  beforeEach(async () => {
    await setReception('airplane');
    await sendReport('45', 'Made offline');
    await screen.findByText('Pending');
  });

  test('is delivered on reconnecting', async () => {
    await setReception('good');

    await expectPublished({ minutes: 45 });
  });

  test('survives a restart, even with the cache damaged', async () => {
    await storage.setItem('cache/gates', 'damaged');
    await relaunch();

    await setReception('good');

    await expectPublished({ minutes: 45 });
  });

  test('gives way to a newer one for the same gate', async () => {
    await sendReport('90');
    await screen.findByText('1 h 30');

    await setReception('good');

    await expectPublished({ minutes: 90 });
  });

  test('is published once when the phone never heard the reply and sends it again', async () => {
    await kill();
    const beforeSending = await storage.getMany(await storage.getAllKeys());
    await setReception('good');
    await launch();
    await expectPublished({ minutes: 45 });
    await kill();
    await storage.setMany(beforeSending as Record<string, string>);

    await launch();
    await openGate('Kapıkule');

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
    expect(await stored(`users/${driver.id}/submissions`)).toHaveLength(1);
  });

  test('is neither shown nor sent when another driver signs in', async () => {
    await kill();
    await setReception('good');
    await launch({ as: await addDriver() });
    await openGate('Kapıkule');

    await sendReport('10');

    await expectPublished({ minutes: 10 });
    expect(screen.queryByText('Made offline')).toBeNull();
  });
});

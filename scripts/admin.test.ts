import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { readProfile } from '../backend/accounts/profiles';
import { loadGates } from '../backend/gates/loadGates';
import { addLogin, type Login } from '../dev/samples/logins';
import { adminOf, emulatorEnv } from '../dev/stack/admin';
import { testStack } from '../dev/stack/stacks';
import { liftBan, setModerator, setPremium } from './admin/accounts';
import { setGateActive } from './admin/gates';

const stack = { ...testStack, projectId: `demo-${randomUUID()}` };
const project = adminOf(stack);
const { auth, db } = project;
let driver: Login;

const profile = () => readProfile(db, driver.id);
const claims = async () => (await auth.getUser(driver.id)).customClaims;
const isActive = async () =>
  (await db.doc('crossings/derekoy').get()).get('active');

beforeEach(async () => {
  driver = await addLogin(project, `${randomUUID()}@kervan.example`, {
    bannedUntil: Date.parse('2099-01-01'),
  });
});

test('the command makes a moderator, however the address is capitalised', async () => {
  const command = [
    '--import',
    'tsx',
    'scripts/admin.ts',
    'moderator',
    'grant',
    driver.email.toUpperCase(),
  ];

  await promisify(execFile)(process.execPath, command, {
    env: { ...process.env, ...emulatorEnv(stack) },
  });

  expect(await profile()).toMatchObject({ role: 'moderator' });
  expect(await claims()).toEqual({ moderator: true });
});

test('a removed moderator loses both the role and the claim', async () => {
  await setModerator(project, driver.email, true);

  await setModerator(project, driver.email, false);

  expect(await profile()).toMatchObject({ role: 'driver' });
  expect(await claims()).toEqual({ moderator: false });
});

test('premium is granted and removed', async () => {
  await setPremium(project, driver.email, true);
  expect(await profile()).toMatchObject({ premium: true });

  await setPremium(project, driver.email, false);
  expect(await profile()).toMatchObject({ premium: false });
});

test('a ban is lifted', async () => {
  await liftBan(project, driver.email);

  expect(await profile()).toMatchObject({ bannedUntil: null });
});

test('an address that was registered but never proved gets no role', async () => {
  const email = 'unproved@kervan.example';
  await auth.createUser({ email });

  await expect(setModerator(project, email, true)).rejects.toThrow(
    `Nobody has signed in to Kervan as ${email}.`,
  );
});

test('a gate is closed and reopened by either of its names', async () => {
  await loadGates(db);

  await setGateActive(db, 'DEREKÖY', false);
  expect(await isActive()).toBe(false);

  await setGateActive(db, 'malko tarnovo', true);
  expect(await isActive()).toBe(true);
});

test('an unknown gate gets the list of gates', async () => {
  await expect(setGateActive(db, 'nowhere', false)).rejects.toThrow(
    /no gate "nowhere".*kapikule/,
  );
});

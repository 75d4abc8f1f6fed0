import { randomUUID } from 'node:crypto';
import { createFunctions } from '../backend/createFunctions';
import { acceptNoReceipt } from '../backend/premium/receipts';
import { loopbackFetch } from '../dev/functions/loopbackFetch';
import { TEST_PASSWORD } from '../dev/samples/logins';
import { GENERATED_DIR } from '../scripts/roads/ensureRoads';
import { call, tokenFor } from './support/calls';
import { admin } from './support/project';

const endpoints = Object.entries(
  createFunctions({
    fetch: loopbackFetch,
    generatedDir: GENERATED_DIR,
    checkReceipt: acceptNoReceipt,
  }),
).map(([name, { __endpoint: endpoint }]) => ({ name, ...endpoint }));

const callables = endpoints
  .filter(({ callableTrigger }) => callableTrigger)
  .map(({ name }) => name);

const forDrivers: [string, unknown][] = [
  ['requestDeletion', null],
  ['claimPremium', { receipt: 'receipt' }],
  ['moderate', { action: 'hide', targetType: 'message', targetId: 'one' }],
];

test('every function has a cap on its instances', () => {
  expect(
    endpoints.filter(({ maxInstances }) => typeof maxInstances !== 'number'),
  ).toEqual([]);
});

test.each(callables)('%s refuses a malformed request', async name => {
  expect(await call(name, ['not what it takes'])).toMatchObject({
    error: { status: 'INVALID_ARGUMENT' },
  });
});

test.each([
  ['sendSignInCode', 'email'],
  ['redeemSignInCode', 'code'],
  ['claimPremium', 'receipt'],
  ['askAssistant', 'text'],
  ['assistantQuota', 'installId'],
  ['searchPlaces', 'query'],
])('%s names an oversized %s', async (name, field) => {
  const { error } = await call(name, { [field]: '1'.repeat(200_000) });

  expect(error.message).toMatch(new RegExp(`Too big.*\\n.*at ${field}`));
});

test.each(forDrivers)('%s refuses a guest', async (name, request) => {
  expect(await call(name, request)).toMatchObject({
    error: { status: 'UNAUTHENTICATED' },
  });
});

test.each(forDrivers)(
  '%s refuses an account whose address is not verified',
  async (name, request) => {
    const email = `${randomUUID()}@kervan.example`;
    await admin.auth.createUser({ email, password: TEST_PASSWORD });

    expect(await call(name, request, await tokenFor(email))).toMatchObject({
      error: { status: 'UNAUTHENTICATED' },
    });
  },
);

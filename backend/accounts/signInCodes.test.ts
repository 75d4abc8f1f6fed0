import { Refused } from '@kervan/domain/refusal';
import { DAY, MINUTE, SECOND } from '@kervan/domain/time/units';
import { scratchDb } from '../../dev/testing/server';
import {
  codeRef,
  issueCode,
  sendCode,
  spendCode,
  type CodeStore,
} from './signInCodes';

const EMAIL = 'driver@kervan.example';
const NOW = Date.parse('2027-07-17T10:00Z');

let store: CodeStore;
let code: string;

beforeEach(async () => {
  store = { db: scratchDb(), secret: 'secret' };
  code = await issueCode(store, EMAIL, NOW);
});

test('of 50 uses of a code at once, one succeeds', async () => {
  const uses = await Promise.allSettled(
    Array.from({ length: 50 }, () => spendCode(store, EMAIL, code, NOW)),
  );

  expect(uses.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
});

test('a wrong code is refused', () =>
  expect(spendCode(store, EMAIL, 'wrong', NOW)).rejects.toThrow('wrongCode'));

test('a code does not work for another address', () =>
  expect(spendCode(store, 'other@kervan.example', code, NOW)).rejects.toThrow(
    'codeExpired',
  ));

test('a code expires after ten minutes', () =>
  expect(spendCode(store, EMAIL, code, NOW + 11 * MINUTE)).rejects.toThrow(
    'codeExpired',
  ));

test('five wrong tries use the code up', async () => {
  for (let tries = 0; tries < 5; tries++) {
    await expect(spendCode(store, EMAIL, 'wrong', NOW)).rejects.toThrow(
      'wrongCode',
    );
  }

  await expect(spendCode(store, EMAIL, code, NOW)).rejects.toThrow(
    'codeExpired',
  );
});

test('a second code must wait a minute', () =>
  expect(issueCode(store, EMAIL, NOW + 59 * SECOND)).rejects.toMatchObject({
    refusal: { reason: 'codeTooSoon', until: NOW + MINUTE },
  }));

test('after a failed mail, a second request is not told that a code was sent', async () => {
  const later = NOW + MINUTE;
  const brokenMail = () => Promise.reject(new Refused('mailFailed'));
  await expect(sendCode(store, EMAIL, brokenMail, later)).rejects.toThrow();
  await expect(issueCode(store, EMAIL, later + SECOND)).rejects.toThrow(
    'mailFailed',
  );
});

test('an address gets ten codes a day', async () => {
  for (let sent = 1; sent < 10; sent++) {
    await issueCode(store, EMAIL, NOW + sent * MINUTE);
  }

  await expect(
    issueCode(store, EMAIL, NOW + 20 * MINUTE),
  ).rejects.toMatchObject({
    refusal: { reason: 'codeLimit', until: NOW + DAY },
  });
});

test('neither the address nor the code is stored', async () => {
  const stored = await codeRef(store, EMAIL).get();

  expect(JSON.stringify([stored.id, stored.data()])).not.toMatch(
    new RegExp(`${EMAIL}|"${code}"`),
  );
});

// One-time codes that prove an e-mail address. Neither the address nor the
// code is stored: only keyed hashes of them.
import { createHmac, randomInt } from 'node:crypto';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { CODE_LENGTH, CODE_LIFE_MINUTES } from '@kervan/domain/accounts/signIn';
import { Refused, type RefusalReason } from '@kervan/domain/refusal';
import { DAY, MINUTE } from '@kervan/domain/time/units';

const TRIES = 5;
const SENDS_A_DAY = 10;

const storedCodeSchema = z.object({
  hash: z.string(),
  triesLeft: z.number(),
  validUntil: z.number(),
  /** Oldest first. */
  sentAt: z.array(z.number()),
  mailFailed: z.boolean().default(false),
});

export interface CodeStore {
  db: Firestore;
  secret: string;
}

function keyedHash({ secret }: CodeStore, text: string): string {
  return createHmac('sha256', secret).update(text).digest('hex');
}

export function codeRef(store: CodeStore, email: string) {
  return store.db.collection('signInCodes').doc(keyedHash(store, email));
}

function assertMaySend(
  sentToday: number[],
  lastMailFailed: boolean,
  now: number,
): void {
  if (sentToday.length >= SENDS_A_DAY) {
    throw new Refused('codeLimit', Math.min(...sentToday) + DAY);
  }
  const justSentAt = sentToday.find(at => now - at < MINUTE);
  if (justSentAt !== undefined) {
    // The phone takes "too soon" to mean that a code is in the inbox.
    const reason = lastMailFailed ? 'mailFailed' : 'codeTooSoon';
    throw new Refused(reason, justSentAt + MINUTE);
  }
}

/** Makes a new code for the address, in place of any earlier one. */
export async function issueCode(
  store: CodeStore,
  email: string,
  now: number,
): Promise<string> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const ref = codeRef(store, email);
  await store.db.runTransaction(async transaction => {
    const stored = storedCodeSchema
      .optional()
      .parse((await transaction.get(ref)).data());
    const sentToday = stored?.sentAt.filter(at => now - at < DAY) ?? [];
    assertMaySend(sentToday, stored?.mailFailed ?? false, now);
    transaction.set(ref, {
      hash: keyedHash(store, `${email} ${code}`),
      triesLeft: TRIES,
      validUntil: now + CODE_LIFE_MINUTES * MINUTE,
      sentAt: [...sentToday, now],
      expiresAt: new Date(now + DAY),
    });
  });
  return code;
}

/** A code whose mail fails still counts towards the limits. */
export async function sendCode(
  store: CodeStore,
  email: string,
  mail: (code: string) => Promise<void>,
  now: number,
): Promise<void> {
  const code = await issueCode(store, email, now);
  try {
    await mail(code);
  } catch (error) {
    await codeRef(store, email).update({ mailFailed: true });
    throw error;
  }
}

/** Uses the code up, or refuses it. */
export async function spendCode(
  store: CodeStore,
  email: string,
  code: string,
  now: number,
): Promise<void> {
  const ref = codeRef(store, email);
  // Throwing inside the transaction would roll the count of tries back.
  const refusal = await store.db.runTransaction<RefusalReason | null>(
    async transaction => {
      const stored = storedCodeSchema
        .optional()
        .parse((await transaction.get(ref)).data());
      if (!stored || stored.triesLeft === 0 || now > stored.validUntil) {
        return 'codeExpired';
      }
      const right = stored.hash === keyedHash(store, `${email} ${code}`);
      transaction.update(ref, { triesLeft: right ? 0 : stored.triesLeft - 1 });
      return right ? null : 'wrongCode';
    },
  );
  if (refusal) {
    throw new Refused(refusal);
  }
}

import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { Refused, type RefusalReason } from '@kervan/domain/refusal';
import type { Posting } from '../submissions/publisher';

interface Cooldown {
  /** What the driver may do only once in that time. */
  subject: string;
  lasts: number;
  refusal: RefusalReason;
}

export const cooldownsIn = (db: Firestore) => db.collection('waitCooldowns');

/** Starts the cooldown by the server's clock, or refuses while one is running. */
export async function startCooldown(
  { db, transaction, userId, now }: Posting,
  { subject, lasts, refusal }: Cooldown,
): Promise<void> {
  const ref = cooldownsIn(db).doc(`${userId}_${subject}`);
  const running = await transaction.get(ref);
  const runsUntil = z.number().default(now).parse(running.get('until'));
  if (runsUntil > now) {
    throw new Refused(refusal, runsUntil);
  }
  const until = now + lasts;
  transaction.set(ref, { userId, until, expiresAt: new Date(until) });
}

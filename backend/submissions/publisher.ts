import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { z } from 'zod';
import type { Profile } from '@kervan/domain/accounts/profile';
import { Refused } from '@kervan/domain/refusal';

/** A submission from a driver who may post. */
export interface Posting {
  db: Firestore;
  transaction: Transaction;
  /** The id for the public document. It does not reveal the author. */
  id: string;
  userId: string;
  author: Profile;
  /** By the phone's clock, but never later than `now`. */
  madeAt: number;
  now: number;
}

/** Work that must not hold the transaction up, such as refreshing an estimate. */
export type FollowUp = () => Promise<unknown>;

/**
 * Checks one kind of submission and writes it, in the posting's transaction.
 * To refuse, it throws a `Refused` before its first write.
 */
export type Publisher<Payload = unknown> = (
  payload: Payload,
  posting: Posting,
) => Promise<FollowUp | void>;

export function publisherOf<Payload>(
  schema: z.ZodType<Payload>,
  publish: Publisher<Payload>,
): Publisher {
  return async (payload, posting) => {
    const parsed = schema.safeParse(payload);
    if (!parsed.success) {
      throw new Refused('invalid');
    }
    return publish(parsed.data, posting);
  };
}

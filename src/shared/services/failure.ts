import { onlineManager } from '@tanstack/react-query';
import { isAxiosError } from 'axios';
import { FirebaseError } from 'firebase/app';
import pTimeout from 'p-timeout';
import { z } from 'zod';
import {
  Refused,
  refusalSchema,
  type Refusal,
  type RefusalReason,
} from '@kervan/domain/refusal';
import { SECOND } from '@kervan/domain/time/units';

/** How long a driver is kept waiting for the server. */
const PATIENCE = 20 * SECOND;

const REASONS_BY_FIREBASE_CODE: Record<string, RefusalReason> = {
  'auth/invalid-credential': 'wrongPassword',
  'auth/wrong-password': 'wrongPassword',
  'auth/user-not-found': 'wrongPassword',
  'auth/too-many-requests': 'tooManyTries',
  'auth/requires-recent-login': 'signInAgain',
  'auth/user-token-expired': 'signedOut',
  'auth/user-disabled': 'deleting',
  'auth/network-request-failed': 'offline',
  'permission-denied': 'forbidden',
  unavailable: 'offline',
};

const refusedCallSchema = z.object({
  error: z.object({ details: refusalSchema }),
});

/** What to tell the driver about any error. */
export function refusalOf(error: unknown): Refusal {
  if (error instanceof Refused) {
    return error.refusal;
  }
  if (error instanceof FirebaseError) {
    return {
      reason: REASONS_BY_FIREBASE_CODE[error.code] ?? 'failed',
      until: null,
    };
  }
  if (isAxiosError(error)) {
    const refused = refusedCallSchema.safeParse(error.response?.data);
    return (
      refused.data?.error.details ?? {
        reason: error.response ? 'failed' : 'offline',
        until: null,
      }
    );
  }
  return { reason: 'failed', until: null };
}

/** Asks the server for something that the driver is waiting for: not offline, and not without end. */
export async function askServer<Result>(
  request: () => Promise<Result>,
): Promise<Result> {
  if (!onlineManager.isOnline()) {
    throw new Refused('offline');
  }
  return pTimeout(request(), {
    milliseconds: PATIENCE,
    message: new Refused('slow'),
  });
}

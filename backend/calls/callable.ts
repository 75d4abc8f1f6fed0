import {
  HttpsError,
  onCall,
  type CallableOptions,
  type CallableRequest,
} from 'firebase-functions/https';
import { z } from 'zod';
import type { Call } from '@kervan/domain/call';
import { Refused } from '@kervan/domain/refusal';

export interface Caller {
  /** Null for a guest. An account with an unverified address is a guest. */
  userId: string | null;
  ip: string;
}

function callerOf({ auth, rawRequest }: CallableRequest): Caller {
  return {
    userId: auth?.uid && auth.token.email_verified ? auth.uid : null,
    ip: rawRequest.ip ?? 'unknown',
  };
}

function httpsErrorFor({ refusal }: Refused, message: string): HttpsError {
  switch (refusal.reason) {
    case 'invalid':
      return new HttpsError('invalid-argument', message, refusal);
    case 'signedOut':
      return new HttpsError('unauthenticated', message, refusal);
    case 'forbidden':
      return new HttpsError('permission-denied', message, refusal);
    default:
      return new HttpsError('failed-precondition', message, refusal);
  }
}

/** Serves a call: checks its request, and passes a `Refused` on to the phone. */
export function callable<Request, Reply>(
  call: Call<Request, Reply>,
  handle: (request: Request, caller: Caller) => Promise<NoInfer<Reply>>,
  options: CallableOptions = {},
) {
  return onCall(options, async incoming => {
    const request = call.request.safeParse(incoming.data);
    if (!request.success) {
      throw httpsErrorFor(
        new Refused('invalid'),
        z.prettifyError(request.error),
      );
    }
    try {
      return await handle(request.data, callerOf(incoming));
    } catch (error) {
      throw error instanceof Refused
        ? httpsErrorFor(error, error.message)
        : error;
    }
  });
}

export function signedInId({ userId }: Pick<Caller, 'userId'>): string {
  if (!userId) {
    throw new Refused('signedOut');
  }
  return userId;
}

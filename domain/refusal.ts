// Why something that a driver asked for was not done. The server and the phone
// share these codes, and the app has a sentence for each under `refusal`.
import { z } from 'zod';

export const refusalReasonSchema = z.enum([
  'offline',
  'slow',
  'failed',
  'invalid',
  'forbidden',
  'signedOut',
  'banned',
  'deleting',
  'locationDenied',
  'noPosition',

  'wrongCode',
  'codeExpired',
  'codeTooSoon',
  'codeLimit',
  'mailFailed',
  'wrongPassword',
  'tooManyTries',
  'signInAgain',

  'storeUnavailable',
  'storeRefused',
  'storeSlow',
  'nothingToRestore',
  'receiptInvalid',
  'receiptTaken',
  'purchaseUnconfirmed',

  'questionLimit',

  'cooldown',
  'implausible',
  'alreadyTimed',

  'flood',
  'nameNeeded',
  'imageTooLarge',
  'imageUnreadable',
  'gone',
]);
export type RefusalReason = z.infer<typeof refusalReasonSchema>;

export const refusalSchema = z.object({
  // A newer server may know reasons that this phone does not.
  reason: refusalReasonSchema.catch('failed'),
  /** When trying again can succeed, where that is known. */
  until: z.number().nullable(),
});
export type Refusal = z.infer<typeof refusalSchema>;

export class Refused extends Error {
  readonly refusal: Refusal;

  constructor(reason: RefusalReason, until: number | null = null) {
    super(`Refused: ${reason}`);
    this.refusal = { reason, until };
  }
}

// The functions as the emulator serves them: the same factory, with stand-ins.
import { join } from 'node:path';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onCall } from 'firebase-functions/https';
import { createFunctions } from '../../backend/createFunctions';
import { checkFakeReceipt } from '../standIns/fakeReceipts';
import { loopbackFetch } from './loopbackFetch';

export const kervan = createFunctions({
  fetch: loopbackFetch,
  checkReceipt: checkFakeReceipt,
  // This file runs as lib/index.js.
  generatedDir: join(__dirname, '../../../backend/generated'),
});

/** Functions that do nothing: a sign of life, and the benchmarks' baselines. */
export const empty = {
  call: onCall(() => null),
  trigger: onDocumentCreated('pings/{id}', ({ data }) =>
    data?.ref.update({ answered: true }),
  ),
};

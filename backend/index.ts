import { join } from 'node:path';
import { createFunctions } from './createFunctions';
import { acceptNoReceipt } from './premium/receipts';

export const kervan = createFunctions({
  fetch,
  checkReceipt: acceptNoReceipt,
  // This file runs as lib/index.js.
  generatedDir: join(__dirname, '../generated'),
});

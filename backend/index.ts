import { join } from 'node:path';
import { createFunctions } from './createFunctions';

export const kervan = createFunctions({
  fetch,
  // This file runs as lib/index.js.
  generatedDir: join(__dirname, '../generated'),
});

// For the imports that read and check a file whole before they save anything.
import { readFile, stat } from 'node:fs/promises';
import { ImportError } from './table';

const MAX_MEGABYTES = 20;

export async function readSmallFile(file: string): Promise<Buffer> {
  if ((await stat(file)).size > MAX_MEGABYTES * 2 ** 20) {
    throw new ImportError(`It is larger than ${MAX_MEGABYTES} MB.`);
  }
  return readFile(file);
}

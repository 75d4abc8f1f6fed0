import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Writes a file into a new temporary folder, and gives its path. */
export function scratchFile(name: string, content: string | Buffer): string {
  const file = join(mkdtempSync(join(tmpdir(), 'kervan-')), name);
  writeFileSync(file, content);
  return file;
}

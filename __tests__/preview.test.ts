import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { MINUTE } from '@kervan/domain/time/units';

test(
  'the preview opens in Chromium, and a guest looks through the gates without a flaw',
  async () => {
    const tour = [
      'run',
      '--silent',
      'screenshots',
      '--',
      '--tours',
      'borders',
      '--looks',
      'en',
    ];

    const { stdout } = await promisify(execFile)('npm', tour).catch(
      failure => failure,
    );

    expect(stdout.trim()).toBe('build/screenshots/en: borders');
  },
  5 * MINUTE,
);

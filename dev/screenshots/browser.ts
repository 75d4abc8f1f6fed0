import { chromium, type Browser } from 'playwright-core';
import which from 'which';

export function launchChromium(): Promise<Browser> {
  const executablePath = which.sync(process.env.CHROMIUM ?? 'chromium', {
    nothrow: true,
  });
  if (!executablePath) {
    throw new Error(
      'Chromium is missing. Put `chromium` on your PATH, or set CHROMIUM to its path.',
    );
  }
  return chromium.launch({
    executablePath,
    // Nothing but loopback resolves.
    args: [
      '--disable-quic',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  });
}

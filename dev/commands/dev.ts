import { Command } from 'commander';
import { MINUTE } from '@kervan/domain/time/units';
import { checkCameras } from '../../backend/cameras/checkCameras';
import {
  REFRESH_EVERY_MINUTES,
  scheduledRefresh,
} from '../../backend/waits/refresh';
import { run } from '../../scripts/project';
import { loopbackFetch } from '../functions/loopbackFetch';
import { addSamples } from '../samples/addSamples';
import { addLogin, TEST_LOGINS, TEST_PASSWORD } from '../samples/logins';
import { keepWaitsComing } from '../samples/waits';
import { adminOf, type Admin } from '../stack/admin';
import { startPreview } from '../stack/previewServer';
import { requireFreePort, runInBackground } from '../stack/processes';
import { addressOf, devStack } from '../stack/stacks';
import { startStack } from '../stack/startStack';

const METRO_PORT = 8081;

/** The emulator never fires a schedule. */
function runScheduledJobs({ db }: Admin): void {
  const now = Date.now();
  Promise.all([
    scheduledRefresh(db, now),
    checkCameras(db, loopbackFetch, now),
  ]).catch(console.error);
}

async function develop(): Promise<void> {
  console.log('Starting the emulators…');
  await requireFreePort(METRO_PORT, 'Metro');
  const emulators = await startStack(devStack, (to, subject) =>
    console.log(`Mail to ${to}: ${subject}`),
  );
  const metro = runInBackground('metro', 'react-native', [
    'start',
    '--no-interactive',
    '--host=127.0.0.1',
    `--port=${METRO_PORT}`,
  ]);

  console.log('Adding sample data and building the preview…');
  const admin = adminOf(devStack);
  await Promise.all([
    addSamples(admin, devStack),
    ...Object.entries(TEST_LOGINS).map(([email, profile]) =>
      addLogin(admin, email, profile),
    ),
  ]);
  await startPreview(devStack, { watch: true });
  keepWaitsComing(admin.db, devStack);
  setInterval(() => runScheduledJobs(admin), REFRESH_EVERY_MINUTES * MINUTE);

  console.log(`
Kervan is running. Ctrl-C stops it.

  Preview      ${addressOf(devStack, 'preview')}
  Phone        npm run android, or npm run ios, in a second terminal
  Test logins  ${Object.keys(TEST_LOGINS).join(', ')}
  Password     ${TEST_PASSWORD}
  Logs         ${emulators.log}, ${metro.log}

Any other address signs in with a code, which is printed here.
`);
}

run(
  new Command('dev')
    .description('Run all of Kervan on this machine.')
    .action(develop),
);

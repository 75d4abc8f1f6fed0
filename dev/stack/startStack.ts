import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import axios from 'axios';
import { context } from 'esbuild';
import { MINUTE } from '@kervan/domain/time/units';
import { functionsBundle } from '../../scripts/functionsBundle';
import { ensureRoads } from '../../scripts/roads/ensureRoads';
import { startMailCatcher, type OnMail } from './mailCatcher';
import {
  requireFreePort,
  requireProgram,
  runInBackground,
  stopOnInterrupt,
  type Background,
} from './processes';
import { functionsUrlOf, type Stack } from './stacks';

async function checkMachine(stack: Stack): Promise<void> {
  requireProgram(
    'java',
    'Java is missing. The Firestore emulator needs a JDK, 17 or later, on your PATH.',
  );
  requireProgram(
    'firebase',
    'The Firebase CLI is missing. Install it with: npm install -g firebase-tools@14',
  );
  for (const [purpose, port] of Object.entries(stack.ports)) {
    await requireFreePort(port, purpose);
  }
}

/** The emulators also start with a broken bundle, so ready means that a function answers. */
async function untilReady(
  stack: Stack,
  { child, log }: Background,
): Promise<void> {
  const deadline = Date.now() + 4 * MINUTE;
  while (child.exitCode === null && Date.now() < deadline) {
    const [answer] = await Promise.allSettled([
      axios.post(`${functionsUrlOf(stack)}/empty-call`, { data: null }),
    ]);
    if (
      answer.status === 'fulfilled' &&
      readFileSync(log, 'utf8').includes('All emulators ready')
    ) {
      return;
    }
    await sleep(300);
  }
  throw new Error(
    `The emulators did not start. ${log} says:\n${readFileSync(log, 'utf8')}`,
  );
}

/**
 * Starts the emulators and the mail catcher, and rebuilds the functions when
 * their source changes. All of it ends with this process.
 */
export async function startStack(
  stack: Stack,
  onMail?: OnMail,
): Promise<Background> {
  await checkMachine(stack);
  await ensureRoads();
  const functions = await context(functionsBundle('dev/functions'));
  await functions.rebuild();
  await functions.watch();
  startMailCatcher(stack, onMail);

  const emulators = runInBackground(stack.projectId, 'firebase', [
    'emulators:start',
    '--only=auth,firestore,functions',
    `--project=${stack.projectId}`,
    `--config=${stack.config}`,
  ]);
  stopOnInterrupt(emulators.stop);
  await untilReady(stack, emulators);
  return emulators;
}

/** Does the work on a fresh stack, then stops it and exits. */
export async function runOnStack(
  stack: Stack,
  work: () => Promise<void>,
): Promise<never> {
  const emulators = await startStack(stack);
  try {
    await work();
  } finally {
    await emulators.stop();
  }
  process.exit();
}

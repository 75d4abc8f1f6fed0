import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import axios from 'axios';
import { context } from 'esbuild';
import { MINUTE } from '@kervan/domain/time/units';
import { functionsBundle } from '../../scripts/functionsBundle';
import { ensureRoads } from '../../scripts/roads/ensureRoads';
import { startStandInCameras } from '../cameras/standInCameras';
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

async function answers(stack: Stack): Promise<boolean> {
  const [call] = await Promise.allSettled([
    axios.post(`${functionsUrlOf(stack)}/empty-call`, { data: null }),
  ]);
  return call.status === 'fulfilled';
}

/** The emulators also start with a broken bundle, so ready means that a function answers. */
async function untilReady(
  stack: Stack,
  { child, log }: Background,
): Promise<void> {
  const deadline = Date.now() + 4 * MINUTE;
  const started = () =>
    readFileSync(log, 'utf8').includes('All emulators ready');
  while (child.exitCode === null && Date.now() < deadline && !started()) {
    await sleep(200);
  }
  if (!(await answers(stack))) {
    throw new Error(
      `The emulators did not start. ${log} says:\n${readFileSync(log, 'utf8')}`,
    );
  }
}

/**
 * Starts the emulators, the mail catcher and the cameras, and rebuilds the
 * functions when their source changes. All of it ends with this process.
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
  await startStandInCameras(stack.ports.cameras);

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

/** Does the work and exits. Unless the stack is running already, it starts and stops it. */
export async function runOnStack(
  stack: Stack,
  work: () => Promise<void>,
): Promise<never> {
  const emulators = (await answers(stack)) ? null : await startStack(stack);
  try {
    await work();
  } finally {
    await emulators?.stop();
  }
  process.exit();
}

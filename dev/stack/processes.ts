import { spawn, spawnSync, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, openSync } from 'node:fs';
import { createServer } from 'node:net';
import { LOOPBACK } from './stacks';

export function requireProgram(command: string, advice: string): void {
  if (spawnSync(command, ['--version']).status !== 0) {
    throw new Error(advice);
  }
}

export async function requireFreePort(
  port: number,
  purpose: string,
): Promise<void> {
  const probe = createServer().listen(port, LOOPBACK);
  try {
    await once(probe, 'listening');
  } catch {
    throw new Error(
      `Port ${port} (${purpose}) is in use. Is Kervan already running?`,
    );
  }
  await once(probe.close(), 'close');
}

export interface Background {
  child: ChildProcess;
  log: string;
  stop(): Promise<void>;
}

/** Runs a program with its output in build/NAME.log, until this process ends. */
export function runInBackground(
  name: string,
  command: string,
  args: string[],
): Background {
  mkdirSync('build', { recursive: true });
  const log = `build/${name}.log`;
  const output = openSync(log, 'w');
  const child = spawn(command, args, {
    stdio: ['ignore', output, output],
    env: {
      ...process.env,
      METADATA_SERVER_DETECTION: 'none',
      NO_UPDATE_NOTIFIER: '1',
      CI: 'true',
      // Metro would download its debugger's own window. Without it, the browser serves.
      RNDT_DEV: '1',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    },
    // Out of Ctrl-C's reach: on a second SIGINT the Firebase CLI leaves Java running.
    detached: true,
  });
  const exited = once(child, 'exit');
  const interrupt = () => child.killed || child.kill('SIGINT');
  process.on('exit', interrupt);

  return {
    child,
    log,
    async stop() {
      interrupt();
      await exited;
    },
  };
}

/**
 * On Ctrl-C, or when the terminal closes, runs `stop` and exits. Start the script
 * with `node --import tsx`: the `tsx` command kills one that is slow to react.
 */
export function stopOnInterrupt(stop: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => stop().finally(() => process.exit(130)));
  }
}

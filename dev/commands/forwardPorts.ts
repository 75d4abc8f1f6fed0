import { execFileSync } from 'node:child_process';
import { Command } from 'commander';
import { run } from '../../scripts/project';
import { requireProgram } from '../stack/processes';
import { devStack } from '../stack/stacks';

run(
  new Command('forwardPorts')
    .description(
      "Let an Android phone reach this machine's emulators as its own loopback.",
    )
    .action(() => {
      requireProgram(
        'adb',
        "adb is missing. Put the Android SDK's platform-tools on your PATH.",
      );
      for (const port of Object.values(devStack.ports)) {
        execFileSync('adb', ['reverse', `tcp:${port}`, `tcp:${port}`]);
      }
    }),
);

import { Command } from 'commander';
import { run } from '../../scripts/project';
import { startStack } from '../stack/startStack';
import { testStack } from '../stack/stacks';

run(
  new Command('emulators')
    .description("Keep the tests' emulators running, for quick runs of Jest.")
    .action(async () => {
      await startStack(testStack);
      console.log('Ready for `npx jest PATH`. Ctrl-C stops the emulators.');
    }),
);

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { Command } from 'commander';
import { run } from '../../scripts/project';
import { runOnStack } from '../stack/startStack';
import { testStack } from '../stack/stacks';

async function runJest(args: string[]): Promise<void> {
  const jest = spawn('jest', args, { stdio: 'inherit' });
  await once(jest, 'exit');
  if (jest.exitCode !== 0) {
    throw new Error('The tests failed.');
  }
}

run(
  new Command('test')
    .description('Start the emulators and run Jest.')
    .argument('[jest arguments...]')
    .allowUnknownOption()
    .action((args: string[]) => runOnStack(testStack, () => runJest(args))),
);

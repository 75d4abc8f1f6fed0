import { Command } from 'commander';
import { run } from './project';

run(
  new Command('import').description(
    "Load an operator's file into the Firebase project.",
  ),
);

import { writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { Command } from 'commander';
import { replay } from './backtest/replay';
import { scoreTable, trialsCsv } from './backtest/score';
import { readTable } from './import/table';
import { parseWaits, WAIT_COLUMNS } from './import/waitsFile';
import { run } from './project';

async function backtest(file: string, { out }: { out?: string }) {
  if (out && resolve(out) === resolve(file)) {
    throw new Error('--out would overwrite the file that is being read.');
  }
  const rows = await readTable(file, WAIT_COLUMNS);
  const trials = replay(parseWaits(rows, wait => wait));
  if (trials.length === 0) {
    throw new Error(
      'No queue in the file has readings at two different times.',
    );
  }
  console.log(scoreTable(trials));

  const guessed = trials.filter(
    ({ forecast }) => forecast.kind === 'allowance',
  );
  console.log(
    `\n${guessed.length} of these ${trials.length} had too little history, and are the allowance.`,
  );
  if (out) {
    await writeFile(out, trialsCsv(trials));
  }
}

run(
  new Command('waits:backtest')
    .description(
      "Compare the forecast's error with that of repeating the latest value.",
    )
    .argument('<file>', `a CSV file with ${WAIT_COLUMNS.required.join(', ')}`)
    .option('--out <file>', 'write every forecast to this CSV file')
    .action(backtest),
);

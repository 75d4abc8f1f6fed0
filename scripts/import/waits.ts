import { Command } from 'commander';
import { extent, groups, mean } from 'd3-array';
import { directionSchema } from '@kervan/domain/gates/gate';
import { DAY } from '@kervan/domain/time/units';
import { LEARNS_FROM } from '@kervan/domain/waits/learnPattern';
import { seriesKey } from '@kervan/domain/waits/series';
import { bundledGates } from '../../backend/gates/catalogue';
import { importHistory } from '../../backend/waits/importHistory';
import { seriesProblem } from '../../backend/waits/knownSeries';
import type { GateObservation } from '../../backend/waits/observations';
import { rebuildPatterns } from '../../backend/waits/patterns';
import { connect } from '../project';
import { ImportError, nameKey, readTable } from './table';
import { oneOf, parseWaits, WAIT_COLUMNS, type WaitRow } from './waitsFile';

/** A file may name a gate by its id or by either of its names. */
const gateIds = new Map(
  bundledGates.flatMap(({ id, name, otherName }) =>
    [id, name, otherName].map(label => [nameKey(label), id]),
  ),
);

export function parseGateWaits(
  rows: WaitRow[],
  now: number,
): GateObservation[] {
  return parseWaits(rows, ({ gate, direction, ...wait }) => {
    const observation = {
      ...wait,
      gateId: gateIds.get(nameKey(gate)) ?? gate,
    };
    const problem = seriesProblem(observation);
    if (problem) {
      throw new ImportError(problem);
    }
    if (wait.at > now) {
      throw new ImportError('observed_at is in the future. Is it in UTC?');
    }
    return {
      ...observation,
      direction: oneOf(directionSchema.options, 'direction', direction),
    };
  });
}

/** One line a queue, from which the operator can see that it was read rightly. */
function summaryOf(waits: GateObservation[]): string[] {
  const lines = groups(waits, seriesKey).map(([key, series]) => {
    const [first, last] = extent(series, ({ at }) =>
      new Date(at).toISOString(),
    );
    const average = mean(series, ({ minutes }) => minutes)?.toFixed(1);
    return `${key}: ${series.length} rows from ${first} to ${last}, mean ${average} min`;
  });
  return lines.sort();
}

async function importWaits(file: string, { dryRun }: { dryRun?: boolean }) {
  const waits = parseGateWaits(await readTable(file, WAIT_COLUMNS), Date.now());
  console.log(summaryOf(waits).join('\n'));
  if (dryRun) {
    console.log('Every row is valid. This was a dry run: nothing was written.');
    return;
  }
  const db = connect();
  const { hours, changed } = await importHistory(db, waits);
  const patterns = await rebuildPatterns(db, Date.now());
  console.log(
    `Hourly readings: ${changed} written, ${hours - changed} there already.`,
  );
  console.log(
    `Queues with a pattern, learned from the last ${LEARNS_FROM / DAY} days: ${patterns}.`,
  );
}

export const waitsCommand = new Command('waits')
  .description("Load past waits into the gates' hourly history.")
  .argument('<file>', `a CSV file with ${WAIT_COLUMNS.required.join(', ')}`)
  .option('--dry-run', 'check the file, and write nothing')
  .action(importWaits);

// What the imports of fuel prices and exchange rates share. A file is read and
// checked whole before anything is saved.
import { Command } from 'commander';
import { DAY } from '@kervan/domain/time/units';
import { savePrices, type PriceUpdate } from '../../backend/costs/store';
import { connect } from '../project';
import { ImportError } from './table';

/** A date in the future would keep out every real price until then. */
export function priceDate(utcMidnight: number, now: number): string {
  const date = new Date(utcMidnight).toISOString().slice(0, 10);
  if (utcMidnight > now + DAY) {
    throw new ImportError(`the date ${date} is in the future.`);
  }
  return date;
}

interface PriceImport<Update extends PriceUpdate> {
  name: string;
  description: string;
  read: (file: string, now: number) => Promise<Update[]>;
  /** The lines that show what was read. */
  list: (updates: Update[]) => string[];
}

function refusal(file: string, reason: string): Error {
  return new Error(`Nothing was imported from ${file}:\n${reason}`);
}

export function priceCommand<Update extends PriceUpdate>({
  name,
  description,
  read,
  list,
}: PriceImport<Update>): Command {
  async function importFile(file: string, { dryRun }: { dryRun?: boolean }) {
    const updates = await read(file, Date.now()).catch((error: unknown) => {
      throw error instanceof ImportError ? refusal(file, error.message) : error;
    });
    if (updates.length === 0) {
      throw refusal(file, 'It has no figure for a country that Kervan covers.');
    }
    console.log(list(updates).join('\n'));
    if (dryRun) {
      console.log('Dry run: nothing was saved.');
      return;
    }
    const { saved, outdated } = await savePrices(connect(), updates);
    console.log(
      `Saved: ${saved}. Left out, as a newer one is known: ${outdated}.`,
    );
  }

  return new Command(name)
    .description(description)
    .argument('<file>')
    .option('--dry-run', 'print what was read, and save nothing')
    .action(importFile);
}

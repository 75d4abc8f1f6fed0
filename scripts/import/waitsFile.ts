// An operator's file of past waits, as the importer and the backtest read it.
import { parseDecimal } from '@kervan/domain/input/decimal';
import { laneOf, vehicleClassSchema, type Lane } from '@kervan/domain/vehicle';
import {
  MAX_MEASURED_MINUTES,
  type Observation,
} from '@kervan/domain/waits/observation';
import { dateReader } from './dates';
import { ImportError, nameKey, parseRows, type Row } from './table';

export const WAIT_COLUMNS = {
  required: [
    'gate',
    'direction',
    'vehicle_class',
    'observed_at',
    'minutes',
    'source',
  ],
} as const;
export type WaitRow = Row<(typeof WAIT_COLUMNS.required)[number]>;

/** The gate and the direction are as the file names them. */
export interface PastWait extends Observation {
  gate: string;
  direction: string;
  lane: Lane;
}

export function oneOf<Option extends string>(
  options: readonly Option[],
  column: string,
  text: string,
): Option {
  const key = nameKey(text);
  const option = options.find(candidate => nameKey(candidate) === key);
  if (!option) {
    throw new ImportError(
      `the ${column} "${text}" is not one of ${options.join(', ')}.`,
    );
  }
  return option;
}

function minutesIn(text: string): number {
  if (/^[1-9][.,]\d{3}$/.test(text)) {
    throw new ImportError(
      `the minutes "${text}" could be thousands or a fraction. Write whole minutes with no separator.`,
    );
  }
  const minutes = parseDecimal(text);
  if (minutes === null || minutes < 0 || minutes > MAX_MEASURED_MINUTES) {
    throw new ImportError(
      `the minutes "${text}" are not a number from 0 to ${MAX_MEASURED_MINUTES}.`,
    );
  }
  return minutes;
}

/** Reads every row, then passes it to `check`, which may refuse it too. */
export function parseWaits<Checked>(
  rows: WaitRow[],
  check: (wait: PastWait) => Checked,
): Checked[] {
  if (rows.length === 0) {
    throw new ImportError('The file has no rows under its header.');
  }
  const dates = dateReader(rows.map(({ cell }) => cell('observed_at')));
  return parseRows(rows, ({ cell }) => {
    const empty = WAIT_COLUMNS.required.find(column => !cell(column));
    if (empty) {
      throw new ImportError(`${empty} is empty.`);
    }
    const source = oneOf(['measured', 'community'], 'source', cell('source'));
    const vehicleClass = oneOf(
      vehicleClassSchema.options,
      'vehicle_class',
      cell('vehicle_class'),
    );
    return check({
      gate: cell('gate'),
      direction: cell('direction'),
      lane: laneOf(vehicleClass),
      kind: source === 'measured' ? 'sensor' : 'report',
      userId: null,
      at: dates.instant(cell('observed_at')),
      minutes: minutesIn(cell('minutes')),
      remote: false,
      stillWaiting: false,
    });
  });
}

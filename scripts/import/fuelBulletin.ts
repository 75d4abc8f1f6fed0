// Reads the European Commission's Weekly Oil Bulletin, "prices with taxes".
// Under its header comes a row with the date and each column's unit, and then
// the countries.
import { basename } from 'node:path';
import readWorkbook from 'read-excel-file/node';
import type { FuelUpdate } from '../../backend/costs/store';
import { dateReader } from './dates';
import { countryNamed, updatesOf, type PumpFuel } from './fuelPrices';
import { priceDate } from './priceImport';
import { readSmallFile } from './smallFile';
import { ImportError, nameKey, parseRows } from './table';

const SOURCE = 'EC Weekly Oil Bulletin';
const LITRES = 1000;
/** Heads the column with the date and the countries. */
const LABELS_HEADING = 'in EUR';

/** Heating oil is also called "gas oil", so diesel is told by "automotive". */
const HEADINGS = {
  petrol: /euro-?super\s*95/i,
  diesel: /automotive/i,
  lpg: /\bLPG\b/i,
};

async function readCells(file: string): Promise<string[][]> {
  const sheets = await readWorkbook(await readSmallFile(file)).catch(
    (cause: unknown) => {
      throw new ImportError(
        `It is not an Excel workbook, or it is damaged. ${cause}`,
      );
    },
  );
  return sheets
    .flatMap(({ data }) => data)
    .map(row =>
      row.map(cell =>
        cell instanceof Date ? cell.toISOString() : String(cell ?? ''),
      ),
    );
}

function columnOf(fuel: PumpFuel, headings: string[], units: string[]): number {
  const column = headings.findIndex(heading => HEADINGS[fuel].test(heading));
  if (nameKey(units[column] ?? '') !== `${LITRES}l`) {
    throw new ImportError(
      `It has no column of ${fuel} prices per ${LITRES} l. Is it the Weekly Oil Bulletin?`,
    );
  }
  return column;
}

export async function readBulletin(
  file: string,
  now: number,
): Promise<FuelUpdate[]> {
  // Nothing in the cells says whether taxes are included.
  if (nameKey(basename(file)).includes('withouttax')) {
    throw new ImportError('Drivers pay taxes. Import the prices with taxes.');
  }
  const rows = (await readCells(file)).map((cells, index) => ({
    line: index + 1,
    cells,
  }));
  const top = rows.findIndex(({ cells }) =>
    cells.some(cell => HEADINGS.petrol.test(cell)),
  );
  const headings = rows[top]?.cells ?? [];
  const units = rows[top + 1]?.cells ?? [];
  const columns = {
    petrol: columnOf('petrol', headings, units),
    diesel: columnOf('diesel', headings, units),
    lpg: columnOf('lpg', headings, units),
  };
  const labels = headings.map(nameKey).indexOf(nameKey(LABELS_HEADING));
  const dateText = units[labels];
  if (!dateText) {
    throw new ImportError(
      `It has no date under the heading "${LABELS_HEADING}".`,
    );
  }
  const date = priceDate(dateReader([dateText]).day(dateText), now);

  return parseRows(rows, ({ cells }) => {
    // The averages, and the member states off the corridor, are passed over.
    const country = countryNamed(cells[labels] ?? '');
    const textOf = (fuel: PumpFuel) => cells[columns[fuel]] ?? '';
    return country
      ? updatesOf({ country, litres: LITRES, textOf, source: SOURCE, date })
      : [];
  }).flat();
}

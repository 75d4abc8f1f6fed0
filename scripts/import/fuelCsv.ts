// Reads `country,petrol,diesel,lpg,date`, in euros a litre.
import type { FuelUpdate } from '../../backend/costs/store';
import { dateReader } from './dates';
import { countryNamed, PUMP_FUELS, updatesOf } from './fuelPrices';
import { priceDate } from './priceImport';
import { ImportError, parseRows, readTable } from './table';

export async function readFuelCsv(
  file: string,
  now: number,
): Promise<FuelUpdate[]> {
  const rows = await readTable(file, {
    required: ['country', ...PUMP_FUELS, 'date'],
    optional: ['source'],
  });
  const dates = dateReader(rows.map(row => row.cell('date')));
  const read = new Map<string, FuelUpdate>();

  function keep(update: FuelUpdate): void {
    const { country, fuelType, price } = update;
    const subject = `${fuelType} in ${country} on ${price.date}`;
    if ((read.get(subject) ?? update).price.eur !== price.eur) {
      throw new ImportError(
        `an earlier line has another price for ${subject}.`,
      );
    }
    read.set(subject, update);
  }

  parseRows(rows, ({ cell }) => {
    const country = countryNamed(cell('country'));
    if (!country) {
      throw new ImportError(
        `"${cell('country')}" is not a country that Kervan covers. Use a code such as RS.`,
      );
    }
    updatesOf({
      country,
      litres: 1,
      textOf: cell,
      source: cell('source') || null,
      date: priceDate(dates.day(cell('date')), now),
    }).forEach(keep);
  });
  return [...read.values()];
}

import { groups } from 'd3-array';
import { countrySchema } from '@kervan/domain/countries';
import type { FuelUpdate } from '../../backend/costs/store';
import { readBulletin } from './fuelBulletin';
import { readFuelCsv } from './fuelCsv';
import { PUMP_FUELS } from './fuelPrices';
import { priceCommand } from './priceImport';

export function readFuel(file: string, now: number): Promise<FuelUpdate[]> {
  return /\.xlsx?$/i.test(file)
    ? readBulletin(file, now)
    : readFuelCsv(file, now);
}

function listFuel(updates: FuelUpdate[]): string[] {
  const rows = groups(
    updates,
    ({ country, price }) => `${country}  ${price.date}`,
  );
  const absent = countrySchema.options.filter(
    country => !updates.some(update => update.country === country),
  );
  return [
    'Euros a litre:',
    ...rows.map(([subject, prices]) => {
      const cells = PUMP_FUELS.map(fuel => {
        const eur = prices.find(({ fuelType }) => fuelType === fuel)?.price.eur;
        return `${fuel} ${String(eur ?? 'not reported').padEnd(6)}`;
      });
      return [subject, ...cells].join('  ').trimEnd();
    }),
    `Not in the file: ${absent.join(', ') || 'none'}.`,
  ];
}

export const fuelCommand = priceCommand({
  name: 'fuel',
  description:
    'Import fuel prices from the Weekly Oil Bulletin (.xlsx), or from a CSV of country,petrol,diesel,lpg,date.',
  read: readFuel,
  list: listFuel,
});

// The checks that a fuel price passes, whichever file it comes from.
import type { FuelPrice } from '@kervan/domain/costs/tariff';
import { countrySchema, type Country } from '@kervan/domain/countries';
import { parseDecimal } from '@kervan/domain/input/decimal';
import { languageSchema } from '@kervan/domain/language';
import type { FuelUpdate } from '../../backend/costs/store';
import { ImportError, nameKey } from './table';

export const PUMP_FUELS = ['petrol', 'diesel', 'lpg'] as const;
export type PumpFuel = (typeof PUMP_FUELS)[number];

const PLAUSIBLE_EUR = {
  petrol: { min: 0.5, max: 5 },
  diesel: { min: 0.5, max: 5 },
  lpg: { min: 0.2, max: 3 },
};

const NOT_REPORTED = /^([-–—]*|n[./]?a\.?|null)$/i;

const countriesByName = new Map<string, Country>([
  ['turkey', 'TR'],
  ['czechrepublic', 'CZ'],
  ['macedonia', 'MK'],
]);
for (const language of languageSchema.options) {
  const names = new Intl.DisplayNames(language, { type: 'region' });
  for (const country of countrySchema.options) {
    countriesByName.set(nameKey(country), country);
    countriesByName.set(nameKey(names.of(country) ?? country), country);
  }
}

/** By its code, or its Turkish, English or German name. */
export function countryNamed(name: string): Country | undefined {
  return countriesByName.get(nameKey(name));
}

function eurPerLitre(
  text: string,
  litres: number,
  fuel: PumpFuel,
  country: Country,
): number {
  const amount = parseDecimal(text.replace(/€|EUR/i, ''));
  if (amount === null) {
    throw new ImportError(
      `${fuel} in ${country} is "${text}", which is not a price in euros.`,
    );
  }
  const eur = Number((amount / litres).toFixed(4));
  const { min, max } = PLAUSIBLE_EUR[fuel];
  if (eur < min || eur > max) {
    throw new ImportError(
      `${fuel} in ${country} cannot cost ${eur} euros a litre. Expected ${min} to ${max}.`,
    );
  }
  return eur;
}

interface PriceRow extends Pick<FuelPrice, 'source' | 'date'> {
  country: Country;
  /** How many litres each price is for. */
  litres: number;
  textOf: (fuel: PumpFuel) => string;
}

/** A fuel that is not reported gives no update, so its last price stands. */
export function updatesOf({
  country,
  litres,
  textOf,
  source,
  date,
}: PriceRow): FuelUpdate[] {
  return PUMP_FUELS.filter(fuel => !NOT_REPORTED.test(textOf(fuel))).map(
    fuelType => {
      const eur = eurPerLitre(textOf(fuelType), litres, fuelType, country);
      return {
        country,
        fuelType,
        price: { eur, source, date, basis: 'published' },
      };
    },
  );
}

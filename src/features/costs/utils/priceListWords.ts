// One country's prices, as the tables that the Costs screen shows.
import type { RoadPrice, RoadPrices } from '@kervan/domain/costs/roadPrices';
import type { CountryCost } from '@kervan/domain/costs/tariff';
import { fuelTypeSchema, type FuelType } from '@kervan/domain/vehicle';
import type { Words } from '../../../shared/hooks/useWords';
import { evidenceWords, sourceWords } from './evidenceWords';
import { priceWords, unitOf, validityWords } from './lineWords';

export interface PriceEntry {
  name: string;
  /** Null where the price is missing. */
  amount: string | null;
  /** Its source and assumptions. */
  grounds: string | null;
}

export function fuelEntry(
  { fuel }: CountryCost,
  fuelType: FuelType,
  words: Words,
): PriceEntry {
  const price = fuel[fuelType];
  return {
    name: words.t(`costs.fuel.${fuelType}`),
    amount: price && `${words.format.money(price.eur)}/${unitOf(fuelType)}`,
    grounds: price && sourceWords(price, words),
  };
}

export function fuelEntries(tariff: CountryCost, words: Words): PriceEntry[] {
  return fuelTypeSchema.options.map(fuelType =>
    fuelEntry(tariff, fuelType, words),
  );
}

/** "€9.60", or "HUF 6,900 (€18.90)". */
function amountWords({ eur, local }: RoadPrice, words: Words): string | null {
  if (!local) {
    return null;
  }
  const price = priceWords(local.amount, local.currency, words);
  return local.currency === 'EUR' || eur === null
    ? price
    : `${price} (${words.format.money(eur)})`;
}

function roadEntry(name: string, price: RoadPrice, words: Words): PriceEntry {
  return {
    name,
    amount: amountWords(price, words),
    grounds: price.evidence && evidenceWords(price.evidence, words).join(' '),
  };
}

export function vignetteEntries(
  { vignettes }: RoadPrices,
  words: Words,
): PriceEntry[] {
  return vignettes.map(price =>
    roadEntry(validityWords(price.validity, words), price, words),
  );
}

export function tollEntries(
  { sections, per100Km }: RoadPrices,
  words: Words,
): PriceEntry[] {
  const { t } = words;
  const entries = sections.map(({ name, direction, ...price }) =>
    roadEntry(
      direction ? t(`costs.prices.${direction}`, { name }) : name,
      price,
      words,
    ),
  );
  if (!per100Km) {
    return entries;
  }
  return per100Km.local || entries.length === 0
    ? [roadEntry(t('costs.prices.per100Km'), per100Km, words), ...entries]
    : [...entries, roadEntry(t('costs.prices.otherRoads'), per100Km, words)];
}

// Finds the price list that applies, and turns one of its amounts into euros.
import { utcOffset } from '../time/localTime';
import type { Country } from '../countries';
import type { VehicleClass } from '../vehicle';
import type { CostLine, LocalAmount } from './line';
import { roundToCent } from './money';
import type { CountryCost, Currency, PriceList } from './tariff';

/** Who pays, in which country, and on which local day (YYYY-MM-DD). */
export interface Payer {
  tariff: CountryCost;
  vehicleClass: VehicleClass;
  day: string;
}

export function dayIn(country: Country, at: number): string {
  return new Date(at + utcOffset(country, at)).toISOString().slice(0, 10);
}

/** The payer's newest list on that day, or the first if all begin later. */
export function listInForce<List extends PriceList>(
  lists: List[],
  { vehicleClass, day }: Payer,
): List | undefined {
  const oldestFirst = lists
    .filter(list => list.classes[vehicleClass])
    .sort((a, b) => Date.parse(a.date) - Date.parse(b.date));
  return oldestFirst.filter(list => list.date <= day).at(-1) ?? oldestFirst[0];
}

/** The year of a price whose tariff year is over by `day`; otherwise null. */
export function earlierYear(
  { date, yearEnds }: { date: string; yearEnds?: string | null },
  day: string,
): number | null {
  const year = Number(date.slice(0, 4));
  return day > (yearEnds ?? `${year}-12-31`) ? year : null;
}

export function exchangeOf(
  tariff: CountryCost,
  currency = tariff.currency,
): Omit<LocalAmount, 'amount'> {
  const perEur = currency === 'EUR' ? 1 : (tariff.rate?.perEur ?? null);
  return { currency, perEur };
}

export function charge(
  amount: number,
  list: PriceList & { currency?: Currency | null; vatPercent?: number },
  { tariff, vehicleClass, day }: Payer,
): Pick<CostLine, 'eur' | 'local' | 'evidence'> {
  const { currency, perEur } = exchangeOf(tariff, list.currency ?? undefined);
  const gross = amount * (1 + (list.vatPercent ?? 0) / 100);
  return {
    eur: perEur === null ? null : roundToCent(gross / perEur),
    local: { amount: roundToCent(gross), currency, perEur },
    evidence: {
      source: list.source,
      date: list.date,
      basis: list.basis,
      earlierYear: earlierYear(list, day),
      category: list.category,
      assumptions: list.classes[vehicleClass] ?? [],
    },
  };
}

import { pairs } from 'd3-array';
import type { Country } from '../countries';
import { kmByCountry } from './distances';
import { UNPRICED, type CostLine } from './line';
import { roundToCent } from './money';
import { dayIn, earlierYear, exchangeOf } from './priceLists';
import type { Basis, FuelPrice, Tariffs } from './tariff';
import type { Drive, Trip, Way } from './trip';

/** Fill up in `country`, where a litre costs `savesEur` less than in `next`. */
export interface FillUp {
  way: Way;
  country: Country;
  next: Country;
  savesEur: number;
}

/** Stations within one country differ by more than this. */
const WORTH_A_STOP_EUR = 0.05;
const SOUND_BASES: Basis[] = ['published', 'derived'];

/** The driver's own price comes first, and then `listed` is null. */
function priceIn(
  country: Country,
  { budget, vehicle }: Trip,
  tariffs: Tariffs,
): { eur: number; listed: FuelPrice | null } | null {
  const own = budget.fuelEurIn[country] ?? budget.fuelEur;
  if (own !== null) {
    return { eur: own, listed: null };
  }
  const listed = tariffs[country]?.fuel[vehicle.fuelType];
  return listed ? { eur: listed.eur, listed } : null;
}

export function fuelLines(
  drive: Drive,
  trip: Trip,
  tariffs: Tariffs,
): CostLine[] {
  const { fuelType, consumption } = trip.vehicle;
  return Array.from(kmByCountry(drive.stretches), ([country, km]) => {
    const price = priceIn(country, trip, tariffs);
    const quantity = (km * consumption) / 100;
    const unitEur = price?.eur ?? null;
    const line: CostLine = {
      ...UNPRICED,
      kind: 'fuel',
      country,
      way: drive.way,
      arithmetic: {
        type: 'fuel',
        fuelType,
        km,
        consumption,
        quantity,
        unitEur,
      },
    };
    if (!price) {
      return line;
    }
    const eur = quantity * price.eur;
    const day = dayIn(country, drive.departureAt);
    return {
      ...line,
      eur: roundToCent(eur),
      local: inLocalMoney(eur, tariffs[country]),
      evidence: price.listed && evidenceOf(price.listed, day),
    };
  });
}

function inLocalMoney(
  eur: number,
  tariff: Tariffs[Country],
): CostLine['local'] {
  const exchange = tariff && exchangeOf(tariff);
  return exchange?.perEur
    ? { ...exchange, amount: roundToCent(eur * exchange.perEur) }
    : null;
}

function evidenceOf(price: FuelPrice, day: string): CostLine['evidence'] {
  const { source, date, basis } = price;
  return {
    source,
    date,
    basis,
    earlierYear: earlierYear(price, day),
    category: null,
    assumptions: [],
  };
}

/** The borders beyond which fuel is dearer. A guessed price gives no advice. */
export function fillUps(trip: Trip, tariffs: Tariffs): FillUp[] {
  const soundPrice = (country: Country) => {
    const price = priceIn(country, trip, tariffs);
    const guessed = price?.listed && !SOUND_BASES.includes(price.listed.basis);
    return guessed ? undefined : price?.eur;
  };
  return trip.drives.flatMap(({ way, stretches }) =>
    pairs(stretches).flatMap(([{ country }, { country: next }]) => {
      const here = soundPrice(country);
      const there = soundPrice(next);
      const savesEur = here && there ? roundToCent(there - here) : 0;
      return savesEur >= WORTH_A_STOP_EUR
        ? { way, country, next, savesEur }
        : [];
    }),
  );
}

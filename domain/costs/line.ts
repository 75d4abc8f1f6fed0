// One line of a trip's cost, with all that the driver sees on opening it.
import type { Country } from '../countries';
import type { FuelType } from '../vehicle';
import type { Assumption } from './assumptions';
import type { Currency, Provenance } from './tariff';
import type { Way } from './trip';
import type { Period, Validity } from './validity';

export type CostKind = 'fuel' | 'vignette' | 'toll' | 'night' | 'extra';

export interface LocalAmount {
  amount: number;
  currency: Currency;
  /** Null where the exchange rate is not known. */
  perEur: number | null;
}

/** What a listed price rests on. */
export interface Evidence extends Provenance {
  /** The price's year, if its tariff year ends before it is paid. */
  earlierYear: number | null;
  /** The country's own name for the vehicle's class. */
  category: string | null;
  assumptions: Assumption[];
}

/** km × consumption / 100 = quantity, in litres or kWh; × unitEur. */
interface FuelSum {
  type: 'fuel';
  fuelType: FuelType;
  km: number;
  consumption: number;
  quantity: number;
  unitEur: number | null;
}

/** share × fullAmount, in local currency, plus VAT. */
interface SectionSum {
  type: 'section';
  name: string;
  share: number;
  fullAmount: number | null;
  vatPercent: number;
}

/** km × amountPerKm, in local currency, plus VAT. */
interface DistanceSum {
  type: 'distance';
  km: number;
  amountPerKm: number | null;
  vatPercent: number;
}

/** One vignette. Where no product is known, the period is the stay itself. */
export interface VignetteSum extends Period {
  type: 'vignette';
  validity: Validity | null;
  /** From the first to the last moment at which the trip relies on it. */
  needed: Period;
  forTrailer: boolean;
  shop: string | null;
  /** When the shop begins to sell it, if it does not yet. */
  onSaleFrom: number | null;
  /** The last day to buy it online, if that is before its first day. */
  buyBy: number | null;
}

/** nights × nightEur. */
interface NightsSum {
  type: 'nights';
  label: string;
  nights: number;
  nightEur: number | null;
}

export type Arithmetic =
  | FuelSum
  | SectionSum
  | DistanceSum
  | VignetteSum
  | NightsSum
  | { type: 'extra'; label: string }
  /** The phone holds no tariffs for the country. */
  | { type: 'noTariffs' };

export interface CostLine {
  kind: CostKind;
  /** Null for the driver's extra items. */
  country: Country | null;
  way: Way | 'both';
  /** Null where the price is missing. */
  eur: number | null;
  local: LocalAmount | null;
  arithmetic: Arithmetic;
  /** Null where the price is missing, or is the driver's own. */
  evidence: Evidence | null;
}

export const UNPRICED = { eur: null, local: null, evidence: null };

// What the cost function needs to know of a trip.
import type { Country } from '../countries';
import type { Stretch, TollUse } from '../routes/route';
import type { Vehicle } from '../vehicle';
import type { Budget } from './budget';
import type { Period } from './validity';

export type Way = 'out' | 'back';

/** From the earliest that a country may be entered to the latest it is left. */
export interface Stay extends Period {
  country: Country;
}

interface Lodging {
  label: string;
  country: Country;
  nights: number;
  /** Null for the budget's price. */
  nightEur: number | null;
}

export interface Drive {
  way: Way;
  departureAt: number;
  stretches: Stretch[];
  tolls: TollUse[];
  stays: Stay[];
  lodgings: Lodging[];
}

export interface Trip {
  /** The way out, then the way back if there is one. */
  drives: Drive[];
  vehicle: Vehicle;
  budget: Budget;
}

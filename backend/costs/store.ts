// Writes tariffs to Firestore, where phones read them. Nothing here ever
// replaces a price with an older one.
import type { Firestore } from 'firebase-admin/firestore';
import {
  COUNTRY_COSTS,
  countryCostSchema,
  type CountryCost,
  type FuelPrice,
  type Rate,
} from '@kervan/domain/costs/tariff';
import type { Country } from '@kervan/domain/countries';
import { fuelTypeSchema, type FuelType } from '@kervan/domain/vehicle';
import { bundledCountryCosts } from './catalogue';

export interface FuelUpdate {
  country: Country;
  fuelType: FuelType;
  price: FuelPrice;
}

export interface RateUpdate {
  country: Country;
  rate: Rate;
}

export type PriceUpdate = FuelUpdate | RateUpdate;

/** Loose, so that a document written by another release is kept whole. */
const storedSchema = countryCostSchema
  .pick({ revisedOn: true, fuel: true, rate: true })
  .loose();
type Stored = Pick<CountryCost, 'revisedOn' | 'fuel' | 'rate'>;

/** On the same date, the preferred one stands. */
function newer<Dated extends { date: string }>(
  preferred: Dated | null,
  other: Dated | null,
): Dated | null {
  return preferred && (!other || preferred.date >= other.date)
    ? preferred
    : other;
}

function withUpdate(cost: Stored, update: PriceUpdate): Stored {
  if ('rate' in update) {
    return { ...cost, rate: newer(update.rate, cost.rate) };
  }
  const price = newer(update.price, cost.fuel[update.fuelType]);
  return { ...cost, fuel: { ...cost.fuel, [update.fuelType]: price } };
}

function holds(cost: Stored, update: PriceUpdate): boolean {
  return 'rate' in update
    ? cost.rate === update.rate
    : cost.fuel[update.fuelType] === update.price;
}

function newestOf(stored: Stored, bundled: CountryCost): Stored {
  const lists = stored.revisedOn > bundled.revisedOn ? stored : bundled;
  const fuel = { ...stored.fuel };
  for (const fuelType of fuelTypeSchema.options) {
    fuel[fuelType] = newer(stored.fuel[fuelType], bundled.fuel[fuelType]);
  }
  return { ...lists, fuel, rate: newer(stored.rate, bundled.rate) };
}

/** Rewrites every country in one transaction. One not yet stored starts as bundled. */
function revise(
  db: Firestore,
  change: (stored: Stored, bundled: CountryCost) => Stored,
): Promise<Stored[]> {
  return db.runTransaction(async transaction => {
    const collection = db.collection(COUNTRY_COSTS);
    const { docs } = await transaction.get(collection);
    return bundledCountryCosts.map(bundled => {
      const found = docs.find(doc => doc.id === bundled.country);
      const revised = change(
        found ? storedSchema.parse(found.data()) : bundled,
        bundled,
      );
      transaction.set(collection.doc(bundled.country), revised);
      return revised;
    });
  });
}

/** Stores the bundled tariffs. It is safe to repeat. */
export async function loadTariffs(db: Firestore): Promise<void> {
  await revise(db, newestOf);
}

/** `outdated` counts the updates for which a newer price is known. */
export async function savePrices(
  db: Firestore,
  updates: PriceUpdate[],
): Promise<{ saved: number; outdated: number }> {
  const costs = await revise(db, (stored, { country }) =>
    updates
      .filter(update => update.country === country)
      .reduce(withUpdate, stored),
  );
  const saved = updates.filter(update =>
    costs.some(cost => holds(cost, update)),
  ).length;
  return { saved, outdated: updates.length - saved };
}

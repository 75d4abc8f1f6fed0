// The part of a trip's cost that only the driver knows.
import { z } from 'zod';
import { countrySchema, type Country } from '../countries';

export const MAX_PEOPLE = 99;
export const MAX_EXTRAS = 30;
export const MAX_FUEL_EUR = 10;
export const MAX_AMOUNT_EUR = 10_000;

/** Euros for a litre, or a kWh. */
export const ownFuelPriceSchema = z.number().positive().max(MAX_FUEL_EUR);
export const amountSchema = z.number().nonnegative().max(MAX_AMOUNT_EUR);

export const extraSchema = z.object({
  label: z.string().trim().min(1).max(60),
  eur: amountSchema,
});
export type Extra = z.infer<typeof extraSchema>;

export const budgetSchema = z.object({
  people: z.int().min(1).max(MAX_PEOPLE),
  /** One night for everyone. Null until the driver says. */
  nightEur: amountSchema.nullable(),
  /** Replaces every listed fuel price. */
  fuelEur: ownFuelPriceSchema.nullable(),
  /** Replaces the listed price, and `fuelEur`, in one country. */
  fuelEurIn: z.partialRecord(countrySchema, ownFuelPriceSchema),
  extras: z.array(extraSchema).max(MAX_EXTRAS),
});
export type Budget = z.infer<typeof budgetSchema>;

export const EMPTY_BUDGET: Budget = {
  people: 1,
  nightEur: null,
  fuelEur: null,
  fuelEurIn: {},
  extras: [],
};

export type OwnPrices = Budget['fuelEurIn'];

/** Null goes back to the listed price. */
export function withOwnPrice(
  prices: OwnPrices,
  country: Country,
  eur: number | null,
): OwnPrices {
  const others = { ...prices };
  delete others[country];
  return eur === null ? others : { ...others, [country]: eur };
}

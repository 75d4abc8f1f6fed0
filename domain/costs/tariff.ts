// What it costs to drive through one country. Every price says where it comes
// from and when it held. A price that is not known is null, never zero.
import { z } from 'zod';
import { countrySchema, type Country } from '../countries';
import { directionSchema } from '../gates/gate';
import { languageSchema } from '../language';
import { tollSectionIdSchema } from '../routes/tollSections';
import { fuelTypeSchema, vehicleClassSchema } from '../vehicle';
import { assumptionSchema } from './assumptions';
import { validitySchema } from './validity';

/** One document for each country, named by its code. */
export const COUNTRY_COSTS = 'countryCosts';

// prettier-ignore
const currencySchema = z.enum([
  'EUR', 'CHF', 'CZK', 'DKK', 'HUF', 'MKD', 'PLN', 'RON', 'RSD', 'TRY',
]);
export type Currency = z.infer<typeof currencySchema>;

const basisSchema = z.enum([
  'published',
  /** Worked out from published prices. */
  'derived',
  /** Someone's average or guess. */
  'estimate',
  /** Published, but at odds with other figures. */
  'doubtful',
  /** From a language model's memory, and not checked. */
  'modelWritten',
]);
export type Basis = z.infer<typeof basisSchema>;

const orNull = <T extends z.ZodType>(schema: T) =>
  schema.nullable().default(null);

const provenanceSchema = z.strictObject({
  /** The publisher, and in brackets where it was read. Null if not recorded. */
  source: z.string().min(1).nullable(),
  /** When the price held, as exactly as is known: 2026, 2026-10 or 2026-10-21. */
  date: z.union([z.iso.date(), z.string().regex(/^\d{4}(-(0[1-9]|1[0-2]))?$/)]),
  basis: basisSchema.default('published'),
});
export type Provenance = z.infer<typeof provenanceSchema>;

const fuelPriceSchema = provenanceSchema.extend({
  date: z.iso.date(),
  /** For a litre, or a kWh. */
  eur: z.number().positive(),
});
export type FuelPrice = z.infer<typeof fuelPriceSchema>;

const rateSchema = provenanceSchema.extend({
  date: z.iso.date(),
  perEur: z.number().positive(),
});
export type Rate = z.infer<typeof rateSchema>;

const priceListSchema = provenanceSchema.extend({
  /** The vehicles that it is for, each with what must be true of it. */
  classes: z.partialRecord(vehicleClassSchema, z.array(assumptionSchema)),
  /** The country's own name for that class, such as D1. */
  category: orNull(z.string()),
  /** The tariff year's last day, where that is not 31 December. */
  yearEnds: orNull(z.iso.date()),
});
export type PriceList = z.infer<typeof priceListSchema>;

const vignetteProductSchema = z.strictObject({
  validity: validitySchema,
  amount: z.number().nonnegative(),
  /** Bought online, it starts this many days later at the earliest. */
  noticeDays: z.int().nonnegative().default(0),
});
export type VignetteProduct = z.infer<typeof vignetteProductSchema>;

const vignetteListSchema = priceListSchema.extend({
  fuelTypes: z.array(fuelTypeSchema).default(fuelTypeSchema.options),
  shop: orNull(z.url({ protocol: /^https$/ })),
  soldDaysAhead: orNull(z.int().positive()),
  trailerNeedsOwn: z.boolean().default(false),
  /** Empty where a vignette is due but its price is not known. */
  products: z.array(vignetteProductSchema),
});
export type VignetteList = z.infer<typeof vignetteListSchema>;

/** Added to prices that are published without it. */
const vatPercent = z.number().min(0).max(30).default(0);

const sectionListSchema = priceListSchema.extend({
  vatPercent,
  /** Null for the country's own. */
  currency: orNull(z.literal('EUR')),
  /** Null where both directions cost the same. */
  direction: orNull(directionSchema),
  amounts: z.partialRecord(tollSectionIdSchema, z.number().positive()),
});
export type SectionList = z.infer<typeof sectionListSchema>;

const kmRateSchema = priceListSchema.extend({
  vatPercent,
  /** Which of the kilometres in the country are charged. */
  chargedOn: z.enum(['km', 'motorwayKm', 'tolledKm']),
  amount: z.number().positive().nullable(),
});
export type KmRate = z.infer<typeof kmRateSchema>;

export const countryCostSchema = z.object({
  country: countrySchema,
  /** When anything but a fuel price or the rate was last changed. */
  revisedOn: z.iso.date(),
  currency: currencySchema,
  /** Null in the euro area. */
  rate: rateSchema.nullable(),
  fuel: z.record(fuelTypeSchema, fuelPriceSchema.nullable()),
  tollNote: z.record(languageSchema, z.string().min(1)),
  /** The start of a vignette that is announced, but not yet law or on sale. */
  plannedVignetteFrom: orNull(z.iso.date()),
  vignettes: z.array(vignetteListSchema),
  /** As signposted, so the same in every language. */
  sectionNames: z.partialRecord(tollSectionIdSchema, z.string().min(1)),
  sectionTolls: z.array(sectionListSchema),
  kmTolls: z.array(kmRateSchema),
});
export type CountryCost = z.infer<typeof countryCostSchema>;

export type Tariffs = Partial<Record<Country, CountryCost>>;

export function tariffsOf(countryCosts: CountryCost[]): Tariffs {
  return Object.fromEntries(countryCosts.map(cost => [cost.country, cost]));
}

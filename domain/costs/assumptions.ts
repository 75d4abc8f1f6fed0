import { z } from 'zod';

/** What a price takes for granted, because the driver is not asked. */
export const assumptionSchema = z.enum([
  /** The vehicle may weigh at most 3.5 t. */
  'upTo3500Kg',
  /** Car and trailer together may weigh at most 3.5 t. */
  'togetherUpTo3500Kg',
  /** Registered as a passenger car (M1), not as a goods vehicle. */
  'passengerCar',
  'upTo7Seats',
  /** At most 1.30 m high above the front axle. */
  'lowBonnet',
  /** A camper whose beds, table and kitchen are built in. */
  'livingFittings',
  'upTo190CmHigh',
  'over190CmHigh',
  'upTo220CmHigh',
  'over220CmHigh',
  'wheelbaseUnder320Cm',
  'wheelbaseFrom320Cm',
  'oneAxleTrailer',
  'twoAxles',
  /** 40 t on five axles, Euro VI, CO2 class 1. */
  'fortyTonner',
  'chargedAsVan',
  /** The price for an unknown emission class. A clean engine pays less. */
  'emissionClassUnknown',
  /** Free only once the exemption has been filed for a foreign plate. */
  'exemptionFiled',
  /** Paying in euros costs more. */
  'paidInDenars',
  /** Mountain motorways cost more. */
  'flatRoads',
  /** Other main roads may be tolled too, and are not counted. */
  'motorwaysOnly',
  /** Wallonia charges less. */
  'flandersRate',
  /** The night rate is about double. */
  'daytime',
  'eastboundPrice',
  /** Without the surcharges for noise, air pollution and CO2. */
  'withoutSurcharges',
  'withoutBelgradeBypass',
]);
export type Assumption = z.infer<typeof assumptionSchema>;

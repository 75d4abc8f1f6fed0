import { z } from 'zod';

/** The countries on the roads between Western Europe and Türkiye. */
// prettier-ignore
export const countrySchema = z.enum([
  'AT', 'BE', 'BG', 'CH', 'CZ', 'DE', 'DK', 'FR', 'GR', 'HR', 'HU',
  'IT', 'LU', 'MK', 'NL', 'PL', 'RO', 'RS', 'SI', 'SK', 'TR',
]);
export type Country = z.infer<typeof countrySchema>;

import { rollup, sum } from 'd3-array';
import type { Country } from '../countries';
import type { Stretch } from '../routes/route';
import type { KmRate } from './tariff';

/** Each country's kilometres, in the order in which it is first entered. */
export function kmByCountry(
  stretches: Stretch[],
  roads: KmRate['chargedOn'] = 'km',
): Map<Country, number> {
  return rollup(
    stretches,
    inCountry => sum(inCountry, stretch => stretch[roads]),
    stretch => stretch.country,
  );
}

import { kmByCountry } from '../costs/distances';
import type { Tariffs } from '../costs/tariff';
import { tollLines } from '../costs/tolls';
import { vignetteListFor } from '../costs/vignettes';
import type { Country } from '../countries';
import type { Vehicle } from '../vehicle';
import type { RouteOutline } from './route';

export interface CountryOnRoute {
  country: Country;
  km: number;
  vignette: boolean;
  tolls: boolean;
}

/** Each country in driving order, with what this vehicle is known to pay for there. */
export function countriesOn(
  { stretches, tolls }: RouteOutline,
  vehicle: Vehicle,
  tariffs: Tariffs,
  departureAt: number,
): CountryOnRoute[] {
  const lines = tollLines(
    { way: 'out', departureAt, stretches, tolls, stays: [], lodgings: [] },
    vehicle.vehicleClass,
    tariffs,
  );
  return [...kmByCountry(stretches)].map(([country, km]) => {
    const tariff = tariffs[country];
    return {
      country,
      km,
      vignette: Boolean(
        tariff && vignetteListFor(tariff, vehicle, departureAt),
      ),
      tolls: Boolean(tariff) && lines.some(line => line.country === country),
    };
  });
}

import { useMemo } from 'react';
import type { RouteOutline } from '@kervan/domain/routes/route';
import {
  countriesOn,
  type CountryOnRoute,
} from '@kervan/domain/routes/tollCountries';
import { HOUR } from '@kervan/domain/time/units';
import { useNow } from '../../../shared/hooks/useNow';
import { useSettings } from '../../../store/settings';
import { useTariffs } from './useTariffs';

/** Until the tariffs are in, no country is marked as charging. */
export function useCountriesOn(route: RouteOutline): CountryOnRoute[] {
  const tariffs = useTariffs().data;
  const vehicle = useSettings(settings => settings.vehicle);
  const now = useNow(HOUR);
  return useMemo(
    () =>
      countriesOn(
        route,
        { ...vehicle, vehicleClass: route.vehicleClass },
        tariffs ?? {},
        now,
      ),
    [route, vehicle, tariffs, now],
  );
}

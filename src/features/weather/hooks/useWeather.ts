import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { HOUR } from '@kervan/domain/time/units';
import { MAX_PASSINGS } from '@kervan/domain/weather/calls';
import { canBeForecast } from '@kervan/domain/weather/forecast';
import { typicalWeather } from '@kervan/domain/weather/typical';
import { sharesWeather, type Passing } from '@kervan/domain/weather/weather';
import { useNow } from '../../../shared/hooks/useNow';
import { useServices } from '../../../shared/services/ServicesContext';
import { fetchWeather } from '../api/weather';

/** The passings last asked about, for as long as they do for the wanted ones. */
function useAsked(wanted: Passing[]): Passing[] {
  const [asked, setAsked] = useState(wanted);
  if (wanted.every(passing => asked.some(old => sharesWeather(old, passing)))) {
    return asked;
  }
  setAsked(wanted);
  return wanted;
}

/** Typical weather at once, and offline too. Forecasts replace it as they arrive. */
export function useWeather(passings: Passing[]) {
  const { backend } = useServices();
  const now = useNow(HOUR);
  const soon = passings
    .filter(passing => canBeForecast(passing, now))
    .slice(0, MAX_PASSINGS);
  const asked = useAsked(soon);
  const { data, error, refetch } = useQuery({
    queryKey: ['weather', asked],
    queryFn: () => fetchWeather(backend, asked),
    enabled: soon.length > 0,
    staleTime: HOUR,
    refetchInterval: HOUR,
    placeholderData: keepPreviousData,
  });
  const weather = useMemo(
    () =>
      passings.map(
        passing =>
          data?.find(
            point =>
              point?.basis === 'forecast' && sharesWeather(point, passing),
          ) ?? typicalWeather(passing),
      ),
    [data, passings],
  );
  return {
    weather,
    forecastFailed: soon.length > 0 && error !== null && !data,
    retry: () => refetch(),
  };
}

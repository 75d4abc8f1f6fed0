import { useMemo } from 'react';
import type { Itinerary } from '@kervan/domain/trips/itinerary';
import { placesPassed } from '@kervan/domain/trips/placesPassed';
import { Fold } from '../../../shared/components/Fold';
import { useWords } from '../../../shared/hooks/useWords';
import { WeatherChips } from '../../weather/components/WeatherChips';

function Chips({ itinerary }: { itinerary: Itinerary }) {
  return (
    <WeatherChips
      points={useMemo(() => placesPassed(itinerary), [itinerary])}
    />
  );
}

export function WayWeather({ itinerary }: { itinerary: Itinerary }) {
  const { t } = useWords();
  return (
    <Fold icon="weather-partly-cloudy" title={t('weather.title')}>
      <Chips itinerary={itinerary} />
    </Fold>
  );
}

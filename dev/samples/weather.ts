import { range } from 'd3-array';
import type { Firestore } from 'firebase-admin/firestore';
import { HOUR } from '@kervan/domain/time/units';
import { CLIMATES, type Climate } from '@kervan/domain/weather/climates';
import type { Forecast } from '@kervan/domain/weather/forecast';
import { typicalWeather } from '@kervan/domain/weather/typical';
import type { Condition } from '@kervan/domain/weather/weather';
import { saveForecast } from '../../backend/weather/forecasts';

function madeUpForecast({ lat, lng }: Climate, issuedAt: number): Forecast {
  const steps = range(40).map(step => {
    const at = issuedAt + step * 3 * HOUR;
    const tempC = typicalWeather({ lat, lng, at })?.tempC ?? 0;
    const skies: Condition[] = [
      'partlyCloudy',
      'cloudy',
      tempC < 1 ? 'snow' : 'rain',
    ];
    return { at, tempC, condition: skies[step % skies.length] ?? null };
  });
  return { lat, lng, issuedAt, steps };
}

/** Türkiye is left without forecasts, so that a route shows both kinds of weather. */
export async function addSampleForecasts(db: Firestore): Promise<void> {
  const towns = CLIMATES.filter(({ country }) => country !== 'TR');
  await Promise.all(
    towns.map(town =>
      saveForecast(db, madeUpForecast(town, Date.now() - HOUR)),
    ),
  );
}

import type { Firestore } from 'firebase-admin/firestore';
import {
  canBeForecast,
  forecastWeather,
} from '@kervan/domain/weather/forecast';
import { typicalWeather } from '@kervan/domain/weather/typical';
import type { Passing, WeatherPoint } from '@kervan/domain/weather/weather';
import { forecastsNear } from './forecasts';

/** For each passing: its forecast, or else what is typical, or else null. */
export async function weatherAt(
  db: Firestore,
  passings: Passing[],
  now: number,
): Promise<(WeatherPoint | null)[]> {
  const soon = passings.filter(passing => canBeForecast(passing, now));
  const forecasts = await forecastsNear(db, soon);
  return passings.map(
    passing => forecastWeather(forecasts, passing) ?? typicalWeather(passing),
  );
}

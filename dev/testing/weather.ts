import { range } from 'd3-array';
import type { Point } from '@kervan/domain/geo';
import { HOUR } from '@kervan/domain/time/units';
import type { Forecast } from '@kervan/domain/weather/forecast';
import type { Condition } from '@kervan/domain/weather/weather';

/** The same weather for four days from `issuedAt`. */
export function steadyForecast(
  { lat, lng }: Point,
  issuedAt: number,
  weather: { tempC: number; condition: Condition },
): Forecast {
  const steps = range(17).map(step => ({
    at: issuedAt + step * 6 * HOUR,
    ...weather,
  }));
  return { lat, lng, issuedAt, steps };
}

import { least } from 'd3-array';
import { kmBetween } from '../geo';
import { localTime } from '../time/localTime';
import { CLIMATES } from './climates';
import {
  roundTemperature,
  warningOf,
  type Passing,
  type WeatherPoint,
} from './weather';

const CLIMATE_REACH_KM = 550;
const COLDEST_HOUR = 6;
const WARMEST_HOUR = 15;

/** From 0 at the day's coldest hour to 1 at its warmest, along a wave. */
function warmthAt(hour: number): number {
  const rise = WARMEST_HOUR - COLDEST_HOUR;
  const since = (hour - COLDEST_HOUR + 24) % 24;
  const phase = since <= rise ? since / rise : (24 - since) / (24 - rise);
  return (1 - Math.cos(Math.PI * phase)) / 2;
}

/** For that month and hour in the nearest listed town; null if none is near. */
export function typicalWeather(passing: Passing): WeatherPoint | null {
  const climate = least(CLIMATES, town => kmBetween(town, passing));
  if (!climate || kmBetween(climate, passing) > CLIMATE_REACH_KM) {
    return null;
  }
  const { lat, lng, at } = passing;
  const { month, hour } = localTime(climate.country, at);
  const low = climate.lows[month - 1];
  const high = climate.highs[month - 1];
  if (low === undefined || high === undefined) {
    return null;
  }
  const tempC = roundTemperature(low + (high - low) * warmthAt(hour));
  const freezingMonth = (low + high) / 2 < 0;
  const warning = warningOf(tempC, freezingMonth);
  return { basis: 'typical', lat, lng, at, month, tempC, warning };
}

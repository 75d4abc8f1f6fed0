import { least, pairs } from 'd3-array';
import { z } from 'zod';
import { kmBetween, pointSchema } from '../geo';
import { DAY, HOUR } from '../time/units';
import {
  conditionSchema,
  roundTemperature,
  warningOf,
  type Passing,
  type WeatherPoint,
} from './weather';

export const FORECAST_REACH_KM = 40;
/** MET Norway looks nine to ten days ahead. */
const FORECAST_HORIZON = 11 * DAY;
/** Its later days come in steps this long. A longer one is a gap. */
const LONGEST_STEP = 6 * HOUR;

const stepSchema = z.object({
  at: z.number(),
  tempC: z.number(),
  /** Until the next step. The last one has none. */
  condition: conditionSchema.nullable(),
});

export const forecastSchema = pointSchema.extend({
  issuedAt: z.number(),
  /** In order of time. */
  steps: z.array(stepSchema),
});
export type Forecast = z.infer<typeof forecastSchema>;

export function endOf({ steps, issuedAt }: Forecast): number {
  return steps.at(-1)?.at ?? issuedAt;
}

export function canBeForecast({ at }: Passing, now: number): boolean {
  return at > now - DAY && at < now + FORECAST_HORIZON;
}

function readAt(
  { steps, issuedAt }: Forecast,
  { lat, lng, at }: Passing,
): WeatherPoint | null {
  const [step, next] =
    pairs(steps).find(([from, to]) => from.at <= at && at < to.at) ?? [];
  if (!step?.condition || !next || next.at - step.at > LONGEST_STEP) {
    return null;
  }
  const { condition } = step;
  const share = (at - step.at) / (next.at - step.at);
  const tempC = roundTemperature(
    step.tempC + share * (next.tempC - step.tempC),
  );
  const warning = warningOf(
    tempC,
    condition === 'snow' || condition === 'sleet',
  );
  return {
    basis: 'forecast',
    lat,
    lng,
    at,
    tempC,
    condition,
    warning,
    issuedAt,
  };
}

/** By the nearest forecast that covers the place and the time; null if none does. */
export function forecastWeather(
  forecasts: Forecast[],
  passing: Passing,
): WeatherPoint | null {
  const candidates = forecasts.flatMap(forecast => {
    const km = kmBetween(forecast, passing);
    const weather = km <= FORECAST_REACH_KM && readAt(forecast, passing);
    return weather ? { km, weather } : [];
  });
  return least(candidates, ({ km }) => km)?.weather ?? null;
}

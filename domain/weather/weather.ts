import { z } from 'zod';
import { kmBetween, pointSchema } from '../geo';
import { HOUR } from '../time/units';

export const conditionSchema = z.enum([
  'clear',
  'clearNight',
  'partlyCloudy',
  'cloudy',
  'fog',
  'rain',
  'thunder',
  'sleet',
  'snow',
]);
export type Condition = z.infer<typeof conditionSchema>;

const warningSchema = z.enum(['heat', 'ice', 'snow']);
export type WeatherWarning = z.infer<typeof warningSchema>;

/** A point, and when the driver gets there. */
export const passingSchema = pointSchema.extend({
  at: z.number().min(0).max(Date.UTC(2200, 0)),
});
export type Passing = z.infer<typeof passingSchema>;

const readingSchema = passingSchema.extend({
  tempC: z.number(),
  warning: warningSchema.nullable(),
});

export const weatherPointSchema = z.discriminatedUnion('basis', [
  readingSchema.extend({
    basis: z.literal('forecast'),
    condition: conditionSchema,
    issuedAt: z.number(),
  }),
  /** `month` is 1 for January. No sky is typical, so there is no condition. */
  readingSchema.extend({ basis: z.literal('typical'), month: z.int() }),
]);
export type WeatherPoint = z.infer<typeof weatherPointSchema>;

const HEAT_FROM_C = 32;
/** A road can be frozen while the air above it is not. */
const ICE_UP_TO_C = 1;

export function warningOf(
  tempC: number,
  snowy: boolean,
): WeatherWarning | null {
  if (snowy) {
    return 'snow';
  }
  if (tempC <= ICE_UP_TO_C) {
    return 'ice';
  }
  return tempC >= HEAT_FROM_C ? 'heat' : null;
}

/** To the degree, and never "-0". */
export const roundTemperature = (tempC: number) => Math.round(tempC) + 0;

const SAME_WEATHER_KM = 10;

/** Whether two passings are so close that one's weather does for the other. */
export function sharesWeather(one: Passing, other: Passing): boolean {
  return (
    Math.abs(one.at - other.at) <= HOUR &&
    kmBetween(one, other) <= SAME_WEATHER_KM
  );
}

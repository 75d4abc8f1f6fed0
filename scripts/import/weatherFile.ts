// Reads one place's forecast in MET Norway's Locationforecast 2.0 format.
import { z } from 'zod';
import { pointSchema } from '@kervan/domain/geo';
import { DAY } from '@kervan/domain/time/units';
import type { Forecast } from '@kervan/domain/weather/forecast';
import type { Condition } from '@kervan/domain/weather/weather';
import { readSmallFile } from './smallFile';
import { ImportError } from './table';

/** A symbol such as "heavysnowshowersandthunder_day" counts as its first match. */
const CONDITIONS_BY_SYMBOL: [RegExp, Condition][] = [
  [/snow/, 'snow'],
  [/sleet/, 'sleet'],
  [/thunder/, 'thunder'],
  [/rain/, 'rain'],
  [/^fog/, 'fog'],
  [/^cloudy/, 'cloudy'],
  [/^partlycloudy/, 'partlyCloudy'],
  [/^(clearsky|fair)_night/, 'clearNight'],
  [/^(clearsky|fair)/, 'clear'],
];

const symbolSchema = z.string().transform((symbol, context) => {
  const match = CONDITIONS_BY_SYMBOL.find(([pattern]) => pattern.test(symbol));
  if (!match) {
    context.addIssue(`"${symbol}" is not a weather symbol`);
    return z.NEVER;
  }
  return match[1];
});

const instantSchema = z.iso.datetime({ offset: true }).transform(Date.parse);
const periodSchema = z
  .object({ summary: z.object({ symbol_code: symbolSchema }) })
  .optional();

const entrySchema = z.object({
  time: instantSchema,
  data: z.object({
    instant: z.object({
      details: z.object({ air_temperature: z.number().min(-60).max(60) }),
    }),
    next_1_hours: periodSchema,
    next_6_hours: periodSchema,
  }),
});

const documentSchema = z.object({
  geometry: z.object({
    coordinates: z.tuple(
      [pointSchema.shape.lng, pointSchema.shape.lat],
      z.number(),
    ),
  }),
  properties: z.object({
    meta: z.object({
      updated_at: instantSchema,
      units: z.object({ air_temperature: z.literal('celsius') }),
    }),
    timeseries: z.array(entrySchema).min(2).max(500),
  }),
});

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new ImportError(`It is not JSON in UTF-8. ${error}`);
  }
}

function parseDocument(text: string) {
  const { data, error } = documentSchema.safeParse(parseJson(text));
  if (error) {
    const faults = z.prettifyError({ issues: error.issues.slice(0, 3) });
    throw new ImportError(
      `It is not a Locationforecast of MET Norway.\n${faults}`,
    );
  }
  return data;
}

export async function readForecast(
  file: string,
  now: number,
): Promise<Forecast> {
  const text = new TextDecoder().decode(await readSmallFile(file));
  const { geometry, properties } = parseDocument(text);
  const [lng, lat] = geometry.coordinates;
  const issuedAt = properties.meta.updated_at;
  // It would keep out every real forecast until then.
  if (issuedAt > now + DAY) {
    throw new ImportError('Its "updated_at" is in the future.');
  }
  const steps = properties.timeseries
    .map(({ time, data }) => ({
      at: time,
      tempC: data.instant.details.air_temperature,
      condition:
        (data.next_1_hours ?? data.next_6_hours)?.summary.symbol_code ?? null,
    }))
    .sort((a, b) => a.at - b.at);
  return { lat, lng, issuedAt, steps };
}

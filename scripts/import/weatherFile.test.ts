import { scratchFile } from '../../dev/testing/scratchFile';
import { readForecast } from './weatherFile';

const NOW = Date.parse('2027-01-07T12:00Z');

function step(
  hour: number,
  air_temperature: unknown,
  next: Record<string, string> = {},
) {
  const periods = Object.entries(next).map(([period, symbol_code]) => [
    period,
    { summary: { symbol_code } },
  ]);
  return {
    time: `2027-01-07T${hour}:00:00Z`,
    data: {
      instant: { details: { air_temperature } },
      ...Object.fromEntries(periods),
    },
  };
}

function forecast(
  first: object,
  { updated_at = '2027-01-07T11:00:00Z', unit = 'celsius' } = {},
) {
  return JSON.stringify({
    geometry: { coordinates: [21.9, 43.32, 195] },
    properties: {
      meta: { updated_at, units: { air_temperature: unit } },
      timeseries: [first, step(18, 1.5)],
    },
  });
}

const read = (text: string) => readForecast(scratchFile('nis.json', text), NOW);

test('a forecast is read with its longitude first, and its last step has no sky', async () => {
  expect(await read(forecast(step(12, 4, { next_6_hours: 'fog' })))).toEqual({
    lat: 43.32,
    lng: 21.9,
    issuedAt: Date.parse('2027-01-07T11:00Z'),
    steps: [
      { at: NOW, tempC: 4, condition: 'fog' },
      { at: Date.parse('2027-01-07T18:00Z'), tempC: 1.5, condition: null },
    ],
  });
});

test.each([
  ['fair_day', 'clear'],
  ['clearsky_night', 'clearNight'],
  ['partlycloudy_polartwilight', 'partlyCloudy'],
  ['lightrainshowers_day', 'rain'],
  ['heavyrainandthunder', 'thunder'],
  ['lightssleetshowersandthunder_day', 'sleet'],
  ['snowandthunder', 'snow'],
])("the coming hour's symbol %s reads as %s", async (symbol, condition) => {
  const { steps } = await read(
    forecast(step(12, 4, { next_1_hours: symbol, next_6_hours: 'fog' })),
  );

  expect(steps[0]?.condition).toBe(condition);
});

test.each([
  ['a cut-off file', forecast(step(12, 4)).slice(0, 90), /not JSON/],
  ['other JSON', '{"daily":[]}', /not a Locationforecast/],
  ['an absurd temperature', forecast(step(12, 277)), /air_temperature/],
  ['Fahrenheit', forecast(step(12, 40), { unit: 'fahrenheit' }), /celsius/],
  [
    'an unknown symbol',
    forecast(step(12, 4, { next_1_hours: 'haze' })),
    /"haze"/,
  ],
  [
    'a forecast issued in the future',
    forecast(step(12, 4), { updated_at: '2028-01-07T11:00:00Z' }),
    /future/,
  ],
])('%s is refused with its cause', async (_what, text, cause) => {
  await expect(read(text)).rejects.toThrow(cause);
});

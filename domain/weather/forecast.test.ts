import { steadyForecast } from '../../dev/testing/weather';
import { DAY, HOUR } from '../time/units';
import { forecastWeather, type Forecast } from './forecast';

const NOON = Date.parse('2027-01-10T12:00Z');
const NIS = { lat: 43.32, lng: 21.9 };
const MILD = { tempC: 10, condition: 'cloudy' } as const;

const twoSteps = (hoursApart: number): Forecast => ({
  ...NIS,
  issuedAt: NOON,
  steps: [
    { at: NOON, tempC: 12, condition: 'rain' },
    { at: NOON + hoursApart * HOUR, tempC: 6, condition: null },
  ],
});

test('between two steps the temperature is interpolated, under the sky of the first', () => {
  expect(
    forecastWeather([twoSteps(6)], { ...NIS, at: NOON + 2 * HOUR }),
  ).toMatchObject({ tempC: 10, condition: 'rain' });
});

test('a gap in a forecast is not filled in', () => {
  expect(
    forecastWeather([twoSteps(48)], { ...NIS, at: NOON + DAY }),
  ).toBeNull();
});

test('a forecast says nothing after its last step', () => {
  expect(
    forecastWeather([twoSteps(6)], { ...NIS, at: NOON + 7 * HOUR }),
  ).toBeNull();
});

test('a forecast says nothing of a place 55 km away', () => {
  expect(
    forecastWeather([twoSteps(6)], { ...NIS, lat: 43.82, at: NOON }),
  ).toBeNull();
});

test('the nearer of two forecasts counts', () => {
  const further = steadyForecast({ ...NIS, lat: 43.5 }, NOON, MILD);

  expect(
    forecastWeather([further, twoSteps(6)], { ...NIS, at: NOON }),
  ).toMatchObject({ condition: 'rain' });
});

test.each([
  [32, 'clear', 'heat'],
  [31, 'clear', null],
  [2, 'rain', null],
  [1, 'rain', 'ice'],
  [2, 'sleet', 'snow'],
  [-5, 'snow', 'snow'],
] as const)(
  '%d °C and %s gives the warning %s',
  (tempC, condition, warning) => {
    const forecast = steadyForecast(NIS, NOON, { tempC, condition });

    expect(forecastWeather([forecast], { ...NIS, at: NOON })?.warning).toBe(
      warning,
    );
  },
);

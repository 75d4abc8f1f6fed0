import { zip } from 'd3-array';
import { bundledGates } from '../../backend/gates/catalogue';
import { CLIMATES } from './climates';
import { typicalWeather } from './typical';

const EDIRNE = { lat: 41.68, lng: 26.56 };
const ERZURUM = { lat: 39.9, lng: 41.27 };

test.each([
  [EDIRNE, '2027-07-17T15:00+03:00', { month: 7, tempC: 33, warning: 'heat' }],
  [EDIRNE, '2027-07-17T06:00+03:00', { tempC: 18, warning: null }],
  [EDIRNE, '2027-01-17T05:00+03:00', { tempC: 0, warning: 'ice' }],
  [ERZURUM, '2027-01-17T15:00+03:00', { tempC: -4, warning: 'snow' }],
])('at %j on %s, %j is typical', (place, time, weather) => {
  expect(typicalWeather({ ...place, at: Date.parse(time) })).toMatchObject(
    weather,
  );
});

test("the month is that of the place's own clocks", () => {
  expect(
    typicalWeather({ ...EDIRNE, at: Date.parse('2027-07-01T00:30+03:00') }),
  ).toMatchObject({ month: 7 });
});

test('nothing is typical of a place far from the roads', () => {
  expect(typicalWeather({ lat: 64.1, lng: -21.9, at: 0 })).toBeNull();
});

test('every gate has typical weather', () => {
  expect(
    bundledGates.filter(gate => !typicalWeather({ ...gate, at: 0 })),
  ).toEqual([]);
});

test('every town has a low below its high in each of twelve months', () => {
  const soundMonths = CLIMATES.map(
    ({ lows, highs }) =>
      zip(lows, highs).filter(([low, high]) => low! < high!).length,
  );

  expect(new Set(soundMonths)).toEqual(new Set([12]));
});

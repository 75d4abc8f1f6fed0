import type { Firestore } from 'firebase-admin/firestore';
import { DAY, HOUR } from '@kervan/domain/time/units';
import { scratchDb } from '../../dev/testing/server';
import { steadyForecast } from '../../dev/testing/weather';
import { FORECASTS, saveForecast } from './forecasts';
import { weatherAt } from './weatherAt';

const NOW = Date.parse('2027-01-10T12:00Z');
const NIS = { lat: 43.32, lng: 21.9 };
const SNOW = { tempC: -3, condition: 'snow' } as const;
const SUN = { tempC: 5, condition: 'clear' } as const;

let db: Firestore;
const inNis = async (at: number) =>
  (await weatherAt(db, [{ ...NIS, at }], NOW))[0];

beforeEach(async () => {
  db = scratchDb();
  await saveForecast(db, steadyForecast(NIS, NOW, SNOW));
});
afterEach(() => db.terminate());

test('each passing gets its forecast, or else what is typical', async () => {
  const passings = [NIS, { lat: 42.7, lng: 23.32 }].map(place => ({
    ...place,
    at: NOW + DAY,
  }));

  expect(await weatherAt(db, passings, NOW)).toMatchObject([
    { basis: 'forecast', tempC: -3, warning: 'snow' },
    { basis: 'typical', month: 1 },
  ]);
});

test('a forecast reaches across the edge of its cell', async () => {
  expect(
    await weatherAt(db, [{ ...NIS, lng: 22.2, at: NOW }], NOW),
  ).toMatchObject([{ basis: 'forecast' }]);
});

test('after the last step, the weather is typical', async () => {
  expect(await inNis(NOW + 5 * DAY)).toMatchObject({ basis: 'typical' });
});

test('a newer forecast replaces the stored one', async () => {
  await saveForecast(db, steadyForecast(NIS, NOW + HOUR, SUN));

  expect(await inNis(NOW + DAY)).toMatchObject(SUN);
});

test('an older forecast does not', async () => {
  await saveForecast(db, steadyForecast(NIS, NOW - HOUR, SUN));

  expect(await inNis(NOW + DAY)).toMatchObject(SNOW);
});

test('a stored forecast expires with its last step', async () => {
  const { docs } = await db.collection(FORECASTS).get();

  expect(docs.map(stored => stored.get('expiresAt').toMillis())).toEqual([
    NOW + 4 * DAY,
  ]);
});

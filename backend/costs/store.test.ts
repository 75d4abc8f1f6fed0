import type { Firestore } from 'firebase-admin/firestore';
import { COUNTRY_COSTS, countryCostSchema } from '@kervan/domain/costs/tariff';
import { scratchDb } from '../../dev/testing/server';
import { bundledCountryCosts, bundledTariffs } from './catalogue';
import { loadTariffs, savePrices, type PriceUpdate } from './store';

const provenance = { source: 'A test', basis: 'published' } as const;
const diesel = (eur: number, date: string): PriceUpdate => ({
  country: 'HU',
  fuelType: 'diesel',
  price: { ...provenance, eur, date },
});
const forint = (perEur: number, date: string): PriceUpdate => ({
  country: 'HU',
  rate: { ...provenance, perEur, date },
});

let db: Firestore;
const hungaryRef = () => db.collection(COUNTRY_COSTS).doc('HU');
const hungary = async () =>
  countryCostSchema.parse((await hungaryRef().get()).data());

beforeEach(async () => {
  db = scratchDb();
  await loadTariffs(db);
});

test('a phone reads back the tariffs as they were bundled', async () => {
  const { docs } = await db.collection(COUNTRY_COSTS).get();

  expect(docs.map(doc => countryCostSchema.parse(doc.data()))).toEqual(
    bundledCountryCosts,
  );
});

test('a newer price is saved, and the other fuels keep theirs', async () => {
  await savePrices(db, [diesel(1.9, '2030-01-07')]);

  expect((await hungary()).fuel).toMatchObject({
    diesel: { eur: 1.9 },
    petrol: bundledTariffs.HU!.fuel.petrol!,
  });
});

test('an older price or rate changes nothing, and is counted as outdated', async () => {
  const result = await savePrices(db, [
    diesel(1.9, '2026-10-05'),
    forint(355, '2026-05-28'),
  ]);

  expect(result).toEqual({ saved: 0, outdated: 2 });
  expect(await hungary()).toEqual(bundledTariffs.HU);
});

test('a corrected file for the same day replaces the price', async () => {
  await savePrices(db, [diesel(1.9, '2030-01-07')]);
  await savePrices(db, [diesel(1.8, '2030-01-07')]);

  expect((await hungary()).fuel.diesel?.eur).toBe(1.8);
});

test('loading the bundled data again keeps imported prices and rates', async () => {
  await savePrices(db, [diesel(1.9, '2030-01-07'), forint(400, '2030-01-07')]);

  await loadTariffs(db);

  expect(await hungary()).toMatchObject({
    fuel: { diesel: { eur: 1.9 } },
    rate: { perEur: 400 },
  });
});

test('loading the bundled data replaces price lists of an earlier revision', async () => {
  await hungaryRef().update({ revisedOn: '2020-01-01', vignettes: [] });

  await loadTariffs(db);

  expect(await hungary()).toEqual(bundledTariffs.HU);
});

test('loading from an old checkout keeps price lists of a later revision', async () => {
  await hungaryRef().update({ revisedOn: '2040-01-01', vignettes: [] });

  await loadTariffs(db);

  expect((await hungary()).vignettes).toEqual([]);
});

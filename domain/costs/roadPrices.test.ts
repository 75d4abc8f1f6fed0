import { bundledTariffs } from '../../backend/costs/catalogue';
import type { Country } from '../countries';
import { DEFAULT_VEHICLE, type VehicleClass } from '../vehicle';
import { roadPrices } from './roadPrices';

const pricesIn = (country: Country, vehicleClass: VehicleClass = 'car') =>
  roadPrices(
    bundledTariffs[country]!,
    { ...DEFAULT_VEHICLE, vehicleClass },
    Date.parse('2027-01-10T12:00Z'),
  );

test("a country's vignettes are listed with their prices", () => {
  expect(pricesIn('AT').vignettes.map(({ eur }) => eur)).toEqual([
    9.6, 12.8, 32, 106.8,
  ]);
});

test('a section that costs the same both ways is listed once', () => {
  expect(
    pricesIn('AT').sections.filter(({ name }) => name === 'A9 Bosruck'),
  ).toMatchObject([{ eur: 7, direction: null }]);
});

test('a car pays nothing for the roads of Germany', () => {
  expect(pricesIn('DE')).toMatchObject({
    vignettes: [],
    sections: [],
    per100Km: null,
  });
});

test('a truck in Austria pays by distance, with VAT, and needs no vignette', () => {
  expect(pricesIn('AT', 'truck')).toMatchObject({
    vignettes: [],
    per100Km: { eur: 71.12 },
  });
});

test('a toll that is due but not known is listed without a price', () => {
  expect(pricesIn('AT', 'bus').per100Km).toMatchObject({ eur: null });
});

import fc from 'fast-check';
import { bundledTariffs } from '../../backend/costs/catalogue';
import { across, costOf, stretch, toll } from '../../dev/testing/costs';
import { countrySchema } from '../countries';
import { vehicleClassSchema } from '../vehicle';
import { headlineOf } from './tripCost';

const nis = { label: 'Niš', country: 'RS', nights: 2, nightEur: null } as const;

test('€12.80 and 1,170 dinars at 117 to the euro make €22.80', () => {
  const serbia = bundledTariffs.RS!;
  const RS = {
    ...serbia,
    rate: { ...serbia.rate!, perEur: 117 },
    sectionTolls: [
      { ...serbia.sectionTolls[0]!, amounts: { 'rs-belgrade-nis': 1170 } },
    ],
  };
  const { stays } = across('AT', '2027-07-17T20:00Z', '2027-07-18T02:00Z');

  const cost = costOf([{ stays, tolls: [toll('rs-belgrade-nis')] }], {
    tariffs: { ...bundledTariffs, RS },
  });

  expect(cost.totalEur).toBe(22.8);
});

test('the lines, the countries, the kinds and the ways each sum to the total', () => {
  const km = fc.double({ min: 1, max: 900, noNaN: true });
  const anyDrive = fc
    .array(fc.tuple(fc.constantFrom(...countrySchema.options), km), {
      minLength: 1,
    })
    .map(parts => ({ stretches: parts.map(part => stretch(...part)) }));
  const anyClass = fc.constantFrom(...vehicleClassSchema.options);
  const cents = (parts: { eur: number | null }[]) =>
    parts.reduce((sum, { eur }) => sum + Math.round((eur ?? 0) * 100), 0);

  fc.assert(
    fc.property(anyDrive, anyDrive, anyClass, (out, back, vehicleClass) => {
      const { lines, byCountry, byKind, byWay, totalEur } = costOf(
        [out, back],
        {
          vehicle: { vehicleClass },
          budget: { extras: [{ label: 'Insurance', eur: 33.33 }] },
        },
      );

      for (const parts of [
        lines,
        byCountry,
        byKind,
        [byWay.out, byWay.back!],
      ]) {
        expect(cents(parts) / 100).toBe(totalEur);
      }
    }),
    { seed: 2027 },
  );
});

test("nights cost the driver's price, unless a stop has its own", () => {
  const withFamily = { ...nis, label: 'Novi Sad', nightEur: 0 };

  const cost = costOf([{ lodgings: [withFamily, nis] }], {
    budget: { nightEur: 70 },
  });

  expect(cost.lines.map(line => line.eur)).toEqual([0, 140]);
});

test('a night with no price is missing', () => {
  expect(costOf([{ lodgings: [nis] }]).missing).toMatchObject([
    { kind: 'night' },
  ]);
});

test('the total is shared among the people', () => {
  const budget = { people: 5, extras: [{ label: 'Gifts', eur: 203.5 }] };

  expect(costOf([{}], { budget }).perPersonEur).toBe(40.7);
});

test('the headline is rounded, and never up where it says "at least"', () => {
  expect(headlineOf({ eur: 204, complete: true })).toBe(205);
  expect(headlineOf({ eur: 204, complete: false })).toBe(200);
});

test("a country with no tariffs is incomplete, even at the driver's own fuel price", () => {
  const cost = costOf([{ stretches: [stretch('AT', 300)] }], {
    tariffs: {},
    budget: { fuelEur: 1.8 },
  });

  expect(cost.missing).toMatchObject([
    { country: 'AT', arithmetic: { type: 'noTariffs' } },
  ]);
});

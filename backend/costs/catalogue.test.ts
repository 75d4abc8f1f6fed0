import { addUp } from '@kervan/domain/costs/money';
import { countrySchema } from '@kervan/domain/countries';
import {
  tollSectionIdSchema,
  type TollSectionId,
} from '@kervan/domain/routes/tollSections';
import { costOf, linesOf, stretch, toll } from '../../dev/testing/costs';
import { bundledCountryCosts, bundledTariffs } from './catalogue';

test('every country on the way has tariffs', () => {
  expect(Object.keys(bundledTariffs)).toEqual(countrySchema.options);
});

test('every currency but the euro has a rate', () => {
  const withoutRate = bundledCountryCosts.filter(cost => !cost.rate);

  expect(new Set(withoutRate.map(cost => cost.currency))).toEqual(
    new Set(['EUR']),
  );
});

test('every toll section has a name', () => {
  const named = bundledCountryCosts.flatMap(cost =>
    Object.keys(cost.sectionNames),
  );

  expect(new Set(named)).toEqual(new Set(tollSectionIdSchema.options));
});

test('every toll section has a price for a car', () => {
  const tolls = tollSectionIdSchema.options.map(id => toll(id));

  expect(costOf([{ tolls }]).missing).toEqual([]);
});

test.each<[TollSectionId[], number]>([
  [['rs-subotica-belgrade', 'rs-belgrade-nis', 'rs-nis-dimitrovgrad'], 2740],
  [['rs-belgrade-nis', 'rs-nis-presevo'], 2120],
  [
    ['tr-o3-edirne-mahmutbey', 'tr-bosphorus-bridge', 'tr-o4-camlica-akinci'],
    722,
  ],
  [['tr-osmangazi-bridge', 'tr-o5-gebze-bursa'], 1715],
  [['tr-malkara-canakkale', 'tr-canakkale-bridge'], 1635],
])('%j add up to the through fare of %d', (ids, fare) => {
  const { lines } = costOf([{ tolls: ids.map(id => toll(id)) }]);

  expect(addUp(lines.map(line => line.local!.amount))).toBe(fare);
});

test("a truck's toll in Bulgaria says that it counts only the motorways", () => {
  const cost = costOf([{ stretches: [stretch('BG', 300)] }], {
    vehicle: { vehicleClass: 'truck' },
  });

  expect(linesOf('toll', cost)[0]?.evidence?.assumptions).toContain(
    'motorwaysOnly',
  );
});

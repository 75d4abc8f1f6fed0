// The default network against published road distances.
import { max, mean } from 'd3-array';
import { routeBetween } from '../../dev/testing/roads';
import { GENERATED_DIR } from '../../scripts/roads/ensureRoads';
import { readGenerated, TOWNS } from './generated';

const REFERENCES: [string, string, number, string[]?][] = [
  ['Wien', 'Budapest', 249],
  ['Köln', 'Frankfurt am Main', 191],
  ['Salzburg', 'Villach', 188],
  ['München', 'Zagreb', 571],
  ['Edirne', 'İstanbul', 232],
  ['İstanbul', 'Ankara', 453],
  ['Ankara', 'Kayseri', 315],
  ['Köln', 'İstanbul', 2434, ['horgos']],
  ['Sofia', 'İstanbul', 537, ['kapikule']],
  ['Sofia', 'İstanbul', 590, ['hamzabeyli']],
  ['Sofia', 'İstanbul', 704, ['derekoy']],
];

test('distances are within 4% on average and 8% at worst', async () => {
  const errors = await Promise.all(
    REFERENCES.map(async ([from, to, km, gateIds = []]) => {
      const { distanceKm } = await routeBetween(from, to, { gateIds });
      return Math.abs(distanceKm / km - 1);
    }),
  );

  expect(mean(errors)).toBeLessThan(0.04);
  expect(max(errors)).toBeLessThan(0.08);
});

test.each([
  ['Wien', 'Budapest', [], { AT: 74, HU: 175 }],
  ['München', 'Zagreb', [], { DE: 136, AT: 222, SI: 183, HR: 29 }],
  ['München', 'Beograd', ['batrovci'], { HR: 306 }],
  ['Niš', 'Thessaloníki', ['bogorodica'], { MK: 180 }],
  [
    'Köln',
    'İstanbul',
    ['horgos'],
    { DE: 644, AT: 331, HU: 337, RS: 528, BG: 349, TR: 246 },
  ],
])(
  'from %s to %s each country is within a tenth or 15 km',
  async (from, to, gateIds, expected) => {
    const { stretches } = await routeBetween(from, to, { gateIds });

    for (const [country, km] of Object.entries(expected)) {
      const stretch = stretches.find(found => found.country === country)!;
      expect(Math.abs(stretch.km - km)).toBeLessThan(Math.max(15, km / 10));
    }
  },
);

test('all 81 Turkish provincial capitals lie on the network', async () => {
  const towns = await readGenerated(GENERATED_DIR, TOWNS);
  const provinces = new Set(
    towns.filter(town => town.country === 'TR').map(town => town.province!),
  );

  const routes = await Promise.all(
    [...provinces].map(name => routeBetween('Havsa', name)),
  );

  expect(routes).toHaveLength(81);
  expect(
    routes
      .filter(route => route.estimatedKm > 0)
      .map(route => route.destination),
  ).toEqual([]);
});

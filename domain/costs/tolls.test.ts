import { bundledTariffs } from '../../backend/costs/catalogue';
import { costOf, linesOf, stretch, toll } from '../../dev/testing/costs';

const tollsOf = (...trip: Parameters<typeof costOf>) =>
  linesOf('toll', costOf(...trip));

test('a part of a section costs its share', () => {
  const tolls = [toll('tr-o21-ankara-nigde', { share: 0.5 })];

  expect(tollsOf([{ tolls }])).toMatchObject([
    { country: 'TR', eur: 9.29, local: { amount: 510, currency: 'TRY' } },
  ]);
});

test('a class that rests on an assumption states it', () => {
  const lines = tollsOf([{ tolls: [toll('tr-o3-edirne-mahmutbey')] }], {
    vehicle: { vehicleClass: 'car_trailer' },
  });

  expect(lines).toMatchObject([
    {
      local: { amount: 327 },
      evidence: { category: '3', assumptions: ['oneAxleTrailer'] },
    },
  ]);
});

test.each([
  ['toTR', { amount: 15, currency: 'RON' }],
  ['fromTR', { amount: 2, currency: 'EUR' }],
] as const)('the bridge at Ruse, driven %s, costs %j', (direction, local) => {
  const tolls = [toll('ro-giurgiu-ruse', { direction })];

  expect(tollsOf([{ tolls }])).toMatchObject([{ local }]);
});

test('France charges only the kilometres on toll roads', () => {
  expect(tollsOf([{ stretches: [stretch('FR', 500, 400)] }])).toMatchObject([
    { eur: 40 },
  ]);
});

test('a truck pays by the kilometre, with VAT, where a car pays nothing', () => {
  const drives = [{ stretches: [stretch('AT', 100)] }];

  expect(tollsOf(drives)).toEqual([]);
  expect(tollsOf(drives, { vehicle: { vehicleClass: 'truck' } })).toMatchObject(
    [{ eur: 71.12 }],
  );
});

test.each([
  ['a rate by the kilometre', { stretches: [stretch('HU', 300)] }],
  ['a tunnel', { tolls: [toll('at-a10-tauern')] }],
  [
    'a toll road outside the listed sections',
    { stretches: [stretch('HR', 300, 80)] },
  ],
])('%s with no price for a bus is missing, not free', (_, drive) => {
  expect(tollsOf([drive], { vehicle: { vehicleClass: 'bus' } })).toMatchObject([
    { eur: null },
  ]);
});

test.each([
  ['2027-11-30', 15],
  ['2027-12-01', 16],
])('with a new list from 1 December, a tunnel on %s costs €%d', (day, eur) => {
  const austria = bundledTariffs.AT!;
  const current = austria.sectionTolls[0]!;
  const next = {
    ...current,
    date: '2027-12-01',
    amounts: { 'at-a10-tauern': 16 },
  };
  const tariffs = { AT: { ...austria, sectionTolls: [next, current] } };
  const drive = {
    departureAt: Date.parse(`${day}T08:00Z`),
    tolls: [toll('at-a10-tauern')],
  };

  expect(tollsOf([drive], { tariffs })).toMatchObject([{ eur }]);
});

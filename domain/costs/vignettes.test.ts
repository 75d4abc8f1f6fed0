import { bundledTariffs } from '../../backend/costs/catalogue';
import { across, costOf, linesOf } from '../../dev/testing/costs';

const vignettesOf = (...trip: Parameters<typeof costOf>) =>
  linesOf('vignette', costOf(...trip));
const byDay = (country: Parameters<typeof across>[0], day: string) =>
  across(country, `${day}T08:00Z`, `${day}T12:00Z`);

test.each([
  [
    '2026-08-22',
    [
      { eur: 9.6, way: 'out' },
      { eur: 9.6, way: 'back' },
    ],
  ],
  ['2026-07-27', [{ eur: 12.8, way: 'both' }]],
  [
    '2026-07-28',
    [
      { eur: 9.6, way: 'out' },
      { eur: 9.6, way: 'back' },
    ],
  ],
])('Austria on 18 July and again on %s needs %j', (back, expected) => {
  expect(
    vignettesOf([byDay('AT', '2026-07-18'), byDay('AT', back)]),
  ).toMatchObject(expected);
});

test('Hungary across midnight needs ten days, as its one day ends at midnight', () => {
  const night = across(
    'HU',
    '2026-07-18T22:00+02:00',
    '2026-07-19T02:00+02:00',
  );

  expect(vignettesOf([night])).toMatchObject([
    {
      local: { amount: 6900, currency: 'HUF' },
      arithmetic: { validity: { kind: 'days', count: 10 } },
    },
  ]);
});

test('Bulgaria across midnight needs one day, as it runs for 24 hours', () => {
  const night = across(
    'BG',
    '2026-09-08T22:00+03:00',
    '2026-09-09T03:00+03:00',
  );

  expect(vignettesOf([night])).toMatchObject([{ eur: 5.3 }]);
});

test.each([
  ['2026-09-08T16:00', '2026-09-08T07:00'],
  ['2026-09-09T10:00', '2026-09-08T10:20'],
])(
  'for a stay from 10:20 until %s, the 24 hours start at %s',
  (until, start) => {
    const stay = across('BG', '2026-09-08T10:20+03:00', `${until}+03:00`);

    expect(vignettesOf([stay])).toMatchObject([
      { arithmetic: { from: Date.parse(`${start}+03:00`) } },
    ]);
  },
);

test.each([
  ['HU', '2026-12-20', null],
  ['HU', '2027-07-17', 2026],
  ['AT', '2026-12-20', 2026],
  ['CH', '2027-07-17', null],
] as const)(
  'a vignette for %s on %s is marked with the earlier year %s',
  (country, day, earlierYear) => {
    expect(vignettesOf([byDay(country, day)])).toMatchObject([
      { eur: expect.any(Number), evidence: { earlierYear } },
    ]);
  },
);

test('a price list that begins during the trip applies to the way back', () => {
  const hungary = bundledTariffs.HU!;
  const old = hungary.vignettes[0]!;
  const products = old.products.map(one => ({
    ...one,
    amount: one.amount + 80,
  }));
  const vignettes = [old, { ...old, date: '2027-01-01', products }];

  const lines = vignettesOf(
    [byDay('HU', '2026-12-19'), byDay('HU', '2027-01-24')],
    { tariffs: { HU: { ...hungary, vignettes } } },
  );

  expect(lines.map(line => line.local?.amount)).toEqual([5550, 5630]);
});

describe('a month in Austria', () => {
  const month = across(
    'AT',
    '2026-07-19T10:00+02:00',
    '2026-08-15T10:00+02:00',
  );

  test('takes the two-month vignette while 18 days remain to buy it', () => {
    expect(
      vignettesOf([month], { now: '2026-07-01T23:00+02:00' }),
    ).toMatchObject([
      { eur: 32, arithmetic: { buyBy: Date.parse('2026-07-01T00:00+02:00') } },
    ]);
  });

  test('takes three ten-day vignettes a day later', () => {
    const lines = vignettesOf([month], { now: '2026-07-02T01:00+02:00' });

    expect(lines.map(line => line.eur)).toEqual([12.8, 12.8, 12.8]);
  });
});

test('a trip under way keeps the vignettes that it set out with', () => {
  const lines = vignettesOf([byDay('AT', '2026-07-18')], {
    now: '2026-07-20T12:00Z',
  });

  expect(lines).toMatchObject([{ eur: 9.6 }]);
});

test.each([
  ['CH', [false, true]],
  ['AT', [false]],
] as const)(
  'with a trailer in %s, the vignettes are for the trailer: %j',
  (country, expected) => {
    const lines = vignettesOf([byDay(country, '2027-07-17')], {
      vehicle: { vehicleClass: 'car_trailer' },
    });

    expect(lines).toMatchObject(
      expected.map(forTrailer => ({ arithmetic: { forTrailer } })),
    );
  },
);

test('an electric car is free in Czechia, if its exemption is filed', () => {
  const lines = vignettesOf([byDay('CZ', '2026-07-18')], {
    vehicle: { fuelType: 'ev' },
  });

  expect(lines).toMatchObject([
    { eur: 0, evidence: { assumptions: ['exemptionFiled'] } },
  ]);
});

test("a bus's Romanian vignette, whose price is not known, is missing", () => {
  const lines = vignettesOf([byDay('RO', '2026-07-18')], {
    vehicle: { vehicleClass: 'bus' },
  });

  expect(lines).toMatchObject([{ eur: null }]);
});

test.each([
  ['2027-04-30', []],
  ['2027-05-01', ['BE']],
])(
  "on %s, Belgium's planned vignette is not charged, and is warned of in %j",
  (day, warned) => {
    const cost = costOf([byDay('BE', day)]);

    expect(linesOf('vignette', cost)).toEqual([]);
    expect(cost.plannedVignettes).toEqual(warned);
  },
);

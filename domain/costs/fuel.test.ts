import { costOf, stretch } from '../../dev/testing/costs';
import { parseDecimal } from '../input/decimal';

test('1,000 km at a typed 6,5 litres and 1,80 a litre cost €117', () => {
  const cost = costOf([{ stretches: [stretch('DE', 1000)] }], {
    vehicle: { consumption: parseDecimal('6,5')! },
    budget: { fuelEur: parseDecimal('1,80') },
  });

  expect(cost.totalEur).toBe(117);
});

test('a line carries its arithmetic, local price, source and date', () => {
  const [line] = costOf([{ stretches: [stretch('HU', 200)] }]).lines;

  expect(line).toMatchObject({
    eur: 23.26,
    arithmetic: { km: 200, consumption: 6.5, quantity: 13, unitEur: 1.789 },
    local: { amount: 8476.01, currency: 'HUF', perEur: 364.45 },
    evidence: { source: 'EC Weekly Oil Bulletin', date: '2026-12-28' },
  });
});

describe('LPG through Austria, which reports no price', () => {
  const drives = [{ stretches: [stretch('DE', 100), stretch('AT', 300)] }];
  const vehicle = { fuelType: 'lpg', consumption: 10 } as const;

  test('is named as missing, and leaves the total incomplete', () => {
    expect(costOf(drives, { vehicle })).toMatchObject({
      totalEur: 11.53,
      complete: false,
      missing: [{ kind: 'fuel', country: 'AT', eur: null }],
    });
  });

  test('is priced once the driver types a price for that country', () => {
    const budget = { fuelEurIn: { AT: 1.2 } };

    expect(costOf(drives, { vehicle, budget })).toMatchObject({
      totalEur: 47.53,
      complete: true,
    });
  });
});

test('electricity is priced by the kWh, as an estimate', () => {
  const cost = costOf([{ stretches: [stretch('DE', 100)] }], {
    vehicle: { fuelType: 'ev', consumption: 20 },
  });

  expect(cost.lines).toMatchObject([
    { eur: 10.8, evidence: { basis: 'estimate' } },
  ]);
});

test('the driver is told to fill up before each dearer country', () => {
  const stretches = (['HU', 'RS', 'BG'] as const).map(one => stretch(one, 300));

  expect(costOf([{ stretches }]).fillUps).toEqual([
    { way: 'out', country: 'HU', next: 'RS', savesEur: 0.19 },
  ]);
});

test('a doubtful price gives no advice on filling up', () => {
  const stretches = [stretch('MK', 180), stretch('GR', 400)];

  expect(costOf([{ stretches }]).fillUps).toEqual([]);
});

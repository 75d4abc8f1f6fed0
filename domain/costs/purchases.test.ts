import { across, costOf, stretch, toll } from '../../dev/testing/costs';
import { isBought, toggleBought } from './purchases';

const bulgariaOn = (day: string) =>
  across('BG', `${day}T08:00Z`, `${day}T13:00Z`);

test('a vignette is listed with its start, its shop and when its sale opens', () => {
  expect(costOf([bulgariaOn('2026-08-31')]).purchases).toMatchObject([
    {
      country: 'BG',
      vignette: {
        from: Date.parse('2026-08-31T04:00Z'),
        shop: 'https://web.bgtoll.bg',
        onSaleFrom: Date.parse('2026-08-01T04:00Z'),
      },
    },
  ]);
});

describe('a ticked vignette', () => {
  const purchaseFor = (drive: ReturnType<typeof across>) =>
    costOf([drive]).purchases[0]!;
  const bought = purchaseFor(bulgariaOn('2026-08-31'));
  const ticks = toggleBought(bought, []);

  test('stays ticked when the times move and it still covers them', () => {
    const later = across('BG', '2026-08-31T09:35Z', '2026-08-31T16:00Z');

    expect(isBought(purchaseFor(later), ticks)).toBe(true);
  });

  test('does not count for another day', () => {
    expect(isBought(purchaseFor(bulgariaOn('2026-09-01')), ticks)).toBe(false);
  });

  test('is unticked by a second tap', () => {
    expect(toggleBought(bought, ticks)).toEqual([]);
  });
});

test('the HGS tag is loaded for the tolls of both ways, rounded up', () => {
  const tolls = [toll('tr-o3-edirne-mahmutbey'), toll('tr-bosphorus-bridge')];

  expect(costOf([{ tolls }, { tolls }]).purchases).toMatchObject([
    { kind: 'hgs', loadTry: 600, complete: true },
  ]);
});

test('the HGS amount is incomplete where a Turkish toll is missing', () => {
  const drive = {
    stretches: [stretch('TR', 300, 50)],
    tolls: [toll('tr-bosphorus-bridge')],
  };

  expect(costOf([drive]).purchases).toMatchObject([
    { loadTry: 100, complete: false },
  ]);
});

import { across, costOf, stretch, toll } from '../../dev/testing/costs';

const bulgariaOn = (day: string) =>
  across('BG', `${day}T08:00Z`, `${day}T13:00Z`);

test('a vignette is listed with its start, its shop and when its sale opens', () => {
  expect(costOf([bulgariaOn('2026-08-31')]).purchases).toMatchObject([
    {
      country: 'BG',
      vignette: {
        from: Date.parse('2026-08-31T08:00Z'),
        shop: 'https://web.bgtoll.bg',
        onSaleFrom: Date.parse('2026-08-01T08:00Z'),
      },
    },
  ]);
});

test('a vignette for another day is another item to tick', () => {
  const idOn = (day: string) => costOf([bulgariaOn(day)]).purchases[0]!.id;

  expect(idOn('2026-08-31')).not.toBe(idOn('2026-09-01'));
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

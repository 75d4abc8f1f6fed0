import { placeCalled, places } from '../../dev/testing/roads';

const firstFor = async (query: string) => (await places.search({ query }))[0];

test.each([
  ['izmir', 'İzmir'],
  ['KAPIKULE', 'Kapıkule'],
  ['horgos', 'Horgoš'],
  ['koeln', 'Köln'],
  ['münih', 'München'],
  ['dala', 'Đala'],
  ['Djala', 'Đala'],
  ['Viyana', 'Wien'],
  ['Cologne', 'Köln'],
  ['Mailand', 'Milano'],
  ['Urfa', 'Şanlıurfa'],
  ['Frankfurt', 'Frankfurt am Main'],
  ['kayseir', 'Kayseri'],
  ['Duseldorf', 'Düsseldorf'],
  ['hamza', 'Hamzabeyli'],
  ['Kapıkule Sınır Kapısı', 'Kapıkule'],
])('"%s" finds %s', async (query, label) => {
  expect(await firstFor(query)).toMatchObject({ label });
});

test('a gate is found by its name on the other side', async () => {
  expect(await firstFor('Kalotina')).toMatchObject({ gateId: 'gradina' });
});

test('namesakes come with their provinces', async () => {
  const found = await places.search({ query: 'eregli' });

  expect(found.slice(0, 2).map(({ province }) => province)).toEqual([
    'Konya',
    'Zonguldak',
  ]);
});

test('a province after the name picks that namesake', async () => {
  expect(await firstFor('Ereğli, Zonguldak')).toMatchObject({
    province: 'Zonguldak',
  });
});

test.each(['(((', '.*', 'qqqqxxxx', 'sınır kapısı'])(
  '"%s" finds nothing',
  async query => {
    expect(await places.search({ query })).toEqual([]);
  },
);

test('an exact look-up forgives no typo', async () => {
  expect(await places.named('kayseir')).toEqual([]);
});

test('the towns near a point come nearest first', async () => {
  const [nearest] = await places.townsNear(await placeCalled('Niš'), 20);

  expect(nearest.label).toBe('Niš');
});

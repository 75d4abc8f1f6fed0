import type { Route } from '@kervan/domain/routes/route';
import { placeCalled, routeBetween } from '../../dev/testing/roads';

const sharesOf = ({ tolls }: Route) =>
  Object.fromEntries(tolls.map(toll => [toll.sectionId, toll.share]));
const idsOf = ({ tolls }: Route) => tolls.map(toll => toll.sectionId);

test('München to Ankara uses each section on the way in full', async () => {
  expect(sharesOf(await routeBetween('München', 'Ankara'))).toEqual({
    'at-a10-tauern': 1,
    'at-a11-karawanken': 1,
    'hr-bregana': 1,
    'hr-a3-zagreb-lipovac': 1,
    'rs-sid-belgrade': 1,
    'rs-belgrade-nis': 1,
    'rs-nis-dimitrovgrad': 1,
    'tr-o3-edirne-mahmutbey': 1,
    'tr-bosphorus-bridge': 1,
    'tr-o4-camlica-akinci': 1,
  });
});

test('the way back uses the same sections in the other direction', async () => {
  const back = await routeBetween('Ankara', 'München');

  expect(idsOf(back)).toEqual(
    idsOf(await routeBetween('München', 'Ankara')).reverse(),
  );
  expect(back.tolls.every(toll => toll.direction === 'fromTR')).toBe(true);
});

test('joining a motorway part way uses that share of it', async () => {
  const route = await routeBetween('Kırklareli', 'İstanbul');

  expect(sharesOf(route)['tr-o3-edirne-mahmutbey']).toBeCloseTo(0.65, 1);
});

test('a stop inside a section leaves it one section', async () => {
  const route = await routeBetween('İstanbul', 'Ankara', {
    stops: [await placeCalled('Bolu')],
  });

  expect(idsOf(route)).toEqual(['tr-bosphorus-bridge', 'tr-o4-camlica-akinci']);
  expect(route.tolls[1].share).toBeGreaterThan(0.95);
});

test.each(['bus', 'truck'] as const)(
  'a %s crosses the Bosphorus by the northern bridge',
  async vehicleClass => {
    const ids = idsOf(await routeBetween('Edirne', 'Ankara', { vehicleClass }));

    expect(ids).toContain('tr-yss-bridge');
    expect(ids).not.toContain('tr-bosphorus-bridge');
  },
);

test('the southern corridor passes five Macedonian and nine Greek plazas', async () => {
  const ids = idsOf(
    await routeBetween('Niš', 'İstanbul', {
      gateIds: ['bogorodica', 'ipsala'],
    }),
  );

  expect(ids.filter(id => id.startsWith('mk-'))).toHaveLength(5);
  expect(ids.filter(id => id.startsWith('gr-'))).toHaveLength(9);
});

test.each([
  ['Craiova', 'Sofia', 'ro-calafat-vidin'],
  ['Ruse', 'București', 'ro-giurgiu-ruse'],
  ['Linz', 'Graz', 'at-a9-gleinalm'],
  ['Innsbruck', 'Bolzano', 'at-a13-brenner'],
  ['Bludenz', 'Innsbruck', 'at-s16-arlberg'],
  ['Genève', 'Aosta', 'fr-mont-blanc'],
  ['København', 'Hamburg', 'dk-storebaelt'],
  ['İstanbul', 'Bursa', 'tr-osmangazi-bridge'],
  ['Edirne', 'Çanakkale', 'tr-canakkale-bridge'],
])('%s to %s pays %s', async (from, to, sectionId) => {
  expect(sharesOf(await routeBetween(from, to))[sectionId]).toBe(1);
});

test('French toll roads are counted by the kilometre', async () => {
  const { tolls, stretches } = await routeBetween('Paris', 'Lyon');

  expect(tolls).toEqual([]);
  expect(stretches[0].tolledKm).toBeGreaterThan(400);
});

test.each([
  ['Kadıköy', ['tr-bosphorus-bridge']],
  ['Üsküdar', ['tr-bosphorus-bridge']],
  ['Beşiktaş', []],
  ['Eceabat', []],
])(
  'the way from Edirne to %s takes a bridge only to cross the water',
  async (town, bridges) => {
    const ids = idsOf(await routeBetween('Edirne', town));

    expect(ids.filter(id => id.endsWith('bridge'))).toEqual(bridges);
  },
);

test('the way south from Gdańsk uses the tolled part of the A1', async () => {
  expect(sharesOf(await routeBetween('Gdańsk', 'Łódź'))).toEqual({
    'pl-a1-gdansk-torun': 1,
  });
});

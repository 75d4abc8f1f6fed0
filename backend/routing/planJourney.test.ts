import { pairs, range } from 'd3-array';
import { gateIdsOf } from '@kervan/domain/routes/journey';
import { countriesOf, outlineOf } from '@kervan/domain/routes/outline';
import { journeyRequestSchema } from '@kervan/domain/routes/requests';
import {
  journeyBetween,
  placeCalled,
  routeBetween,
  routing,
  tripRequest,
} from '../../dev/testing/roads';
import { bundledGates } from '../gates/catalogue';

describe.each([
  ['Köln', 'Kayseri', 'toTR'],
  ['Kayseri', 'Köln', 'fromTR'],
])('from %s to %s', (from, to, direction) => {
  test('one reply under 150 KB offers every gate', async () => {
    const journey = await journeyBetween(from, to);

    const offered = new Set(
      journey.options.flatMap(option => gateIdsOf(journey, option)),
    );
    expect(offered).toEqual(new Set(bundledGates.map(({ id }) => id)));
    expect(Buffer.byteLength(JSON.stringify(journey))).toBeLessThan(150_000);
  });

  test.each(bundledGates)(
    'a route through $id crosses that border once, and there',
    async gate => {
      const { stretches, gates } = await routeBetween(from, to, {
        gateIds: [gate.id],
      });

      const atThatBorder = pairs(
        stretches.map(({ country }) => country),
      ).filter(
        sides => sides.includes(gate.countryA) && sides.includes(gate.countryB),
      );
      expect(atThatBorder).toHaveLength(1);
      expect(gates.filter(({ gateId }) => gateId === gate.id)).toMatchObject([
        { direction },
      ]);
    },
  );
});

test.each([
  ['Köln', 'Frankfurt am Main', 'DE'],
  ['İstanbul', 'Van', 'TR'],
  ['Lindau', 'München', 'DE'],
])(
  '%s to %s has one option, with no gate and no country but %s',
  async (from, to, country) => {
    const journey = await journeyBetween(from, to);

    expect(journey.options).toHaveLength(1);
    expect(outlineOf(journey, journey.options[0])).toMatchObject({
      gates: [],
      stretches: [{ country }],
    });
  },
);

test('a trip from Serbia has only the borders ahead', async () => {
  const { gates } = await routeBetween('Niš', 'İstanbul');

  expect(gates.map(({ gateId }) => gateId)).toEqual(['gradina', 'kapikule']);
});

test.each([
  ['Sofia', 'BG'],
  ['İstanbul', 'TR'],
])(
  'a trip from %s to a gate ends before crossing it',
  async (from, country) => {
    expect(
      countriesOf((await routeBetween(from, 'Kapıkule')).stretches),
    ).toEqual([country]);
  },
);

test('stops and gates fall in driving order', async () => {
  const nights = [await placeCalled('Wien'), await placeCalled('Niš')];

  const { stops, gates } = await routeBetween('Köln', 'Kayseri', {
    stops: nights,
  });

  const passed = [...stops, ...gates].sort((a, b) => a.atKm - b.atKm);
  expect(passed).toMatchObject([
    { label: 'Wien', country: 'AT' },
    { gateId: 'horgos' },
    { label: 'Niš', country: 'RS' },
    { gateId: 'gradina' },
    { gateId: 'kapikule' },
  ]);
});

test('twenty stops on alternate sides of a border give a bounded reply', async () => {
  const sides = [await placeCalled('Edirne'), await placeCalled('Sofia')];
  const stops = range(20).map(index => sides[index % 2]);

  const journey = await journeyBetween('Sofia', 'Ankara', { stops });

  expect(journey.options.length).toBeLessThan(450);
  expect(gateIdsOf(journey, journey.options[0])).toHaveLength(21);
});

test('a request with 21 stops is refused', async () => {
  const stops = Array(21).fill(await placeCalled('Wien'));

  expect(
    journeyRequestSchema.safeParse(await tripRequest('Köln', 'Van', { stops }))
      .success,
  ).toBe(false);
});

test('the stretch to a village is estimated', async () => {
  const route = await routeBetween('Ankara', 'Yahyalı');

  expect(route.precision).toBe('approximate');
  expect(route.estimatedKm).toBeGreaterThan(20);
  expect(route.estimatedKm).toBeLessThan(60);
});

test('neighbouring villages are not sent round by the network', async () => {
  const { distanceKm, estimatedKm } = await routeBetween('Feke', 'Saimbeyli');

  expect(distanceKm).toBeLessThan(45);
  expect(estimatedKm).toBe(distanceKm);
});

test.each(['camper', 'car_trailer', 'bus', 'truck'] as const)(
  'a %s is slower than a car',
  async vehicleClass => {
    const car = await routeBetween('Köln', 'Wien');

    const other = await routeBetween('Köln', 'Wien', { vehicleClass });

    expect(other.durationMin).toBeGreaterThan(car.durationMin * 1.05);
  },
);

test('the same place twice is named as such', async () => {
  expect(
    await routing.planJourney(await tripRequest('Köln', 'Cologne')),
  ).toMatchObject({ reason: 'samePlace' });
});

test.each([
  { label: 'London', lat: 51.5, lng: -0.12 },
  { label: 'Rhodes', lat: 36.4, lng: 28.2 },
  { label: 'the open sea', lat: 0, lng: 0 },
])('$label is outside the covered area', async destination => {
  expect(
    await routing.planJourney(
      await tripRequest('Köln', 'Van', { destination }),
    ),
  ).toEqual({
    ok: false,
    reason: 'outsideArea',
    subject: destination.label,
  });
});

test('a required gate at a border that the trip does not cross is named', async () => {
  const request = await tripRequest('Köln', 'Wien', { gateIds: ['kapikule'] });

  expect(await routing.planJourney(request)).toEqual({
    ok: false,
    reason: 'gateNotOnTheWay',
    subject: 'kapikule',
  });
});

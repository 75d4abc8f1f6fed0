// Street-level routing, on a few roads around Kapıkule.
import { rmSync } from 'node:fs';
import { dirname, join } from 'node:path';
import type { Point } from '@kervan/domain/geo';
import { pointAlong } from '@kervan/domain/geometry';
import { bundledGate } from '../../backend/gates/catalogue';
import { openPlaces } from '../../backend/places/places';
import { readGenerated, ROADS } from '../../backend/routing/generated';
import { openRoads } from '../../backend/routing/roads';
import { openRouting } from '../../backend/routing/routing';
import { scratchFile } from '../../dev/testing/scratchFile';
import { ensureRoads, replaceRoads } from './ensureRoads';
import { toOsmXml } from './osmXml';

const gate = bundledGate('kapikule');
const start = { lat: 41.7225, lng: 26.31 };
const corner = { lat: 41.705, lng: 26.42 };
const home = { lat: 41.725, lng: 26.425 };
const plaza = { lat: 41.67, lng: 26.62 };
const lastExit = { lat: 41.57, lng: 26.84 };

const extract = scratchFile(
  'kapikule.osm',
  toOsmXml([
    {
      points: [start, gate.exits.fromTR],
      tags: { highway: 'trunk', ref: 'A4', maxspeed: '90' },
    },
    {
      points: [gate.exits.fromTR, gate, gate.exits.toTR],
      tags: { highway: 'trunk' },
    },
    {
      points: [gate.exits.toTR, corner, plaza],
      tags: { highway: 'trunk', ref: 'D100', maxspeed: '70' },
    },
    {
      points: [corner, home],
      tags: { highway: 'residential', name: 'Köy Yolu', maxspeed: '30' },
    },
    {
      points: [plaza, lastExit],
      tags: { highway: 'motorway', ref: 'O-3', toll: 'yes' },
    },
    {
      points: [
        { lat: 41.706, lng: 26.41 },
        { lat: 41.706, lng: 26.412 },
      ],
      tags: { amenity: 'fuel', name: 'Sınır Petrol' },
    },
  ]),
);
const generatedDir = join(dirname(extract), 'generated');
const routing = openRouting(generatedDir);

const driveTo = (destination: Point) =>
  routing.planRoute({
    origin: { ...start, label: 'Start' },
    destination: { ...destination, label: 'End' },
    stops: [],
    vehicleClass: 'car',
    gateIds: ['kapikule'],
  });

beforeAll(() => replaceRoads(extract, generatedDir));
afterAll(() => rmSync(generatedDir, { recursive: true }));

test('a street-level route has real turns and posted limits', async () => {
  expect(await driveTo(home)).toMatchObject({
    route: {
      precision: 'street',
      stretches: [{ country: 'BG' }, { country: 'TR' }],
      steps: [
        { kind: 'depart', road: 'A4' },
        { kind: 'border', road: 'D100', border: { gateId: 'kapikule' } },
        { kind: 'turn', modifier: 'left', road: 'Köy Yolu' },
        { kind: 'arrive' },
      ],
      speedLimits: [90, null, 70, 30, null].map(kmh => ({ kmh })),
    },
  });
});

test.each([
  { facing: 'its road', heading: 190.4, firstTurn: 'left' },
  { facing: 'away from it', heading: 10.4, firstTurn: 'uturn' },
])(
  'a new route begins straight ahead of a driver facing $facing',
  async ({ heading, firstTurn }) => {
    const reply = await routing.planRoute({
      origin: { ...pointAlong({ from: corner, to: home }, 0.5), label: 'Here' },
      destination: { ...plaza, label: 'End' },
      stops: [],
      vehicleClass: 'car',
      gateIds: [],
      heading,
    });

    expect(reply).toHaveProperty('route.steps.1.modifier', firstTurn);
  },
);

test('a leg cannot slip through a gate', async () => {
  const { engine, barriers } = await openRoads(generatedDir);
  const across = { from: start, to: home, lane: 'car' } as const;

  expect(await engine.findPath({ ...across, barriers: [] })).not.toBeNull();
  expect(await engine.findPath({ ...across, barriers })).toBeNull();
});

test('a toll section is recognised by where the toll road lies', async () => {
  expect(await driveTo(lastExit)).toMatchObject({
    route: { tolls: [{ sectionId: 'tr-o3-edirne-mahmutbey', share: 0.11 }] },
  });
});

test('a place beyond the extract is outside the covered area', async () => {
  expect(await driveTo({ lat: 39.92, lng: 32.85 })).toMatchObject({
    reason: 'outsideArea',
  });
});

test("the extract's fuel stations are kept", async () => {
  const places = openPlaces(generatedDir);

  expect(await places.amenitiesNear('fuel', gate, 10)).toMatchObject([
    { name: 'Sınır Petrol' },
  ]);
  expect(await places.amenitiesNear('pharmacy', gate, 10)).toEqual([]);
});

test('real roads survive a build on demand', async () => {
  rmSync(join(generatedDir, 'sources.sha256'));

  await ensureRoads(generatedDir);

  expect((await readGenerated(generatedDir, ROADS)).precision).toBe('street');
});

test('a broken extract is named and changes nothing', async () => {
  const broken = scratchFile('broken.osm.pbf', 'not a map');

  await expect(replaceRoads(broken, generatedDir)).rejects.toThrow(
    'broken.osm.pbf',
  );

  expect(await (await openRoads(generatedDir)).engine.hasRoadNear(home)).toBe(
    true,
  );
});

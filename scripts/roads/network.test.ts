import { DETOURS, readGenerated, TOWNS } from '../../backend/routing/generated';
import { GENERATED_DIR } from './ensureRoads';
import { layOutNetwork } from './network';
import { parseNetwork } from './networkText';

async function layOut(road: string) {
  const towns = await readGenerated(GENERATED_DIR, TOWNS);
  return layOutNetwork(
    [parseNetwork('roads.txt', `country DE\n${road}`)],
    towns,
  );
}

test('an unknown town fails the build, with its line', () =>
  expect(layOut('A3 motorway: Köln, Entenhausen')).rejects.toThrow(
    'roads.txt:2: There is no town "Entenhausen" in DE.',
  ));

test('an ambiguous town fails the build, with its namesakes', () =>
  expect(layOut('A1 motorway: Köln, Münster')).rejects.toThrow(
    /"Münster" is ambiguous: .*Hessen/,
  ));

test('a line that is no road fails the build', () =>
  expect(layOut('A1 highway: Köln, Bonn')).rejects.toThrow('roads.txt:2'));

test('a province tells namesakes apart', async () => {
  const [link] = await layOut(
    'A1 motorway: Köln, Münster (Nordrhein-Westfalen)',
  );

  expect(link.to.lat).toBeCloseTo(51.96, 1);
});

test('a link into another country is cut at the border', async () => {
  const links = await layOut('A4 motorway: Aachen, Heerlen (NL)');

  expect(links.map(({ country }) => country)).toEqual(['DE', 'NL']);
});

test("each of the 17 lesser gates has a detour against its border's main gate", async () => {
  const detours = await readGenerated(GENERATED_DIR, DETOURS);

  expect(detours.filter(({ extraMin }) => extraMin > 0)).toHaveLength(17);
  expect(detours.find(({ gateId }) => gateId === 'hamzabeyli')).toMatchObject({
    mainGateId: 'kapikule',
    extraMin: expect.closeTo(68, -1),
  });
});

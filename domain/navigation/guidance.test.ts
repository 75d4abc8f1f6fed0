import { range } from 'd3-array';
import { fixesAlong, type Simulation } from '../../dev/drives/alongRoute';
import { replay } from '../../dev/drives/replay';
import { shifted } from '../../dev/drives/shifted';
import { streetRoute } from '../../dev/drives/streetRoute';
import { placeCalled, routeBetween } from '../../dev/testing/roads';
import type { Fix } from '../geo';
import type { Route } from '../routes/route';
import { HOUR, SECOND } from '../time/units';
import { courseOf } from './course';

const town = streetRoute();

const along = (route: Route, simulation: Partial<Simulation> = {}) =>
  fixesAlong(route, { startAt: 0, ...simulation });
const drive = (route: Route, fixes: Fix[]) => replay(courseOf(route), fixes);
const moved = (fix: Fix, km: number, heading: number) => ({
  ...fix,
  ...shifted(fix, km, heading),
});

/** Goes on from the last fix in a straight line, at 54 km/h. */
function thenStraight(fixes: Fix[], heading: number, seconds: number): Fix[] {
  const last = fixes.at(-1)!;
  const onward = range(1, seconds + 1).map(second => ({
    ...moved(last, 0.015 * second, heading),
    at: last.at + second * SECOND,
  }));
  return [...fixes, ...onward];
}

function expectEveryStepOnce(route: Route, fixes: Fix[]) {
  const { progress, prompts, states } = drive(route, fixes);
  const taken = prompts.filter(({ inKm }) => inKm === null);

  expect(taken.map(({ stepIndex }) => stepIndex)).toEqual([
    ...route.steps.keys(),
  ]);
  expect(states.filter(({ status }) => status === 'offRoute')).toEqual([]);
  expect(progress.status).toBe('arrived');
}

describe('on street-level roads', () => {
  test.each(range(1, 11))(
    'noisy drive %i announces every step once and in order',
    seed => expectEveryStepOnce(town, along(town, { noiseM: 15, seed })),
  );

  test.each(range(1, 11))(
    'noisy drive %i does not mistake the way back from a stop for the way there',
    seed => {
      const route = streetRoute([
        { kind: 'depart', km: 1, heading: 0, kmh: 50 },
        { kind: 'turn', km: 1, heading: 90, kmh: 20 },
        { kind: 'stop', km: 1, heading: 270, kmh: 50 },
        { kind: 'turn', km: 1, heading: 180, kmh: 50 },
      ]);

      expectEveryStepOnce(route, along(route, { noiseM: 15, seed }));
    },
  );

  test('a motorway exit is announced earlier than a turn in town', () => {
    const { prompts } = drive(town, along(town));
    const warning = (step: number) =>
      prompts.find(({ stepIndex }) => stepIndex === step)?.inKm;

    expect(warning(1)).toBeCloseTo(0.3, 1);
    expect(warning(4)).toBeCloseTo(2, 1);
  });

  test('a driver who misses a turn has soon left the route', () => {
    const fixes = thenStraight(along(town, { toKm: 0.6 }), 0, 12);

    expect(drive(town, fixes).progress.status).toBe('offRoute');
  });

  test('a driver who turns round has left the route', () => {
    const fixes = thenStraight(along(town, { toKm: 0.5 }), 180, 12);

    expect(drive(town, fixes).progress.status).toBe('offRoute');
  });

  test('a few stray fixes do not count as leaving the route', () => {
    const fixes = along(town).map((fix, second) =>
      second >= 10 && second < 14 ? moved(fix, 0.12, 270) : fix,
    );

    expectEveryStepOnce(town, fixes);
  });

  test('a driver who rejoins further on hears nothing of the steps left out', () => {
    const fixes = [
      ...thenStraight(along(town, { toKm: 0.2 }), 270, 20),
      ...along(town, { fromKm: 3, toKm: 4, startAt: HOUR }),
    ];

    expect(drive(town, fixes)).toMatchObject({
      progress: { status: 'onRoute', stepIndex: 3 },
      prompts: [{ stepIndex: 0 }],
    });
  });

  test('noise does not carry a standing car round the corner', () => {
    const atTheLights = range(300).flatMap(seed =>
      along(town, {
        fromKm: 0.58,
        toKm: 0.58,
        startAt: (60 + seed) * SECOND,
        noiseM: 10,
        seed: seed / 300,
      }).map(fix => ({ ...fix, speedKmh: 0 })),
    );
    const fixes = [...along(town, { toKm: 0.58 }), ...atTheLights];

    expect(drive(town, fixes).progress).toMatchObject({
      stepIndex: 0,
      movement: { speedKmh: 0 },
    });
  });

  test('a vague fix changes nothing', () => {
    const fixes = along(town, { toKm: 0.2 });
    const [later] = along(town, { fromKm: 5, startAt: HOUR });

    expect(
      drive(town, [...fixes, { ...later!, accuracyM: 900 }]).progress,
    ).toEqual(drive(town, fixes).progress);
  });

  test('the speed comes from the positions when a moving phone reports 0', () => {
    const fixes = along(town, { toKm: 5, noiseM: 0 })
      .slice(0, -1)
      .map(fix => ({ ...fix, speedKmh: 0 }));

    expect(drive(town, fixes).progress.movement?.speedKmh).toBeCloseTo(120, 0);
  });
});

describe('on the default network', () => {
  const every = 15 * SECOND;

  test.each([
    ['Köln', 'Kayseri', 8],
    ['Trabzon', 'Amsterdam', 4],
  ])(
    '%s to %s, driven %i km beside the line, announces every step once and in order',
    async (from, to, asideKm) => {
      const route = await routeBetween(from, to);

      expectEveryStepOnce(route, along(route, { asideKm, every }));
    },
  );

  test('a round trip does not end where it begins', async () => {
    const stops = [await placeCalled('Plovdiv')];
    const route = await routeBetween('Sofia', 'Sofia', { stops });

    expectEveryStepOnce(route, along(route, { asideKm: 3, every }));
  });

  test('a driver who starts halfway hears only the road that they are on', async () => {
    const route = await routeBetween('Köln', 'Kayseri');

    const { progress, prompts } = drive(
      route,
      along(route, { fromKm: 1500, toKm: 1500 }),
    );

    expect(progress.atKm).toBeCloseTo(1500, 0);
    expect(prompts).toEqual([{ stepIndex: progress.stepIndex, inKm: null }]);
  });

  test('a driver on quite another road has left the route', async () => {
    const route = await routeBetween('Sofia', 'İstanbul');
    const elsewhere = await routeBetween('Sofia', 'Thessaloniki');

    const { progress } = drive(route, along(elsewhere, { toKm: 80, every }));

    expect(progress.status).toBe('offRoute');
  });
});

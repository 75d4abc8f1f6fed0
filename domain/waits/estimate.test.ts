import fc from 'fast-check';
import { NOW, report, sensor, timing } from '../../dev/waits/observations';
import { HOUR, MINUTE } from '../time/units';
import { estimateWait } from './estimate';
import type { Observation } from './observation';

const estimate = (...observations: Observation[]) =>
  estimateWait(observations, NOW)!;

describe('reports', () => {
  test('nothing observed gives no estimate', () => {
    expect(estimateWait([], NOW)).toBeNull();
  });

  test('one driver has one voice, however often they report', () => {
    const insistent = [0, 20, 40, 60].map(minutesAgo =>
      report(0, { userId: 'insistent', minutesAgo }),
    );
    const others = [120, 130].map(wait => report(wait, { minutesAgo: 10 }));

    expect(estimate(...insistent, ...others)).toMatchObject({
      minutes: 120,
      sampleCount: 3,
      source: 'community',
    });
  });

  test('a fresh report outweighs three from an hour ago', () => {
    const old = [100, 110, 120].map(wait => report(wait, { minutesAgo: 60 }));

    expect(estimate(...old, report(20)).minutes).toBe(20);
  });

  test('two remote reports weigh as much as one from the gate', () => {
    const remote = () => report(100, { remote: true });

    expect(estimate(report(40), remote()).minutes).toBe(40);
    expect(estimate(report(40), remote(), remote()).minutes).toBe(70);
  });

  test('a report older than 90 minutes gives way to a newer one', () => {
    const late = report(300, { minutesAgo: 91 });

    expect(estimate(late, report(30, { minutesAgo: 89 }))).toMatchObject({
      minutes: 30,
      sampleCount: 1,
    });
  });

  test('an estimate stays, with its age, when its observations age out', () => {
    const observations = [sensor(50), report(70, { minutesAgo: 20 })];

    expect(estimateWait(observations, NOW + 2 * HOUR)).toEqual(
      estimate(...observations),
    );
  });
});

describe('drivers who are still waiting', () => {
  const waiting = (minutes: number) => report(minutes, { stillWaiting: true });

  test('alone, they give a lower bound', () => {
    expect(estimate(waiting(10), waiting(80))).toMatchObject({
      minutes: 80,
      low: 80,
      lowerBound: true,
      confidence: 'low',
    });
  });

  test('they cannot shorten a finished or a measured wait', () => {
    expect(estimate(report(90), waiting(5), waiting(10)).minutes).toBe(90);
    expect(estimate(timing(90), waiting(5), waiting(10))).toMatchObject({
      minutes: 90,
      source: 'measured',
    });
  });

  test('they count once they have waited longer than those who crossed', () => {
    expect(estimate(report(30), waiting(100), waiting(120))).toMatchObject({
      minutes: 100,
      lowerBound: false,
    });
  });
});

describe('measurements', () => {
  const jam = () => [report(180), report(200), report(220)];

  test('the measured value is the median of the last half hour', () => {
    const recent = [sensor(10), timing(20), sensor(90, { minutesAgo: 29 })];

    expect(estimate(...recent, sensor(500, { minutesAgo: 30 }))).toMatchObject({
      minutes: 20,
      source: 'measured',
      sampleCount: 3,
    });
  });

  test('a sensor that drivers contradict keeps its weight, and both are shown', () => {
    expect(estimate(sensor(5), ...jam())).toMatchObject({
      minutes: 83,
      low: 5,
      high: 220,
      source: 'mixed',
      sourcesDisagree: true,
      confidence: 'low',
      measured: { minutes: 5, count: 1, updatedAt: NOW },
      community: { minutes: 200, count: 3, updatedAt: NOW },
    });
  });

  test('one phone cannot overrule three drivers', () => {
    expect(estimate(timing(5), ...jam())).toMatchObject({
      minutes: 190,
      source: 'community',
      sampleCount: 4,
    });
  });

  test('a timing stays measured against one driver, or with a second phone', () => {
    expect(estimate(timing(5), report(200)).source).toBe('mixed');
    expect(estimate(timing(5), timing(7), ...jam()).source).toBe('mixed');
  });

  test("a driver's report does not replace their timing of that crossing", () => {
    const timed = timing(95, { userId: 'driver', minutesAgo: 5 });
    expect(estimate(timed, report(120, { userId: 'driver' }))).toMatchObject({
      minutes: 95,
      source: 'measured',
    });
  });

  test("a driver's report replaces their timing of an earlier crossing", () => {
    const timed = timing(95, { userId: 'driver', minutesAgo: 80 });
    expect(estimate(timed, report(20, { userId: 'driver' })).minutes).toBe(20);
  });

  test('after half an hour a timing counts on as a report', () => {
    const justJoined = report(5, { stillWaiting: true });

    expect(estimate(timing(120, { minutesAgo: 35 }), justJoined)).toMatchObject(
      { minutes: 120, lowerBound: false },
    );
  });
});

test.each([
  ['a lone report', 'low', [report(60)]],
  ['remote reports', 'low', [60, 60, 60].map(m => report(m, { remote: true }))],
  ['scattered reports', 'low', [report(5), report(60), report(240)]],
  ['two reports that agree', 'medium', [report(50), report(60)]],
  ['a lone timing', 'medium', [timing(60)]],
  ['three reports that agree', 'high', [report(50), report(60), report(70)]],
  ['a sensor', 'high', [sensor(60)]],
])('confidence in %s is %s', (_name, confidence, observations) => {
  expect(estimate(...observations).confidence).toBe(confidence);
});

test.each([
  ['rising', [sensor(40, { minutesAgo: 58 }), sensor(80)]],
  ['falling', [report(240, { minutesAgo: 70 }), report(30)]],
  ['flat', [sensor(60, { minutesAgo: 60 }), sensor(70)]],
  ['flat', [report(40, { minutesAgo: 60 }), report(80)]],
  [null, [sensor(10, { minutesAgo: 10 }), sensor(80)]],
  [null, [sensor(10, { minutesAgo: 170 }), sensor(80)]],
])('the trend against about an hour ago is %s (%#)', (trend, observations) => {
  expect(estimate(...observations).trend).toBe(trend);
});

describe('for any observations', () => {
  const seeded = { seed: 2027, numRuns: 1000 };
  const anyObservations = fc.array(
    fc.record<Observation>({
      kind: fc.constantFrom('report', 'timing', 'sensor'),
      userId: fc.constantFrom('a', 'b', 'c', 'd', 'e', null),
      at: fc.nat(12).map(step => NOW - step * 10 * MINUTE),
      minutes: fc.nat(720),
      remote: fc.boolean(),
      stillWaiting: fc.boolean(),
    }),
    { minLength: 1, maxLength: 20 },
  );

  test('the estimate lies within its inputs and within its range', () => {
    const liesWithin = fc.property(anyObservations, observations => {
      const waits = observations.map(({ minutes }) => minutes);
      const { minutes, low, high } = estimate(...observations);

      expect(minutes).toBeGreaterThanOrEqual(Math.max(low, Math.min(...waits)));
      expect(minutes).toBeLessThanOrEqual(Math.min(high, Math.max(...waits)));
    });

    fc.assert(liesWithin, seeded);
  });

  test('their order does not matter', () => {
    const twoOrders = anyObservations.chain(all =>
      fc.tuple(
        fc.constant(all),
        fc.shuffledSubarray(all, { minLength: all.length }),
      ),
    );
    const sameEstimate = fc.property(twoOrders, ([given, shuffled]) => {
      expect(estimate(...shuffled)).toEqual(estimate(...given));
    });

    fc.assert(sameEstimate, seeded);
  });
});

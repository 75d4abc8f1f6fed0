import { range } from 'd3-array';
import { HOUR, MINUTE } from '@kervan/domain/time/units';
import { NOW } from '../../dev/waits/observations';
import { scratchGate } from '../../dev/waits/scratchGate';

const accepted = { status: 'accepted' };
const refused = (reason: string, until: number | null = null) => ({
  status: 'refused',
  refusal: { reason, until },
});

let gate: ReturnType<typeof scratchGate>;
beforeEach(() => {
  gate = scratchGate();
});

describe('a report', () => {
  test('is listed, and reaches the estimate and the history', async () => {
    await gate.report('driver', { note: 'Two booths open' });

    expect(await gate.stored('reports')).toMatchObject([
      {
        minutes: 45,
        note: 'Two booths open',
        remote: false,
        status: 'visible',
      },
    ]);
    expect(await gate.estimate()).toMatchObject({
      minutes: 45,
      updatedAt: NOW,
    });
    expect(await gate.history()).toEqual([45]);
  });

  test.each([
    ['without a position', null],
    ['from Sofia', { lat: 42.7, lng: 23.32 }],
  ])('%s is remote', async (_where, position) => {
    await gate.report('driver', { position });

    expect(await gate.stored('reports')).toMatchObject([{ remote: true }]);
  });

  test.each([
    { minutes: -1 },
    { minutes: 721 },
    { minutes: 'abc' },
    { minutes: null },
    { note: 'x'.repeat(281) },
    { gateId: 'atlantis' },
    { gateId: 'pazarkule', lane: 'truck' },
  ])('with a bad field is refused (%#)', async changes => {
    expect(await gate.report('driver', changes)).toEqual(refused('invalid'));
  });

  test('delivered hours late keeps its time and leaves the estimate alone', async () => {
    const madeAt = NOW - 3.5 * HOUR;
    await gate.report('online');
    const before = await gate.estimate();

    await gate.report('offline', { minutes: 300 }, NOW, madeAt);

    expect(await gate.stored('reports')).toContainEqual(
      expect.objectContaining({ minutes: 300, createdAt: madeAt }),
    );
    expect(await gate.estimate()).toEqual(before);
    expect(await gate.history()).toEqual([300, 45]);
  });

  test("for one queue leaves the gate's other queues alone", async () => {
    const trucks = { direction: 'fromTR', lane: 'truck' } as const;

    await Promise.all([
      gate.report('family'),
      gate.report('haulier', { ...trucks, minutes: 600 }),
    ]);

    expect((await gate.estimate())?.minutes).toBe(45);
    expect((await gate.estimate(trucks))?.minutes).toBe(600);
  });

  test('is not dropped by a slower invocation that began before it', async () => {
    await gate.report('quick', {}, NOW + MINUTE);
    await gate.report('slow', {}, NOW);

    expect((await gate.estimate())?.sampleCount).toBe(2);
  });

  test('among 40 at once is counted exactly once', async () => {
    await Promise.all(range(40).map(n => gate.report(`driver-${n}`)));

    expect(await gate.stored('reports')).toHaveLength(40);
    expect((await gate.estimate())?.sampleCount).toBe(40);
  });
});

describe('the cooldown', () => {
  const over = NOW + 20 * MINUTE;

  test("runs for 20 minutes by the server's clock", async () => {
    await gate.report('driver', {}, NOW, NOW - HOUR);

    expect(await gate.report('driver', {}, over - 1)).toEqual(
      refused('cooldown', over),
    );
    expect(await gate.report('driver', {}, over)).toMatchObject(accepted);
  });

  test('covers both directions of a gate, but no other gate', async () => {
    await gate.report('driver');

    expect(await gate.report('driver', { direction: 'fromTR' })).toEqual(
      refused('cooldown', over),
    );
    expect(await gate.report('driver', { gateId: 'ipsala' })).toMatchObject(
      accepted,
    );
  });

  test('lets one of 50 simultaneous reports through', async () => {
    await Promise.all(range(50).map(() => gate.report('driver')));

    expect(await gate.stored('reports')).toHaveLength(1);
  });
});

describe('a timed crossing', () => {
  test('becomes the measured value, and is not listed', async () => {
    await gate.cross('driver');

    expect(await gate.estimate()).toMatchObject({
      minutes: 60,
      source: 'measured',
    });
    expect(await gate.stored('reports')).toEqual([]);
  });

  test('may be longer than a report can say', async () => {
    await gate.cross('driver', { startedAt: NOW - 13 * HOUR });

    expect((await gate.estimate())?.minutes).toBe(780);
  });

  test.each([
    ['runs the other way', { direction: 'fromTR' }],
    ['ends tonight', { endedAt: NOW + 8 * HOUR }],
  ])('that %s is refused', async (_name, changes) => {
    expect(await gate.cross('driver', changes)).toEqual(refused('implausible'));
  });

  test('is accepted once in six hours', async () => {
    await gate.cross('driver');

    expect(await gate.cross('driver', {}, NOW + 5 * HOUR)).toEqual(
      refused('alreadyTimed', NOW + 6 * HOUR),
    );
  });
});

test('no position is kept, and nothing public names the driver', async () => {
  await gate.report('someone');
  await gate.cross('someone');
  const textOf = async (...collections: string[]) =>
    JSON.stringify(await Promise.all(collections.map(gate.stored)));

  expect(await textOf('reports', 'estimates', 'waitHistory')).not.toMatch(
    /someone|"lat"/,
  );
  expect(await textOf('observations', 'submissions')).not.toMatch(/"lat"/);
});

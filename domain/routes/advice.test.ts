import { bundledGates } from '../../backend/gates/catalogue';
import { journeyBetween } from '../../dev/testing/roads';
import { HOUR, MINUTE } from '../time/units';
import type { ExpectedWait } from '../waits/expectedWait';
import { adviseGates } from './advice';
import type { AdviceInput, GateVisit } from './scoring';

const NOW = Date.parse('2027-07-13T10:00+02:00');

const wait = (kind: ExpectedWait['kind'], minutes: number): ExpectedWait => ({
  kind,
  minutes,
  low: minutes,
  high: minutes,
  confidence: 'medium',
});
const live = (minutes: number) => wait('live', minutes);
const forecast = (minutes: number) => wait('forecast', minutes);
const ids = (visits: GateVisit[]) => visits.map(({ gate }) => gate.id);

/** Gates without a wait here have a queue of ten hours. */
async function advise(
  [from, to]: string[],
  waits: Record<string, ExpectedWait>,
  changes: Partial<AdviceInput> = {},
) {
  return adviseGates({
    journey: await journeyBetween(from, to),
    gates: bundledGates,
    traveller: { vehicleClass: 'car', passportsQualify: true },
    departAt: NOW,
    leavingNow: true,
    waitAt: gate => waits[gate.id] ?? live(600),
    ...changes,
  });
}

const FROM_SOFIA = ['Sofia', 'İstanbul'];
const FROM_BUDAPEST = ['Budapest', 'Beograd'];

test("Kapıkule wins at 60 minutes against Hamzabeyli's 30", async () => {
  const { best, reason, nearTie } = await advise(FROM_SOFIA, {
    kapikule: live(60),
    hamzabeyli: live(30),
  });

  expect(ids(best!.visits)).toEqual(['kapikule']);
  expect(ids(reason!.avoids)).toEqual(['hamzabeyli']);
  expect(nearTie).toBeNull();
});

test('Kapıkule loses at 240 minutes, by less waiting than the extra driving takes', async () => {
  const { reason } = await advise(FROM_SOFIA, {
    kapikule: live(240),
    hamzabeyli: live(30),
  });

  expect(ids(reason!.takes)).toEqual(['hamzabeyli']);
  expect(reason!.lessWaitingMin).toBe(210);
  expect(reason!.moreDrivingMin).toBeGreaterThan(55);
  expect(reason!.savedMin).toBeCloseTo(210 - reason!.moreDrivingMin);
});

test('a near tie is called one', async () => {
  const { nearTie } = await advise(FROM_SOFIA, {
    kapikule: live(95),
    hamzabeyli: live(30),
  });

  expect(ids(nearTie!.avoids)).toEqual(['hamzabeyli']);
});

test('leaving now, a silent gate earns no detour but is mentioned', async () => {
  const { best, mayBeQuicker } = await advise(FROM_SOFIA, {
    kapikule: live(240),
    hamzabeyli: forecast(30),
  });

  expect(ids(best!.visits)).toEqual(['kapikule']);
  expect(ids(mayBeQuicker!.takes)).toEqual(['hamzabeyli']);
});

test('a slow way that catches up through a silent gate is no near tie', async () => {
  const waits = {
    gradina: live(0),
    strezimirovci: live(0),
    kapikule: live(240),
  };
  const trip = ['Beograd', 'İstanbul'];
  const { best, ranked } = await advise(trip, {
    ...waits,
    hamzabeyli: forecast(0),
  });
  const slowWay = ranked.find(
    ({ visits }) => ids(visits).join() === 'strezimirovci,hamzabeyli',
  );
  const tyingWait = forecast(Math.ceil(best!.totalMin - slowWay!.totalMin) + 1);

  const { nearTie } = await advise(trip, { ...waits, hamzabeyli: tyingWait });

  expect(nearTie).toBeNull();
});

test('for a later departure a forecast can earn a detour', async () => {
  const waits = { kapikule: forecast(240), hamzabeyli: forecast(30) };

  const { best } = await advise(FROM_SOFIA, waits, { leavingNow: false });

  expect(ids(best!.visits)).toEqual(['hamzabeyli']);
});

test('every border on the way is weighed', async () => {
  const { best, borders } = await advise(['Wien', 'İstanbul'], {
    kelebija: live(10),
    strezimirovci: live(10),
    derekoy: live(10),
  });

  expect(ids(best!.visits)).toEqual(['kelebija', 'strezimirovci', 'derekoy']);
  expect(borders.map(({ into }) => into)).toEqual(['RS', 'BG', 'TR']);
  expect(borders[2].choices).toHaveLength(5);
});

test('a gate that closes before the driver gets there is left out', async () => {
  const departAt = Date.parse('2027-07-13T18:00+02:00');

  const { best, leftOut } = await advise(
    FROM_BUDAPEST,
    { djala: live(0) },
    { departAt },
  );

  expect(ids(best!.visits)).toEqual(['horgos']);
  expect(leftOut.find(({ gate }) => gate.id === 'djala')!.obstacle).toEqual({
    kind: 'closed',
    opensAt: Date.parse('2027-07-14T07:00+02:00'),
  });
});

test.each([
  ['passport', { vehicleClass: 'car', passportsQualify: false }],
  ['vehicle', { vehicleClass: 'bus', passportsQualify: true }],
] as const)(
  'a gate that does not admit the %s is left out',
  async (kind, traveller) => {
    const { best, leftOut } = await advise(
      FROM_BUDAPEST,
      { djala: live(0) },
      { traveller },
    );

    expect(ids(best!.visits)).toEqual(['horgos']);
    expect(leftOut.find(({ gate }) => gate.id === 'djala')!.obstacle).toEqual({
      kind,
    });
  },
);

test('a required gate that an operator has closed leaves no best option', async () => {
  const gates = bundledGates.map(gate => ({
    ...gate,
    active: gate.id !== 'kapikule',
  }));

  const { best, leftOut } = await advise(
    FROM_SOFIA,
    { kapikule: live(0) },
    { gates, requiredGateIds: ['kapikule'] },
  );

  expect(best).toBeNull();
  expect(ids(leftOut)).toEqual(['kapikule']);
});

test('a far gate is also judged by the wait expected on arrival', async () => {
  const waitAt: AdviceInput['waitAt'] = (gate, _direction, at) =>
    at === NOW ? live(30) : forecast(gate.id === 'hamzabeyli' ? 30 : 300);

  const { lookAgainAt, betterOnArrival } = await advise(
    ['Niš', 'İstanbul'],
    {},
    { waitAt },
  );

  expect(ids(lookAgainAt)).toEqual(['kapikule']);
  expect(ids(betterOnArrival!.takes)).toEqual(['hamzabeyli']);
});

test('an allowance does not make a far gate look better on arrival', async () => {
  const { lookAgainAt, betterOnArrival } = await advise(['Niš', 'İstanbul'], {
    gradina: live(10),
    kapikule: forecast(400),
    hamzabeyli: wait('allowance', 60),
  });

  expect(ids(lookAgainAt)).toEqual(['kapikule']);
  expect(betterOnArrival).toBeNull();
});

test('earlier waits and rests delay the arrival at a later gate', async () => {
  const clock: AdviceInput['clock'] = startAt => startAt + 5 * HOUR;

  const { best } = await advise(
    ['Niš', 'İstanbul'],
    { gradina: live(40), kapikule: live(0) },
    { clock },
  );

  expect(best!.visits[1].arriveAt).toBe(NOW + 10 * HOUR + 40 * MINUTE);
});

test('the corridors go through different countries', async () => {
  const { corridors } = await advise(
    ['Köln', 'Kayseri'],
    {},
    { waitAt: () => live(30) },
  );

  expect(corridors.length).toBeLessThanOrEqual(5);
  expect(corridors.flatMap(({ via }) => via)).toEqual(
    expect.arrayContaining(['HR', 'HU', 'RO', 'MK', 'GR']),
  );
});

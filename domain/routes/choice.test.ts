import { bundledGates } from '../../backend/gates/catalogue';
import { journeyBetween } from '../../dev/testing/roads';
import { estimatesFrom, NOW, report } from '../../dev/waits/observations';
import type { Observation } from '../waits/observation';
import { waitAtFrom } from '../waits/waitAt';
import { chooseRoute, withGate, type RouteChoice } from './choice';

/** To İstanbul, leaving now. Gates without a report are silent. */
async function choose(
  from: string,
  reports: Record<string, Observation>,
  requiredGateIds: string[] = [],
) {
  const estimates = Object.fromEntries(
    Object.entries(reports).map(([id, one]) => [id, estimatesFrom(id, [one])]),
  );
  return chooseRoute({
    journey: await journeyBetween(from, 'İstanbul'),
    gates: bundledGates,
    traveller: { vehicleClass: 'car', passportsQualify: false },
    waitAt: waitAtFrom({ estimates, patterns: {}, lane: 'car', now: NOW }),
    departAt: NOW,
    leavingNow: true,
    requiredGateIds,
  });
}

const gatesOf = ({ advice }: RouteChoice) =>
  advice.best!.visits.map(({ gate }) => gate.id);
const JAM_AT_KAPIKULE = { kapikule: report(240), hamzabeyli: report(30) };

test("the driver's gate is kept, and the quicker one is named", async () => {
  const choice = await choose('Sofia', JAM_AT_KAPIKULE, ['kapikule']);

  expect(gatesOf(choice)).toEqual(['kapikule']);
  expect(choice.quicker!.takes[0].gate.id).toBe('hamzabeyli');
});

test.each([{ stillWaiting: true }, { remote: true }])(
  'a report with %j earns no detour but is mentioned',
  async details => {
    const choice = await choose('Sofia', {
      kapikule: report(240),
      hamzabeyli: report(70, details),
      pazarkule: report(240),
    });

    expect(gatesOf(choice)).toEqual(['kapikule']);
    expect(choice.advice.mayBeQuicker!.takes[0].gate.id).toBe('hamzabeyli');
  },
);

test.each([
  ['is not on the way', 'Sofia', 'horgos', null],
  ['refuses the passports', 'Budapest', 'djala', { kind: 'passport' }],
])(
  'a required gate that %s is dropped with its reason',
  async (_why, from, id, obstacle) => {
    const choice = await choose(from, {}, [id]);

    expect(choice.dropped).toMatchObject([{ gate: { id }, obstacle }]);
    expect(gatesOf(choice)).not.toContain(id);
  },
);

test('picking a gate replaces the pick at its border and keeps the others', async () => {
  const { borders } = await choose('Wien', {}, ['kelebija', 'derekoy']);

  const offer = borders
    .at(-1)!
    .offers.find(({ visit }) => visit.gate.id === 'hamzabeyli');

  expect(offer!.gateIds).toEqual(['hamzabeyli', 'kelebija']);
});

test('picking the recommended gate lets the route follow the queues again', async () => {
  const { borders } = await choose('Sofia', JAM_AT_KAPIKULE, ['kapikule']);

  expect(borders[0].offers.find(offer => offer.recommended)!.gateIds).toEqual(
    [],
  );
});

test('every offer leads to the way that it shows', async () => {
  const reports = { ...JAM_AT_KAPIKULE, horgos: report(200) };
  const { borders, corridors } = await choose('Köln', reports, ['gradina']);

  for (const offer of [
    ...corridors,
    ...borders.flatMap(({ offers }) => offers),
  ]) {
    const { advice } = await choose('Köln', reports, offer.gateIds);
    expect(advice.best!.option).toEqual(offer.scored.option);
  }
});

test('a picked corridor is the one marked as chosen', async () => {
  const { corridors } = await choose('Köln', {});

  for (const { gateIds, via } of corridors) {
    const after = await choose('Köln', {}, gateIds);
    expect(after.corridors.filter(({ chosen }) => chosen)).toMatchObject([
      { via },
    ]);
  }
  expect(corridors.length).toBeGreaterThan(2);
});

test('a corridor takes no silent detour of its own', async () => {
  const { corridors } = await choose('Köln', JAM_AT_KAPIKULE);

  const hungary = corridors.find(({ via }) => via.join() === 'HU');

  expect(hungary!.scored.visits.at(-1)!.gate.id).toBe('hamzabeyli');
});

test('a new required gate takes the place of its neighbour', () => {
  expect(withGate(['horgos', 'kapikule'], 'ipsala', bundledGates)).toEqual([
    'ipsala',
    'horgos',
  ]);
});

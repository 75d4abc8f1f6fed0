import { bundledGate, bundledGates } from '../../backend/gates/catalogue';
import { forecastOf, workedOut, planLeaving } from '../../dev/testing/trips';
import { gateChoices, gateIdsWith } from './gates';
import type { Itinerary } from './itinerary';
import { warningsAt } from './warnings';

const MORNING = '2027-07-17T04:00+02:00';
const NOON = '2027-07-17T12:00+02:00';
const gatesOf = ({ timeline }: Itinerary) =>
  timeline.borders.map(({ gate }) => gate.id);

test('a longer road is suggested when its gate saves more than the detour', () => {
  const { out } = workedOut(planLeaving(MORNING), {
    waitAt: gate => forecastOf(gate.id === 'horgos' ? 180 : 30),
  });

  expect(gatesOf(out)).toEqual(['kelebija', 'gradina']);
});

test('a gate that an operator has closed is not suggested', () => {
  const gates = bundledGates.map(gate => ({
    ...gate,
    active: gate.id !== 'horgos',
  }));

  expect(gatesOf(workedOut(planLeaving(MORNING), { gates }).out)).toEqual([
    'kelebija',
    'gradina',
  ]);
});

test('a chosen gate that will be closed is kept, warned of, and waited at', () => {
  const { out } = workedOut(planLeaving(NOON, { gateIds: ['djala'] }));

  expect(out.warnings).toMatchObject([
    {
      obstacle: {
        kind: 'closed',
        opensAt: Date.parse('2027-07-18T07:00+02:00'),
      },
      border: {
        gate: { id: 'djala' },
        leaveAt: Date.parse('2027-07-18T08:30+02:00'),
      },
    },
  ]);
});

test('every gate of a border can be chosen, with the closed one last', () => {
  const [intoSerbia] = gateChoices(workedOut(planLeaving(NOON)).out);

  expect(intoSerbia!.choices.map(({ visit }) => visit.gate.id)).toEqual([
    'horgos',
    'kelebija',
    'batrovci',
    'djala',
  ]);
});

test("choosing a gate replaces the choice at its border, and keeps another border's", () => {
  const { out } = workedOut(
    planLeaving(MORNING, { gateIds: ['gradina', 'horgos'] }),
  );

  expect(gateIdsWith('kelebija', out)).toEqual(['kelebija', 'gradina']);
});

test('a chosen gate that the route no longer passes is warned of', () => {
  const { out } = workedOut(planLeaving(MORNING, { gateIds: ['ipsala'] }));

  expect(out.warnings).toEqual([{ kind: 'gateOffRoute', gateId: 'ipsala' }]);
});

describe('a border reached at noon in July', () => {
  const border = workedOut(planLeaving(MORNING)).out.timeline.borders[0]!;

  test('is in the peak weeks at a Turkish gate', () => {
    expect(
      warningsAt({ ...border, gate: bundledGate('kapikule') }),
    ).toMatchObject([{ kind: 'peakWeeks' }]);
  });

  test('may be closed if earlier queues could last until the evening', () => {
    const latestAt = Date.parse('2027-07-17T19:30+02:00');

    expect(
      warningsAt({ ...border, gate: bundledGate('djala'), latestAt }),
    ).toMatchObject([{ kind: 'mayBeClosed' }]);
  });
});

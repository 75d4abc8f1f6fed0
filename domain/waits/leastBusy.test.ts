import { bundledGate } from '../../backend/gates/catalogue';
import { estimatesFrom, NOW, report } from '../../dev/waits/observations';
import { leastBusy } from './leastBusy';
import type { Observation } from './observation';

function among(
  observed: Record<string, Observation | null>,
  { passportsQualify = false, closed = '' } = {},
) {
  const entries = Object.entries(observed);
  return leastBusy(
    entries.map(([id]) => ({ ...bundledGate(id), active: id !== closed })),
    Object.fromEntries(
      entries.map(([id, one]) => [id, estimatesFrom(id, one ? [one] : [])]),
    ),
    { direction: 'toTR', vehicleClass: 'camper', passportsQualify },
    NOW,
  );
}

test('the lowest estimate wins, by its lead over the next best', () => {
  expect(
    among({
      kapikule: report(130),
      hamzabeyli: report(40),
      derekoy: report(65),
    }),
  ).toEqual({
    gateId: 'hamzabeyli',
    savesMinutes: 25,
    comparedWith: 'derekoy',
  });
});

test.each([
  ['has no data', null],
  ['has only stale data', report(5, { minutesAgo: 200 })],
  ['has a shorter remote report', report(5, { remote: true })],
  ['has a shorter lower bound', report(5, { stillWaiting: true })],
  ['has the same wait', report(90)],
])('neither of two gates is marked when one %s', (_name, hamzabeyli) => {
  expect(among({ kapikule: report(90), hamzabeyli })).toBeNull();
});

test('a longer lower bound shows that the other gate is quicker', () => {
  const kapikule = report(120, { stillWaiting: true });

  expect(among({ kapikule, hamzabeyli: report(30) })?.savesMinutes).toBe(90);
});

test('a closed gate does not win with its last figure', () => {
  const waits = {
    kapikule: report(90),
    hamzabeyli: report(60),
    derekoy: report(0),
  };

  expect(among(waits, { closed: 'derekoy' })?.gateId).toBe('hamzabeyli');
});

test('a gate limited by passport competes only if everyone qualifies', () => {
  const waits = { horgos: report(90), djala: report(5) };

  expect(among(waits)).toBeNull();
  expect(among(waits, { passportsQualify: true })?.gateId).toBe('djala');
});

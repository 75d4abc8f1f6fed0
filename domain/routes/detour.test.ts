import { bundledGates } from '../../backend/gates/catalogue';
import { estimatesFrom, NOW, report } from '../../dev/waits/observations';
import type { Observation } from '../waits/observation';
import { judgeDetour } from './detour';

const anHour = {
  gateId: 'hamzabeyli',
  mainGateId: 'kapikule',
  from: 'Sofia',
  to: 'İstanbul',
  extraKm: 60,
  extraMin: 60,
};

function verdictOn(
  here: Observation[],
  atMainGate: Observation[],
  closed = '',
) {
  return judgeDetour(anHour, {
    gates: bundledGates.map(gate => ({ ...gate, active: gate.id !== closed })),
    estimates: {
      hamzabeyli: estimatesFrom('hamzabeyli', here),
      kapikule: estimatesFrom('kapikule', atMainGate),
    },
    traveller: {
      direction: 'toTR',
      vehicleClass: 'car',
      passportsQualify: false,
    },
    now: NOW,
  });
}

test.each([
  [240, 'pays', 150],
  [95, 'nearTie', 5],
  [60, 'doesNotPay', -30],
])(
  'against %i minutes at the main gate the verdict is %s',
  (atMainGate, kind, savedMin) => {
    expect(verdictOn([report(30)], [report(atMainGate)])).toEqual({
      kind,
      savedMin,
    });
  },
);

test('a silent gate gets no verdict', () => {
  expect(verdictOn([], [report(240)])).toBeNull();
});

test.each(['hamzabeyli', 'kapikule'])(
  'there is no verdict while %s is closed',
  closed => {
    expect(verdictOn([report(30)], [report(240)], closed)).toBeNull();
  },
);

test.each([{ stillWaiting: true }, { remote: true }])(
  'a report with %j cannot make a detour pay',
  details => {
    expect(verdictOn([report(30, details)], [report(240)])).toBeNull();
  },
);

test('a long lower bound at the main gate makes a detour pay', () => {
  expect(
    verdictOn([report(30)], [report(240, { stillWaiting: true })]),
  ).toMatchObject({ kind: 'pays' });
});

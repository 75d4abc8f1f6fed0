import { bundledGates } from '../../backend/gates/catalogue';
import { journeyBetween, routeBetween } from '../../dev/testing/roads';
import { adviseGates } from '../routes/advice';
import type { Journey } from '../routes/journey';
import type { Route } from '../routes/route';
import { MINUTE } from '../time/units';
import type { VehicleClass } from '../vehicle';
import type { ExpectedWait } from '../waits/expectedWait';
import { betterGate, isGateCheckDue } from './betterGate';
import { AT_THE_START } from './guidance';
import { movementAfter } from './movement';

const NOW = Date.parse('2027-07-13T10:00+02:00');

let journey: Journey;
let route: Route;

beforeAll(async () => {
  journey = await journeyBetween('Sofia', 'İstanbul');
  route = await routeBetween('Sofia', 'İstanbul');
});

const live = (minutes: number, more?: Partial<ExpectedWait>): ExpectedWait => ({
  kind: 'live',
  confidence: 'medium',
  minutes,
  low: minutes,
  high: minutes,
  ...more,
});

/** Gates without a wait here have a queue of ten hours. */
function advice(
  waits: Record<string, ExpectedWait>,
  vehicleClass: VehicleClass = 'car',
) {
  return adviseGates({
    journey,
    gates: bundledGates,
    traveller: { vehicleClass, passportsQualify: true },
    departAt: NOW,
    leavingNow: true,
    waitAt: gate => waits[gate.id] ?? live(600),
  });
}

const offerAt = (kapikule: ExpectedWait, hamzabeyli: ExpectedWait) =>
  betterGate(advice({ kapikule, hamzabeyli }), ['kapikule']);

test('a gate that saves hours is offered', () => {
  expect(offerAt(live(300), live(30))).toMatchObject({
    gateIds: ['hamzabeyli'],
    takes: ['Hamzabeyli'],
    avoids: ['Kapıkule'],
  });
});

test('an offer takes a saving of 20 minutes, after the detour', () => {
  const breakEven = 300 - offerAt(live(300), live(30))!.savedMin!;

  expect(offerAt(live(breakEven + 19.9), live(30))).toBeNull();
  expect(offerAt(live(breakEven + 20.1), live(30))).not.toBeNull();
});

test('nothing is offered on low confidence at either gate', () => {
  expect(offerAt(live(300, { confidence: 'low' }), live(30))).toBeNull();
  expect(offerAt(live(300), live(30, { confidence: 'low' }))).toBeNull();
});

test('a gate with only a forecast is not offered', () => {
  expect(offerAt(live(300), live(30, { kind: 'forecast' }))).toBeNull();
});

test('a way round is offered when the planned gate would turn the driver away', () => {
  expect(betterGate(advice({}, 'truck'), ['pazarkule'])).toMatchObject({
    takes: ['Kapıkule'],
    avoids: ['Pazarkule'],
    savedMin: null,
  });
});

describe('the gates are checked', () => {
  function isDue({ kmToGate = 100, speedKmh = 100, minutesSince = 15 }) {
    const fix = { ...route.origin, at: NOW, accuracyM: 5, speedKmh };
    const progress = {
      ...AT_THE_START,
      atKm: route.gates[0]!.atKm - kmToGate,
      movement: movementAfter(null, fix),
    };
    return isGateCheckDue(route, progress, NOW - minutesSince * MINUTE);
  }

  test('every quarter of an hour', () => {
    expect(isDue({ minutesSince: 14 })).toBe(false);
    expect(isDue({ minutesSince: 15 })).toBe(true);
  });

  test('only while a border lies ahead', () => {
    expect(isDue({ kmToGate: -1 })).toBe(false);
  });

  test('but not from within the queue', () => {
    expect(isDue({ kmToGate: 2, speedKmh: 0 })).toBe(false);
  });
});

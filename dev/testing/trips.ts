// A small road map with round figures, for tests of trip plans: München to
// Sofia through Serbia, which is entered from Hungary or from Croatia.
import { sum } from 'd3-array';
import type { Direction } from '@kervan/domain/gates/gate';
import type { Journey, Leg } from '@kervan/domain/routes/journey';
import type { Stretch, Town } from '@kervan/domain/routes/route';
import type { Conditions } from '@kervan/domain/trips/conditions';
import type { CompleteDraft } from '@kervan/domain/trips/draft';
import { itinerariesOf, pricePlan } from '@kervan/domain/trips/itinerary';
import type { Journeys } from '@kervan/domain/trips/journeys';
import {
  changeWay,
  newPlan,
  type Plan,
  type WayPlan,
} from '@kervan/domain/trips/plan';
import { DEFAULT_VEHICLE } from '@kervan/domain/vehicle';
import {
  allowanceAt,
  type ExpectedWait,
} from '@kervan/domain/waits/expectedWait';
import { bundledTariffs } from '../../backend/costs/catalogue';
import { bundledGates } from '../../backend/gates/catalogue';
import { stretch, toll } from './costs';

const MUNICH: Town = {
  label: 'München',
  country: 'DE',
  lat: 48.14,
  lng: 11.58,
};
export const SOFIA: Town = {
  label: 'Sofia',
  country: 'BG',
  lat: 42.7,
  lng: 23.32,
};
export const NIS = { label: 'Niš', lat: 43.32, lng: 21.9 };

function leg(
  stretches: Stretch[],
  gateId?: string,
  direction: Direction = 'toTR',
): Leg {
  return {
    polyline: '',
    distanceKm: sum(stretches, ({ km }) => km),
    durationMin: sum(stretches, ({ minutes }) => minutes),
    estimatedKm: 0,
    stretches,
    tolls: [],
    towns: [],
    crossing: gateId ? { gateId, direction } : null,
  };
}

const toAustria = [stretch('DE', 100), stretch('AT', 400)];
const toSerbia: Leg[] = [
  {
    ...leg([...toAustria, stretch('HU', 300)], 'horgos'),
    towns: [
      { town: 0, atKm: 450, atMin: 270 },
      { town: 1, atKm: 650, atMin: 390 },
    ],
  },
  leg([...toAustria, stretch('HU', 350)], 'kelebija'),
  leg([...toAustria, stretch('HU', 375)], 'djala'),
  {
    ...leg([...toAustria, stretch('SI', 100), stretch('HR', 300)], 'batrovci'),
    tolls: [toll('at-a10-tauern')],
  },
];

const journeyBasics = {
  vehicleClass: 'car',
  precision: 'approximate',
  stops: [],
  towns: [
    { label: 'Wien', country: 'AT', lat: 48.21, lng: 16.37 },
    { label: 'Budapest', country: 'HU', lat: 47.5, lng: 19.04 },
  ],
} satisfies Partial<Journey>;

function journeyOut(stopsInNis: boolean): Journey {
  const acrossSerbia = stopsInNis
    ? [leg([stretch('RS', 400)]), leg([stretch('RS', 100)], 'gradina')]
    : [leg([stretch('RS', 500)], 'gradina')];
  const onward = [...acrossSerbia, leg([stretch('BG', 50)])];
  return {
    ...journeyBasics,
    origin: MUNICH,
    destination: SOFIA,
    stops: stopsInNis ? [NIS] : [],
    legs: [...toSerbia, ...onward],
    options: toSerbia.map((_, first) => ({
      legs: [first, ...onward.map((__, index) => toSerbia.length + index)],
    })),
  };
}

const journeyBack: Journey = {
  ...journeyBasics,
  origin: SOFIA,
  destination: MUNICH,
  legs: [
    leg([stretch('BG', 50)], 'gradina', 'fromTR'),
    leg([stretch('RS', 500)], 'horgos', 'fromTR'),
    leg([stretch('HU', 300), stretch('AT', 400), stretch('DE', 100)]),
  ],
  options: [{ legs: [0, 1, 2] }],
};

export function journeysFor(plan: Plan): Journeys {
  return {
    out: journeyOut(plan.out.stops.length > 0),
    back: plan.back && journeyBack,
  };
}

export function planLeaving(
  at: string,
  out: Partial<WayPlan> = {},
  backAt?: string,
): CompleteDraft {
  const basics = {
    origin: MUNICH,
    destination: SOFIA,
    vehicle: DEFAULT_VEHICLE,
  };
  const plan = newPlan(
    basics,
    Date.parse(at),
    backAt ? Date.parse(backAt) : null,
  );
  return changeWay({ ...plan, ...basics }, 'out', out);
}

export function forecastOf(minutes: number): ExpectedWait {
  return {
    kind: 'forecast',
    confidence: 'medium',
    minutes,
    low: minutes,
    high: minutes,
  };
}

/** Months before any trip, so every wait is an allowance. */
export const IN_JANUARY: Conditions = {
  gates: bundledGates,
  waitAt: (gate, _direction, at) => allowanceAt(gate, at),
  passportsQualify: true,
  tariffs: bundledTariffs,
  now: Date.parse('2027-01-10T12:00Z'),
};

/** The plan's itineraries and its cost. */
export function workedOut(plan: Plan, changes: Partial<Conditions> = {}) {
  const conditions = { ...IN_JANUARY, ...changes };
  const itineraries = itinerariesOf(plan, journeysFor(plan), conditions);
  if (!itineraries) {
    throw new Error('The small road map has no such journey.');
  }
  return { ...itineraries, cost: pricePlan(plan, itineraries, conditions) };
}

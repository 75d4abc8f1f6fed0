// Made-up street-level routes, since the default network has no turns or posted limits.
import { range } from 'd3-array';
import type { Point } from '@kervan/domain/geo';
import { encodeLine } from '@kervan/domain/routes/line';
import type { PostedLimit, Route, Step } from '@kervan/domain/routes/route';
import { shifted } from './shifted';

const ORIGIN = { label: 'Plovdiv', lat: 42.15, lng: 24.75 };
const POINT_EVERY_KM = 0.1;

/** A straight road, and the step that leads onto it. */
export type Street = Pick<Step, 'kind'> &
  Partial<Step> & { km: number; heading: number; kmh: number };

// prettier-ignore
const ACROSS_TOWN: Street[] = [
  { kind: 'depart', road: 'Ulitsa Rodopi', km: 0.6, heading: 0, kmh: 50 },
  { kind: 'turn', modifier: 'right', road: 'Bulevard Maritsa', km: 1.5, heading: 90, kmh: 70 },
  { kind: 'roundabout', exit: 3, km: 0.06, heading: 0, kmh: 30 },
  { kind: 'onRamp', modifier: 'slightRight', road: 'A1', towards: 'Svilengrad', km: 6, heading: 60, kmh: 120 },
  { kind: 'offRamp', modifier: 'slightRight', towards: 'Kalekovets', km: 1.34, heading: 100, kmh: 60 },
  { kind: 'turn', modifier: 'sharpLeft', km: 0.5, heading: 320, kmh: 30 },
];

const PLAIN_STEP = {
  modifier: null,
  exit: null,
  road: null,
  towards: null,
  border: null,
};

export function streetRoute(streets = ACROSS_TOWN): Route {
  const line: Point[] = [ORIGIN];
  const steps: Step[] = [];
  const speedLimits: PostedLimit[] = [];
  let corner: Point = ORIGIN;
  let atKm = 0;
  let atMin = 0;
  for (const { km, heading, kmh, ...step } of streets) {
    const pointIndex = line.length - 1;
    steps.push({ ...PLAIN_STEP, ...step, atKm, atMin, pointIndex });
    speedLimits.push({ pointIndex, kmh });
    for (const done of [...range(POINT_EVERY_KM, km, POINT_EVERY_KM), km]) {
      line.push(shifted(corner, done, heading));
    }
    corner = shifted(corner, km, heading);
    atKm += km;
    atMin += (60 * km) / kmh;
  }
  const end = { atKm, atMin, pointIndex: line.length - 1 };
  return {
    origin: ORIGIN,
    destination: { ...corner, label: 'Kalekovets' },
    stops: [],
    vehicleClass: 'car',
    precision: 'street',
    polyline: encodeLine(line),
    distanceKm: atKm,
    durationMin: atMin,
    estimatedKm: 0,
    stretches: [
      { country: 'BG', km: atKm, minutes: atMin, motorwayKm: 0, tolledKm: 0 },
    ],
    gates: [],
    tolls: [],
    towns: [],
    steps: [...steps, { ...PLAIN_STEP, ...end, kind: 'arrive' }],
    speedLimits,
  };
}

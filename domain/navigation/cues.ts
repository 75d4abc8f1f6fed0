// Where along a route something is to be said. Each step has one cue for the
// moment itself, and an early one where there is room for it.
import { pairs } from 'd3-array';
import type { Route, Step } from '../routes/route';

export interface Cue {
  stepIndex: number;
  stepKm: number;
  timing: 'early' | 'now';
  atKm: number;
  /** Beyond this it would mislead, as after a tunnel or a restart. */
  untilKm: number;
}

/** How far before a step it is announced, and how far past it that still helps. */
interface Lead {
  earlyKm: number | null;
  nowKm: number;
  lateKm: number;
}

const LEADS = {
  motorway: { earlyKm: 2, nowKm: 0.3, lateKm: 0.05 },
  openRoad: { earlyKm: 0.8, nowKm: 0.15, lateKm: 0.05 },
  town: { earlyKm: 0.3, nowKm: 0.07, lateKm: 0.05 },
  approximatePlace: { earlyKm: 10, nowKm: 1, lateKm: 2 },
  approximateRoad: { earlyKm: null, nowKm: 0, lateKm: 2 },
} satisfies Record<string, Lead>;

const MOTORWAY_KMH = 85;
const OPEN_ROAD_KMH = 55;

function leadOf({ precision }: Route, previous: Step, step: Step): Lead {
  if (precision === 'approximate') {
    return step.kind === 'follow'
      ? LEADS.approximateRoad
      : LEADS.approximatePlace;
  }
  const kmh =
    (60 * (step.atKm - previous.atKm)) / (step.atMin - previous.atMin);
  if (kmh >= MOTORWAY_KMH) {
    return LEADS.motorway;
  }
  return kmh >= OPEN_ROAD_KMH ? LEADS.openRoad : LEADS.town;
}

/** In driving order. The departure and the arrival are announced when they happen, with no cue. */
export function cuesOf(route: Route): Cue[] {
  return pairs(route.steps).flatMap(([previous, step], index) => {
    const about = { stepIndex: index + 1, stepKm: step.atKm };
    const { earlyKm, nowKm, lateKm } = leadOf(route, previous, step);
    const nowAtKm = Math.max(previous.atKm, step.atKm - nowKm);
    const ofStep: Cue[] = [];
    if (earlyKm !== null && step.atKm - earlyKm > previous.atKm + nowKm) {
      const atKm = step.atKm - earlyKm;
      ofStep.push({ ...about, timing: 'early', atKm, untilKm: nowAtKm });
    }
    if (step.kind !== 'arrive') {
      const untilKm = step.atKm + lateKm;
      ofStep.push({ ...about, timing: 'now', atKm: nowAtKm, untilKm });
    }
    return ofStep;
  });
}

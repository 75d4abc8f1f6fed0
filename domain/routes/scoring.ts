// Drives through each of a journey's options on paper: when it reaches each
// gate, what the wait is there, and whether the gate lets the traveller through.
import { obstacleAt, type Obstacle, type Traveller } from '../gates/access';
import type { Direction, Gate } from '../gates/gate';
import { MINUTE } from '../time/units';
import type { ExpectedWait } from '../waits/expectedWait';
import type { WaitAt } from '../waits/waitAt';
import {
  legsOf,
  optionsThrough,
  type Journey,
  type JourneyOption,
  type Leg,
} from './journey';
import type { RouteOutline } from './route';

export interface AdviceInput {
  journey: Journey;
  gates: Gate[];
  traveller: Traveller;
  departAt: number;
  /** Scores by the waits at `departAt`, not by those expected on arrival. */
  leavingNow: boolean;
  waitAt: WaitAt;
  requiredGateIds?: string[];
  /**
   * When a leg begun at `startAt` is over, for a trip with breaks and with a
   * night at the stop that the leg ends at. By default nobody rests.
   */
  clock?: (startAt: number, leg: Leg, stopIndex: number | null) => number;
}

export interface GateVisit {
  gate: Gate;
  direction: Direction;
  arriveAt: number;
  /** The wait that counts in the score. */
  wait: ExpectedWait;
  waitOnArrival: ExpectedWait;
  obstacle: Obstacle | null;
}

export interface ScoredOption {
  option: JourneyOption;
  visits: GateVisit[];
  distanceKm: number;
  drivingMin: number;
  waitingMin: number;
  totalMin: number;
}

function withoutRest(startAt: number, leg: Leg): number {
  return startAt + Math.round(leg.durationMin * MINUTE);
}

function visitTo(
  gate: Gate,
  direction: Direction,
  arriveAt: number,
  { waitAt, leavingNow, departAt, traveller }: Omit<AdviceInput, 'journey'>,
): GateVisit {
  const waitOnArrival = waitAt(gate, direction, arriveAt);
  return {
    gate,
    direction,
    arriveAt,
    wait: leavingNow ? waitAt(gate, direction, departAt) : waitOnArrival,
    waitOnArrival,
    obstacle: obstacleAt(gate, traveller, arriveAt),
  };
}

/** The gates of one settled route, such as a saved one, driven without rest. */
export function visitsOn(
  route: RouteOutline,
  input: Omit<AdviceInput, 'journey'>,
): GateVisit[] {
  const visits: GateVisit[] = [];
  let waitedMin = 0;
  for (const { gateId, direction, atMin } of route.gates) {
    const gate = input.gates.find(({ id }) => id === gateId);
    if (gate) {
      const arriveAt =
        input.departAt + Math.round((atMin + waitedMin) * MINUTE);
      const visit = visitTo(gate, direction, arriveAt, input);
      visits.push(visit);
      waitedMin += visit.wait.minutes;
    }
  }
  return visits;
}

/** Null if a saved journey uses a gate that is no longer in the catalogue. */
function scoreOption(
  option: JourneyOption,
  gatesById: Map<string, Gate>,
  input: AdviceInput,
): ScoredOption | null {
  const { journey, clock = withoutRest } = input;
  const visits: GateVisit[] = [];
  let now = input.departAt;
  let distanceKm = 0;
  let drivingMin = 0;
  let waitingMin = 0;
  let stopsPassed = 0;

  for (const leg of legsOf(journey, option)) {
    distanceKm += leg.distanceKm;
    drivingMin += leg.durationMin;
    if (!leg.crossing) {
      const atStop = stopsPassed < journey.stops.length;
      now = clock(now, leg, atStop ? stopsPassed++ : null);
      continue;
    }
    const gate = gatesById.get(leg.crossing.gateId);
    if (!gate) {
      return null;
    }
    const arriveAt = clock(now, leg, null);
    const visit = visitTo(gate, leg.crossing.direction, arriveAt, input);
    visits.push(visit);
    waitingMin += visit.wait.minutes;
    now = arriveAt + visit.wait.minutes * MINUTE;
  }
  const totalMin = drivingMin + waitingMin;
  return { option, visits, distanceKm, drivingMin, waitingMin, totalMin };
}

/** Driving plus waiting, the lowest first. */
export function scoreOptions(input: AdviceInput): ScoredOption[] {
  const gatesById = new Map(input.gates.map(gate => [gate.id, gate]));
  return optionsThrough(input.journey, input.requiredGateIds ?? [])
    .flatMap(option => scoreOption(option, gatesById, input) ?? [])
    .sort((a, b) => a.totalMin - b.totalMin || a.drivingMin - b.drivingMin);
}

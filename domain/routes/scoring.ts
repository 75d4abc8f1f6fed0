// Drives through each of a journey's options on paper: when it reaches each
// gate, what the wait is there, and whether the gate lets the traveller through.
import { obstacleAt, type Obstacle, type Traveller } from '../gates/access';
import type { Direction, Gate } from '../gates/gate';
import { MINUTE } from '../time/units';
import type { ExpectedWait } from '../waits/expectedWait';
import {
  legsOf,
  optionsThrough,
  type Journey,
  type JourneyOption,
} from './journey';

export interface AdviceInput {
  journey: Journey;
  gates: Gate[];
  traveller: Traveller;
  departAt: number;
  /** Scores by the waits at `departAt`, not by those expected on arrival. */
  leavingNow: boolean;
  waitAt: (gate: Gate, direction: Direction, at: number) => ExpectedWait;
  requiredGateIds?: string[];
  /** When a gate is reached, for a trip with breaks and nights. */
  clock?: (
    drivingMin: number,
    waitedMin: number,
    stopsPassed: number,
  ) => number;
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

function visitTo(
  gate: Gate,
  direction: Direction,
  arriveAt: number,
  { waitAt, leavingNow, departAt, traveller }: AdviceInput,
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

/** Null if a saved journey uses a gate that is no longer in the catalogue. */
function scoreOption(
  option: JourneyOption,
  gatesById: Map<string, Gate>,
  input: AdviceInput,
): ScoredOption | null {
  const visits: GateVisit[] = [];
  let distanceKm = 0;
  let drivingMin = 0;
  let waitingMin = 0;
  let stopsPassed = 0;

  for (const leg of legsOf(input.journey, option)) {
    distanceKm += leg.distanceKm;
    drivingMin += leg.durationMin;
    if (!leg.crossing) {
      stopsPassed++;
      continue;
    }
    const gate = gatesById.get(leg.crossing.gateId);
    if (!gate) {
      return null;
    }
    const arriveAt =
      input.clock?.(drivingMin, waitingMin, stopsPassed) ??
      input.departAt + (drivingMin + waitingMin) * MINUTE;
    const visit = visitTo(gate, leg.crossing.direction, arriveAt, input);
    visits.push(visit);
    waitingMin += visit.wait.minutes;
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

// Where a point lies in relation to a gate. Exit points are approximate and
// roads bend, so every test here leaves some hundreds of metres of room.
import type { Direction, Gate } from '../gates/gate';
import { kmBetween, type Point } from '../geo';
import type { Lane } from '../vehicle';
import { NEAR_GATE_KM } from '../waits/report';

/** How far from the gate the tail of a queue can be. */
const QUEUE_REACH_KM: Record<Lane, number> = {
  car: NEAR_GATE_KM,
  bus: NEAR_GATE_KM,
  truck: 50,
};
const BORDER_LINE_ROOM_KM = 0.3;
const CONTROLS_DETOUR_KM = 0.5;
const EXIT_ROOM_KM = 0.8;

export interface Whereabouts {
  kmToGate: number;
  /** On the side of the border from which this direction arrives. */
  beforeBorder: boolean;
  /** On the stretch that holds both countries' booths. */
  atControls: boolean;
  /** How much further from the gate than the exit is; negative if nearer. */
  kmPastExit: number;
  /** Beyond both controls, in the direction that the road leaves in. */
  throughExit: boolean;
}

/** The controls begin where they end for the opposite direction. */
export function entryOf(gate: Gate, direction: Direction): Point {
  return gate.exits[direction === 'toTR' ? 'fromTR' : 'toTR'];
}

export function whereabouts(
  gate: Gate,
  direction: Direction,
  point: Point,
): Whereabouts {
  const exit = gate.exits[direction];
  const entry = entryOf(gate, direction);
  const entryToGate = kmBetween(entry, gate);
  const gateToExit = kmBetween(gate, exit);
  const kmToEntry = kmBetween(point, entry);
  const kmToGate = kmBetween(point, gate);
  const kmToExit = kmBetween(point, exit);

  const kmPastBorder = (kmToEntry - entryToGate + gateToExit - kmToExit) / 2;
  const detourKm = kmToEntry + kmToExit - entryToGate - gateToExit;
  const kmPastExit = kmToGate - gateToExit;
  return {
    kmToGate,
    kmPastExit,
    beforeBorder: kmPastBorder <= BORDER_LINE_ROOM_KM,
    atControls: detourKm <= CONTROLS_DETOUR_KM,
    throughExit:
      kmPastExit >= 0 &&
      kmToExit < Math.min(kmToGate, kmPastExit + EXIT_ROOM_KM),
  };
}

type StartProblem = 'tooFar' | 'pastBorder';

/** Why a wait cannot begin there, if it cannot. */
export function startProblem(
  { kmToGate, beforeBorder }: Whereabouts,
  lane: Lane,
): StartProblem | null {
  if (kmToGate > QUEUE_REACH_KM[lane]) {
    return 'tooFar';
  }
  return beforeBorder ? null : 'pastBorder';
}

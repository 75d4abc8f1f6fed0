import type { Direction, Gate } from '../gates/gate';
import type { Lane } from '../vehicle';
import type { ExpectedWait } from './expectedWait';
import type { EstimatesByGate } from './gateEstimates';
import { expectedWait } from './outlook';
import type { Patterns } from './pattern';

export type WaitAt = (
  gate: Gate,
  direction: Direction,
  at: number,
) => ExpectedWait;

interface KnownWaits {
  estimates: EstimatesByGate;
  patterns: Patterns;
  lane: Lane;
  now: number;
}

/** The wait to expect in one lane at any gate and time, from what is known now. */
export function waitAtFrom({
  estimates,
  patterns,
  lane,
  now,
}: KnownWaits): WaitAt {
  return (gate, direction, at) =>
    expectedWait(
      { gate, direction, lane, estimates: estimates[gate.id], patterns },
      at,
      now,
    );
}

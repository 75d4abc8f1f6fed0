import { least } from 'd3-array';
import { obstacleAt, type Traveller } from '../gates/access';
import type { Direction, Gate } from '../gates/gate';
import { laneOf } from '../vehicle';
import { doubtAbout } from './doubt';
import { currentEstimate, type EstimatesByGate } from './gateEstimates';

interface LeastBusy {
  gateId: string;
  savesMinutes: number;
  /** The next best gate, against which the saving is counted. */
  comparedWith: string;
}

/**
 * The least busy of one border's gates, or null if none can be told. A lower
 * bound, or remote reports alone, can show that a gate is slower than another,
 * but never that it is quicker.
 */
export function leastBusy(
  gates: Gate[],
  estimates: EstimatesByGate,
  traveller: Traveller & { direction: Direction },
  now: number,
): LeastBusy | null {
  const queue = {
    direction: traveller.direction,
    lane: laneOf(traveller.vehicleClass),
  };
  const known = gates
    .filter(gate => obstacleAt(gate, traveller, now) === null)
    .flatMap(({ id }) => {
      const estimate = currentEstimate(estimates[id], queue, now);
      return estimate ? [{ id, ...estimate }] : [];
    });

  const best = least(
    known.filter(estimate => !doubtAbout(estimate)),
    ({ minutes }) => minutes,
  );
  if (!best) {
    return null;
  }
  const next = least(
    known.filter(gate => gate !== best && gate.minutes >= best.minutes),
    ({ minutes }) => minutes,
  );
  if (!next || next.minutes === best.minutes) {
    return null;
  }
  return {
    gateId: best.id,
    savesMinutes: next.minutes - best.minutes,
    comparedWith: next.id,
  };
}

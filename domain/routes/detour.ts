// For a driver who only glances at the list of gates: what a gate usually costs
// in driving against its border's main gate, and whether today's queues repay it.
import { z } from 'zod';
import { obstacleAt, type Traveller } from '../gates/access';
import { gateIdSchema, type Direction, type Gate } from '../gates/gate';
import { laneOf } from '../vehicle';
import { doubtAbout } from '../waits/doubt';
import { currentEstimate, type EstimatesByGate } from '../waits/gateEstimates';
import { NEAR_TIE_MIN } from './comparison';

export const detourSchema = z.object({
  gateId: gateIdSchema,
  mainGateId: gateIdSchema,
  /** The towns on either side between which both ways were measured. */
  from: z.string(),
  to: z.string(),
  extraKm: z.number(),
  extraMin: z.number(),
});
export type Detour = z.infer<typeof detourSchema>;

export interface DetourVerdict {
  kind: 'pays' | 'nearTie' | 'doesNotPay';
  /** Negative when the detour loses time. */
  savedMin: number;
}

interface BorderNow {
  gates: Gate[];
  estimates: EstimatesByGate;
  traveller: Traveller & { direction: Direction };
  now: number;
}

function usableEstimate(
  gateId: string,
  { gates, estimates, traveller, now }: BorderNow,
) {
  const gate = gates.find(({ id }) => id === gateId);
  const queue = { ...traveller, lane: laneOf(traveller.vehicleClass) };
  return gate && !obstacleAt(gate, traveller, now)
    ? currentEstimate(estimates[gateId], queue, now)
    : null;
}

/**
 * There is no verdict while either gate is silent or shut to the traveller, nor
 * while the wait at the one that looks quicker is in doubt.
 */
export function judgeDetour(
  detour: Detour,
  border: BorderNow,
): DetourVerdict | null {
  const here = usableEstimate(detour.gateId, border);
  const atMainGate = usableEstimate(detour.mainGateId, border);
  if (!here || !atMainGate) {
    return null;
  }
  const savedMin = atMainGate.minutes - here.minutes - detour.extraMin;
  if (doubtAbout(savedMin > 0 ? here : atMainGate)) {
    return null;
  }
  if (Math.abs(savedMin) < NEAR_TIE_MIN) {
    return { kind: 'nearTie', savedMin };
  }
  return { kind: savedMin > 0 ? 'pays' : 'doesNotPay', savedMin };
}

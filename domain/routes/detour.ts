// For a driver who only glances at the list of gates: what a gate usually costs
// in driving against its border's main gate, and whether today's queues repay it.
import { z } from 'zod';
import { gateIdSchema } from '../gates/gate';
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

/** Takes live waits in minutes. There is no verdict while either gate is silent. */
export function judgeDetour(
  detour: Pick<Detour, 'extraMin'>,
  waits: { here: number | null; atMainGate: number | null },
): DetourVerdict | null {
  if (waits.here === null || waits.atMainGate === null) {
    return null;
  }
  const savedMin = waits.atMainGate - waits.here - detour.extraMin;
  if (Math.abs(savedMin) < NEAR_TIE_MIN) {
    return { kind: 'nearTie', savedMin };
  }
  return { kind: savedMin > 0 ? 'pays' : 'doesNotPay', savedMin };
}

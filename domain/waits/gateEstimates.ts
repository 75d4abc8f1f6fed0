// The one document that holds a gate's estimates, and how the phone ages them.
import { z } from 'zod';
import { gateIdSchema } from '../gates/gate';
import { HOUR } from '../time/units';
import {
  estimateSchema,
  MEASUREMENT_COUNTS_FOR,
  REPORT_COUNTS_FOR,
  type Estimate,
} from './estimate';
import { seriesKey, type Queue } from './series';

export const STALE_AFTER = 3 * HOUR;

export const gateEstimatesSchema = z.object({
  gateId: gateIdSchema,
  /** By series key. Null where every observation was withdrawn. */
  waits: z.record(z.string(), estimateSchema.nullable()),
});
export type GateEstimates = z.infer<typeof gateEstimatesSchema>;

/** A gate that nobody has ever reported on has no document. */
export type EstimatesByGate = Record<string, GateEstimates | undefined>;

/** The queue's last estimate, however old. */
export function lastEstimate(
  estimates: GateEstimates | undefined,
  { direction, lane }: Queue,
): Estimate | null {
  if (!estimates) {
    return null;
  }
  const { gateId, waits } = estimates;
  return waits[seriesKey({ gateId, direction, lane })] ?? null;
}

/** The estimate to show, less sure as it ages; null is "No recent data". */
export function currentEstimate(
  estimates: GateEstimates | undefined,
  queue: Queue,
  now: number,
): Estimate | null {
  const estimate = lastEstimate(estimates, queue);
  if (!estimate) {
    return null;
  }
  const age = now - estimate.updatedAt;
  if (age >= STALE_AFTER) {
    return null;
  }
  if (age > REPORT_COUNTS_FOR) {
    return { ...estimate, confidence: 'low', trend: null };
  }
  if (age > MEASUREMENT_COUNTS_FOR && estimate.confidence === 'high') {
    return { ...estimate, confidence: 'medium' };
  }
  return estimate;
}

// Builds observations and estimates for tests, counting back from one moment.
import { MINUTE } from '@kervan/domain/time/units';
import { estimateWait } from '@kervan/domain/waits/estimate';
import type { GateEstimates } from '@kervan/domain/waits/gateEstimates';
import type { Observation } from '@kervan/domain/waits/observation';
import { seriesKey } from '@kervan/domain/waits/series';

/** Noon in Serbia on a Tuesday in July. */
export const NOW = Date.parse('2027-07-13T12:00+02:00');
export const CARS_TO_TR = { direction: 'toTR', lane: 'car' } as const;

type Details = Partial<Observation> & { minutesAgo?: number };

let drivers = 0;

/** Each is from a new driver, unless it names one. */
export function report(
  minutes: number,
  { minutesAgo = 0, ...details }: Details = {},
): Observation {
  return {
    kind: 'report',
    userId: `driver-${++drivers}`,
    at: NOW - minutesAgo * MINUTE,
    minutes,
    remote: false,
    stillWaiting: false,
    ...details,
  };
}

export function timing(minutes: number, details?: Details): Observation {
  return report(minutes, { kind: 'timing', ...details });
}

export function sensor(minutes: number, details?: Details): Observation {
  return report(minutes, { kind: 'sensor', userId: null, ...details });
}

/** A gate's document with an estimate for cars bound for Türkiye. */
export function estimatesFrom(
  gateId: string,
  observations: Observation[],
): GateEstimates {
  const key = seriesKey({ gateId, ...CARS_TO_TR });
  return { gateId, waits: { [key]: estimateWait(observations, NOW) } };
}

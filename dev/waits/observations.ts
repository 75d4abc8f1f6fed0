// Builds observations and estimates for tests, counting back from one moment.
import { range } from 'd3-array';
import { MINUTE } from '@kervan/domain/time/units';
import { estimateWait } from '@kervan/domain/waits/estimate';
import type { GateEstimates } from '@kervan/domain/waits/gateEstimates';
import type { Observation } from '@kervan/domain/waits/observation';
import { HOURS_IN_WEEK, type Pattern } from '@kervan/domain/waits/pattern';
import { seriesKey } from '@kervan/domain/waits/series';
import { bundledGate } from '../../backend/gates/catalogue';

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

/** A gate where cars usually wait an hour, but 20 minutes from 02:00 to 05:00. */
export function outlookAt(gateId: string, ...observations: Observation[]) {
  const gate = bundledGate(gateId);
  const pattern: Pattern = {
    country: gate.countryA,
    week: range(HOURS_IN_WEEK).map(hour =>
      [2, 3, 4].includes(hour % 24) ? 20 : 60,
    ),
    errors: { low: Math.log(2 / 3), high: Math.log(5 / 3) },
    newestAt: NOW,
  };
  return {
    ...CARS_TO_TR,
    gate,
    estimates: estimatesFrom(gateId, observations),
    patterns: { [seriesKey({ gateId, ...CARS_TO_TR })]: pattern },
  };
}

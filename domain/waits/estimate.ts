// The live estimate of one queue, from its recent observations.
import { z } from 'zod';
import { HOUR, MINUTE } from '../time/units';
import { blend, newestAt, type Blend, type Side } from './blend';
import { confidenceOf, noiseOf, rangeOf, sourcesDisagree } from './certainty';
import { confidenceSchema, waitRangeSchema } from './expectedWait';
import { oneVoiceEach, type Observation } from './observation';
import { toScale } from './scale';

export const MEASUREMENT_COUNTS_FOR = 30 * MINUTE;
export const REPORT_COUNTS_FOR = 90 * MINUTE;
/** The trend compares with a figure that is this much older. */
export const TREND_GAP = { least: 45 * MINUTE, most: 2 * HOUR };

const figureSchema = z.object({
  minutes: z.number(),
  count: z.number(),
  /** The time of its newest observation. */
  updatedAt: z.number(),
});
export type Figure = z.infer<typeof figureSchema>;

export const estimateSchema = waitRangeSchema.extend({
  source: z.enum(['measured', 'community', 'mixed']),
  sampleCount: z.number(),
  /** The time of its newest observation. */
  updatedAt: z.number(),
  confidence: confidenceSchema,
  measured: figureSchema.nullable(),
  community: figureSchema.nullable(),
  sourcesDisagree: z.boolean(),
  /** Everyone who reported is still waiting: show it as "at least". */
  lowerBound: z.boolean(),
  remoteOnly: z.boolean(),
  /** Null with nothing from about an hour earlier to compare with. */
  trend: z.enum(['rising', 'flat', 'falling']).nullable(),
});
export type Estimate = z.infer<typeof estimateSchema>;

function blendAt(observations: Observation[], now: number): Blend | null {
  const voices = oneVoiceEach(observations.filter(({ at }) => at <= now));
  const isMeasurement = ({ kind, at }: Observation) =>
    kind !== 'report' && now - at < MEASUREMENT_COUNTS_FOR;
  const measurements = voices.filter(isMeasurement);
  // A timing too old to be a measurement is still as good as a report.
  const reports = voices.filter(
    one =>
      one.kind !== 'sensor' &&
      !isMeasurement(one) &&
      now - one.at <= REPORT_COUNTS_FOR,
  );

  const allAgedOut =
    voices.length > 0 &&
    measurements.length === 0 &&
    !reports.some(({ kind }) => kind === 'report');
  return allAgedOut
    ? blendAt(voices, newestAt(voices))
    : blend(measurements, reports);
}

function trendOf(
  current: Blend,
  observations: Observation[],
): Estimate['trend'] {
  const updatedAt = newestAt(current.counted);
  const earlier = blendAt(observations, updatedAt - TREND_GAP.least);
  if (
    !earlier ||
    earlier.lowerBound ||
    updatedAt - newestAt(earlier.counted) > TREND_GAP.most
  ) {
    return null;
  }
  const change = toScale(current.minutes) - toScale(earlier.minutes);
  const noise = Math.max(noiseOf(current), noiseOf(earlier));
  if (change > noise) {
    return 'rising';
  }
  if (current.lowerBound) {
    return null;
  }
  return change < -noise ? 'falling' : 'flat';
}

function figureOf({ minutes, counted }: Side): Figure {
  return {
    minutes: Math.round(minutes),
    count: counted.length,
    updatedAt: newestAt(counted),
  };
}

function sourceOf({ measured, community }: Blend): Estimate['source'] {
  if (!measured) {
    return 'community';
  }
  return community ? 'mixed' : 'measured';
}

/**
 * Null with no observation. Once they have all aged out, the estimate stays as
 * it was when the newest came in.
 */
export function estimateWait(
  observations: Observation[],
  now: number,
): Estimate | null {
  const figure = blendAt(observations, now);
  if (!figure) {
    return null;
  }
  return {
    ...rangeOf(figure),
    source: sourceOf(figure),
    sampleCount: figure.counted.length,
    updatedAt: newestAt(figure.counted),
    confidence: confidenceOf(figure),
    measured: figure.measured && figureOf(figure.measured),
    community: figure.community && figureOf(figure.community),
    sourcesDisagree: sourcesDisagree(figure),
    lowerBound: figure.lowerBound,
    remoteOnly: figure.counted.every(({ remote }) => remote),
    trend: trendOf(figure, observations),
  };
}

// How sure a blended figure is: its noise, its likely range and its confidence.
import { weightedQuantile, type Blend } from './blend';
import type { Confidence, WaitRange } from './expectedWait';
import { clearlyDiffer, fromScale, toScale } from './scale';

// Standard deviations on the scale of scale.ts. A report's is large: two drivers
// who report together typically differ by an hour.
const MEASUREMENT_NOISE = 0.2;
const REPORT_NOISE = 0.75;
/** Four in five normally spread values lie within this many standard deviations. */
const LIKELY_DEVIATIONS = 1.28;
const DRIVERS_FOR_HIGH_CONFIDENCE = 3;

export function noiseOf({ measured, counted }: Blend): number {
  return measured
    ? MEASUREMENT_NOISE
    : Math.max(MEASUREMENT_NOISE, REPORT_NOISE / Math.sqrt(counted.length));
}

/** The span of what was observed, without that share at each end. */
function spreadOf(
  { counted, minutes }: Blend,
  outerShare: number,
): [number, number] {
  return [
    weightedQuantile(counted, outerShare) ?? minutes,
    weightedQuantile(counted, 1 - outerShare) ?? minutes,
  ];
}

export function rangeOf(figure: Blend): WaitRange {
  const { minutes, measured, community } = figure;
  const reach = LIKELY_DEVIATIONS * noiseOf(figure);
  const plausible = [
    fromScale(toScale(minutes) - reach),
    fromScale(toScale(minutes) + reach),
    ...spreadOf(figure, 0.1),
    measured?.minutes ?? minutes,
    community?.minutes ?? minutes,
  ];
  return {
    minutes: Math.round(minutes),
    low: Math.round(figure.lowerBound ? minutes : Math.min(...plausible)),
    high: Math.round(Math.max(...plausible)),
  };
}

export function sourcesDisagree({ measured, community }: Blend): boolean {
  return (
    measured !== null &&
    community !== null &&
    clearlyDiffer(measured.minutes, community.minutes)
  );
}

export function confidenceOf(figure: Blend): Confidence {
  const atTheGate = figure.counted.filter(({ remote }) => !remote);
  const loneReport = !figure.measured && figure.counted.length === 1;
  const scattered = clearlyDiffer(...spreadOf(figure, 0.2));
  if (
    atTheGate.length === 0 ||
    loneReport ||
    scattered ||
    figure.lowerBound ||
    sourcesDisagree(figure)
  ) {
    return 'low';
  }
  const wellFounded =
    atTheGate.length >= DRIVERS_FOR_HIGH_CONFIDENCE ||
    atTheGate.some(({ kind }) => kind === 'sensor');
  return wellFounded ? 'high' : 'medium';
}

// How sure a blended figure is: its noise, its likely range and its confidence.
import { weightedQuantile, type Blend } from './blend';
import type { Confidence, WaitRange } from './expectedWait';
import { clearlyDiffer, fromScale, toScale } from './scale';

// On the scale of scale.ts. Around an hour, they are 44 to 80 minutes for a
// measurement and 13 to 161 for a single report: two drivers who report together
// typically differ by an hour.
const MEASUREMENT_NOISE = 0.2;
const REPORT_NOISE = 0.75;
const DRIVERS_FOR_HIGH_CONFIDENCE = 3;

export function noiseOf({ measured, counted }: Blend): number {
  return measured
    ? MEASUREMENT_NOISE
    : Math.max(MEASUREMENT_NOISE, REPORT_NOISE / Math.sqrt(counted.length));
}

/** The span of what was observed, without the outer fifth at each end. */
function spreadOf({ counted, minutes }: Blend): [number, number] {
  return [
    weightedQuantile(counted, 0.2) ?? minutes,
    weightedQuantile(counted, 0.8) ?? minutes,
  ];
}

export function rangeOf(figure: Blend): WaitRange {
  const { minutes, measured, community } = figure;
  const plausible = [
    fromScale(toScale(minutes) - noiseOf(figure)),
    fromScale(toScale(minutes) + noiseOf(figure)),
    ...spreadOf(figure),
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
  const scattered = clearlyDiffer(...spreadOf(figure));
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

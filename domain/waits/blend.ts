// Weighs measurements against drivers' reports to give one figure. Which of
// them are recent enough is the caller's business.
import { max, median, sort, sum } from 'd3-array';
import { MINUTE } from '../time/units';
import type { Observation } from './observation';
import { clearlyDiffer } from './scale';

const MEASURED_WEIGHT = 0.6;
const REMOTE_WEIGHT = 0.5;
const REPORT_HALF_LIFE = 30 * MINUTE;
const DRIVERS_TO_CONTRADICT = 2;
const ROUNDING_ERROR = 1e-9;

/** A figure, with the observations that counted towards it. */
export interface Side {
  minutes: number;
  counted: Observation[];
}

export interface Blend extends Side {
  measured: Side | null;
  community: Side | null;
  /** Nobody has got through yet: the wait is at least this long. */
  lowerBound: boolean;
}

export function newestAt(observations: { at: number }[]): number {
  return max(observations, ({ at }) => at) ?? -Infinity;
}

/** The wait below which that share of the reports' weight lies. */
export function weightedQuantile(
  reports: Observation[],
  share: number,
): number | undefined {
  const newest = newestAt(reports);
  const weightOf = ({ at, remote }: Observation) =>
    0.5 ** ((newest - at) / REPORT_HALF_LIFE) * (remote ? REMOTE_WEIGHT : 1);
  const ascending = sort(reports, ({ minutes }) => minutes);

  let weightLeft = share * sum(ascending, weightOf);
  for (const [index, report] of ascending.entries()) {
    weightLeft -= weightOf(report);
    if (weightLeft < -ROUNDING_ERROR) {
      return report.minutes;
    }
    if (weightLeft < ROUNDING_ERROR) {
      return (report.minutes + (ascending[index + 1] ?? report).minutes) / 2;
    }
  }
  return undefined;
}

function contradicts(report: Observation, timing: Observation): boolean {
  const mayYetAgree = report.stillWaiting && report.minutes < timing.minutes;
  return !mayYetAgree && clearlyDiffer(report.minutes, timing.minutes);
}

/** A lone phone's timing that enough other drivers clearly contradict. */
function overruledTiming(measurements: Observation[], reports: Observation[]) {
  const [timing, another] = measurements.filter(one => one.kind === 'timing');
  if (!timing || another) {
    return null;
  }
  const against = reports.filter(report => contradicts(report, timing));
  return against.length >= DRIVERS_TO_CONTRADICT ? timing : null;
}

function sideOf(counted: Observation[], minutes?: number): Side | null {
  return minutes === undefined ? null : { minutes, counted };
}

function weigh(measured: Side | null, community: Side | null): Side | null {
  if (!measured || !community) {
    return measured ?? community;
  }
  return {
    minutes:
      MEASURED_WEIGHT * measured.minutes +
      (1 - MEASURED_WEIGHT) * community.minutes,
    counted: [...measured.counted, ...community.counted],
  };
}

/** A driver who is still waiting counts only once past the finished waits. */
function communitySide(reports: Observation[], finishedWait: number) {
  const counted = reports.filter(
    ({ stillWaiting, minutes }) => !stillWaiting || minutes > finishedWait,
  );
  return sideOf(counted, weightedQuantile(counted, 0.5));
}

export function blend(
  measurements: Observation[],
  reports: Observation[],
): Blend | null {
  const overruled = overruledTiming(measurements, reports);
  if (overruled) {
    const others = measurements.filter(one => one !== overruled);
    return blend(others, [...reports, overruled]);
  }

  const minutesOf = ({ minutes }: Observation) => minutes;
  const measured = sideOf(measurements, median(measurements, minutesOf));
  const finished = reports.filter(({ stillWaiting }) => !stillWaiting);
  const finishedWait = weightedQuantile(finished, 0.5) ?? measured?.minutes;
  const lowerBound = finishedWait === undefined;
  const community = lowerBound
    ? sideOf(reports, max(reports, minutesOf))
    : communitySide(reports, finishedWait);

  const both = weigh(measured, community);
  return both && { ...both, measured, community, lowerBound };
}

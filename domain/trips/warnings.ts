import { nextOpen, type Obstacle } from '../gates/access';
import { inPeakWeeks } from '../waits/expectedWait';
import type { BorderEvent } from './events';

export type BorderWarning =
  /** The gate will be closed, or is not for this vehicle or these passports. */
  | { kind: 'obstacle'; border: BorderEvent; obstacle: Obstacle }
  /** Open on time, but closed if the waits before it are long. */
  | { kind: 'mayBeClosed'; border: BorderEvent }
  /** Waits can go well past their range in these weeks. */
  | { kind: 'peakWeeks'; border: BorderEvent };

export type Warning =
  | BorderWarning
  /** The driver chose a gate that the route no longer passes. */
  | { kind: 'gateOffRoute'; gateId: string };

export function warningsAt(border: BorderEvent): BorderWarning[] {
  const { gate, direction, obstacle, at, latestAt } = border;
  const warnings: BorderWarning[] = [];
  if (obstacle) {
    warnings.push({ kind: 'obstacle', border, obstacle });
  } else if (nextOpen(gate, latestAt) !== latestAt) {
    warnings.push({ kind: 'mayBeClosed', border });
  }
  if (inPeakWeeks(gate, direction, at)) {
    warnings.push({ kind: 'peakWeeks', border });
  }
  return warnings;
}

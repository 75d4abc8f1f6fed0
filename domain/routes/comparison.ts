import type { GateVisit, ScoredOption } from './scoring';

/** Neither waits nor driving times are known more closely than this. */
export const NEAR_TIE_MIN = 15;

/** The figures for "Hamzabeyli saves 1 h 20: 1 h 05 more driving, 2 h 25 less waiting". */
export interface Comparison {
  option: ScoredOption;
  against: ScoredOption;
  /** The gates that only `option` uses. */
  takes: GateVisit[];
  /** The gates that only `against` uses. */
  avoids: GateVisit[];
  savedMin: number;
  /** Negative for less driving. */
  moreDrivingMin: number;
  /** Negative for more waiting. */
  lessWaitingMin: number;
}

function visitsOnlyIn(option: ScoredOption, other: ScoredOption): GateVisit[] {
  return option.visits.filter(
    ({ gate, direction }) =>
      !other.visits.some(
        visit => visit.gate.id === gate.id && visit.direction === direction,
      ),
  );
}

export function compare(
  option: ScoredOption,
  against: ScoredOption,
): Comparison {
  return {
    option,
    against,
    takes: visitsOnlyIn(option, against),
    avoids: visitsOnlyIn(against, option),
    savedMin: against.totalMin - option.totalMin,
    moreDrivingMin: option.drivingMin - against.drivingMin,
    lessWaitingMin: against.waitingMin - option.waitingMin,
  };
}

// Which way, through which gates: the lowest sum of driving and waiting, and
// the facts that explain it. It needs no server, so it can follow every estimate.
import { least, sum } from 'd3-array';
import type { Obstacle } from '../gates/access';
import { HOUR } from '../time/units';
import {
  choicesByBorder,
  corridorsOf,
  type BorderChoices,
  type Corridor,
} from './alternatives';
import { compare, NEAR_TIE_MIN, type Comparison } from './comparison';
import {
  scoreOptions,
  type AdviceInput,
  type GateVisit,
  type ScoredOption,
} from './scoring';

/** The queue of now says little about a gate that is further away than this. */
const FAR_AWAY = 3 * HOUR;

export type LeftOutGate = GateVisit & { obstacle: Obstacle };

export interface Advice {
  /** Null when every option has a gate that would turn the traveller away. */
  best: ScoredOption | null;
  /** Every usable option: the best, then the rest by their score. */
  ranked: ScoredOption[];
  corridors: Corridor[];
  borders: BorderChoices[];
  leftOut: LeftOutGate[];
  /** The best against the shortest drive or, if it is that, the runner-up. */
  reason: Comparison | null;
  /** The best against a runner-up that is about as quick. */
  nearTie: Comparison | null;
  /** An option that scores better than the best, but not on live figures. */
  mayBeQuicker: Comparison | null;
  /** Leaving now, the best option's gates that are many hours away. */
  lookAgainAt: GateVisit[];
  /** The option that the waits expected on arrival favour, scored by them. */
  betterOnArrival: Comparison | null;
}

const isLive = ({ wait }: GateVisit) => wait.kind === 'live';
const isProven = (visit: GateVisit) => isLive(visit) && !visit.wait.doubt;

/** Silence never earns a detour, nor does a wait that may well be longer than it is said to be. */
function restsOnLiveFigures({ takes, avoids }: Comparison): boolean {
  return takes.every(isProven) && [...takes, ...avoids].some(isLive);
}

export function isUsable({ visits }: ScoredOption): boolean {
  return visits.every(visit => !visit.obstacle);
}

export function isFarAway({ arriveAt }: GateVisit, now: number): boolean {
  return arriveAt - now > FAR_AWAY;
}

const shortestOf = (options: ScoredOption[]) =>
  least(options, ({ drivingMin }) => drivingMin);

/** The one to take, of usable options in the order of their scores. */
export function recommended(
  usable: ScoredOption[],
  leavingNow: boolean,
): ScoredOption | undefined {
  const shortest = shortestOf(usable);
  return (
    shortest &&
    usable.find(
      option =>
        !leavingNow ||
        option === shortest ||
        restsOnLiveFigures(compare(option, shortest)),
    )
  );
}

function leftOutOf(
  scored: ScoredOption[],
  usable: ScoredOption[],
): LeftOutGate[] {
  const seen = new Set(
    usable.flatMap(({ visits }) => visits.map(({ gate }) => gate.id)),
  );
  const leftOut: LeftOutGate[] = [];
  for (const visit of scored.flatMap(({ visits }) => visits)) {
    if (visit.obstacle && !seen.has(visit.gate.id)) {
      seen.add(visit.gate.id);
      leftOut.push({ ...visit, obstacle: visit.obstacle });
    }
  }
  return leftOut;
}

function clearlyBetter(
  options: ScoredOption[],
  best: ScoredOption,
): Comparison | null {
  const lowest = least(options, ({ totalMin }) => totalMin) ?? best;
  const comparison = compare(lowest, best);
  return comparison.savedMin >= NEAR_TIE_MIN ? comparison : null;
}

function scoredOnArrival(scored: ScoredOption): ScoredOption {
  const waitingMin = sum(scored.visits, visit => visit.waitOnArrival.minutes);
  return { ...scored, waitingMin, totalMin: scored.drivingMin + waitingMin };
}

function explain(
  best: ScoredOption,
  shortest: ScoredOption,
  others: ScoredOption[],
) {
  const silent = others.find(({ totalMin }) => totalMin < best.totalMin);
  const mayBeQuicker = silent ? compare(silent, best) : null;
  // A slow way that catches up only through an unproven gate is no rival.
  const isUnproven = (visit: GateVisit) =>
    !isProven(visit) &&
    mayBeQuicker?.takes.some(({ gate }) => gate === visit.gate);
  const runnerUp = others.find(
    ({ totalMin, visits }) =>
      totalMin >= best.totalMin && !visits.some(isUnproven),
  );
  const rival = best === shortest ? runnerUp : shortest;
  const tied = runnerUp && runnerUp.totalMin - best.totalMin < NEAR_TIE_MIN;
  return {
    reason: rival ? compare(best, rival) : null,
    nearTie: tied ? compare(best, runnerUp) : null,
    mayBeQuicker,
  };
}

function lookAhead(
  best: ScoredOption,
  others: ScoredOption[],
  { leavingNow, departAt }: AdviceInput,
) {
  const lookAgainAt = best.visits.filter(
    visit => leavingNow && isFarAway(visit, departAt),
  );
  // An allowance is the same at every gate, so it cannot favour one.
  const foreseen = others.filter(option =>
    compare(option, best).takes.every(
      ({ waitOnArrival }) => waitOnArrival.kind !== 'allowance',
    ),
  );
  const betterOnArrival =
    lookAgainAt.length > 0
      ? clearlyBetter(foreseen.map(scoredOnArrival), scoredOnArrival(best))
      : null;
  return { lookAgainAt, betterOnArrival };
}

const NO_WAY_THROUGH: Omit<Advice, 'leftOut'> = {
  best: null,
  ranked: [],
  corridors: [],
  borders: [],
  reason: null,
  nearTie: null,
  mayBeQuicker: null,
  lookAgainAt: [],
  betterOnArrival: null,
};

/** The advice among options that `scoreOptions` has scored. */
export function adviseAmong(
  scored: ScoredOption[],
  input: AdviceInput,
): Advice {
  const usable = scored.filter(isUsable);
  const leftOut = leftOutOf(scored, usable);
  const shortest = shortestOf(usable);
  const best = recommended(usable, input.leavingNow);
  if (!shortest || !best) {
    return { ...NO_WAY_THROUGH, leftOut };
  }

  const others = usable.filter(option => option !== best);
  const ranked = [best, ...others];
  return {
    best,
    ranked,
    corridors: corridorsOf(input.journey, ranked),
    borders: choicesByBorder(ranked),
    leftOut,
    ...explain(best, shortest, others),
    ...lookAhead(best, others, input),
  };
}

export function adviseGates(input: AdviceInput): Advice {
  return adviseAmong(scoreOptions(input), input);
}

// Whether to disturb a driver who is under way with another gate. The bar is
// higher than in the planner: a clear saving, on figures that can be trusted.
import { z } from 'zod';
import { gateIdSchema } from '../gates/gate';
import type { Advice } from '../routes/advice';
import { compare, type Comparison } from '../routes/comparison';
import type { Route } from '../routes/route';
import type { GateVisit } from '../routes/scoring';
import { MINUTE } from '../time/units';
import { NEAR_GATE_KM } from '../waits/report';
import { gatesAhead } from './ahead';
import type { Progress } from './guidance';

const CHECK_EVERY = 15 * MINUTE;
const LEAST_SAVING_MIN = 20;
const QUEUEING_KMH = 30;

export const gateOfferSchema = z.object({
  /** All the gates of the new way, in order. */
  gateIds: z.array(gateIdSchema),
  /** The gates that lay ahead when it was made. */
  insteadOf: z.array(gateIdSchema),
  /** The names of the gates that differ. */
  takes: z.array(z.string()),
  avoids: z.array(z.string()),
  /** Null when a planned gate would turn the driver away. */
  savedMin: z.number().nullable(),
});
export type GateOffer = z.infer<typeof gateOfferSchema>;

/** The advice counts the whole wait, so it is not asked for a driver who has sat part of it out. */
export function isGateCheckDue(
  route: Route,
  { atKm, movement }: Progress,
  checkedAt: number | null,
): boolean {
  const [gate] = gatesAhead(route, atKm);
  if (!gate || !movement) {
    return false;
  }
  const mayBeQueueing =
    gate.atKm - atKm < NEAR_GATE_KM && (movement.speedKmh ?? 0) < QUEUEING_KMH;
  return !mayBeQueueing && movement.last.at - (checkedAt ?? 0) >= CHECK_EVERY;
}

const idsOf = (visits: GateVisit[]) => visits.map(({ gate }) => gate.id);
const namesOf = (visits: GateVisit[]) => visits.map(({ gate }) => gate.name);

function isWorthSaying({ savedMin, takes, avoids }: Comparison): boolean {
  return (
    savedMin >= LEAST_SAVING_MIN &&
    takes.length > 0 &&
    takes.every(({ wait }) => wait.kind === 'live') &&
    [...takes, ...avoids].every(({ wait }) => wait.confidence !== 'low')
  );
}

function wayRoundObstacle(
  { best, leftOut }: Advice,
  insteadOf: string[],
): GateOffer | null {
  const isPlanned = ({ gate }: GateVisit) => insteadOf.includes(gate.id);
  const barred = leftOut.filter(isPlanned);
  if (!best || barred.length === 0) {
    return null;
  }
  return {
    gateIds: idsOf(best.visits),
    insteadOf,
    takes: namesOf(best.visits.filter(visit => !isPlanned(visit))),
    avoids: namesOf(barred),
    savedMin: null,
  };
}

/** Takes the advice from where the driver is, and the gates that they are heading for. */
export function betterGate(
  advice: Advice,
  insteadOf: string[],
): GateOffer | null {
  const planned = advice.ranked.find(
    ({ visits }) => idsOf(visits).join() === insteadOf.join(),
  );
  if (!planned) {
    return wayRoundObstacle(advice, insteadOf);
  }
  const better = advice.ranked
    .map(option => compare(option, planned))
    .find(isWorthSaying);
  if (!better) {
    return null;
  }
  return {
    gateIds: idsOf(better.option.visits),
    insteadOf,
    takes: namesOf(better.takes),
    avoids: namesOf(better.avoids),
    savedMin: better.savedMin,
  };
}

/** Offers of the same new gates count as one, whatever they save. */
export function offerKey({ takes }: GateOffer): string {
  return takes.join();
}

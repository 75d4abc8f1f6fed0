// The advice for a driver who may have picked gates of their own: the way that
// keeps to those, what it costs them, and what each other pick would lead to.
import { group } from 'd3-array';
import type { Country } from '../countries';
import type { Obstacle } from '../gates/access';
import type { Gate } from '../gates/gate';
import { adviseAmong, isUsable, recommended, type Advice } from './advice';
import { choicesByBorder, corridorOf, type Corridor } from './alternatives';
import { compare, NEAR_TIE_MIN, type Comparison } from './comparison';
import type { Journey } from './journey';
import {
  scoreOptions,
  type AdviceInput,
  type GateVisit,
  type ScoredOption,
} from './scoring';

export interface Offer {
  scored: ScoredOption;
  /** The gates to require so as to get it. There are none for the recommended way. */
  gateIds: string[];
  chosen: boolean;
  recommended: boolean;
}

export type GateOffer = Offer & { visit: GateVisit };
export type CorridorOffer = Offer & { via: Country[] };

export interface BorderOffers {
  into: Country;
  /** The lowest score first. */
  offers: GateOffer[];
}

export interface DroppedGate {
  gate: Gate;
  /** Null when it is simply not on the way. */
  obstacle: Obstacle | null;
}

export interface RouteChoice {
  /** Among the ways through the driver's gates. Its `leftOut` is the whole journey's. */
  advice: Advice;
  /** The driver's gates that the route keeps to, and those that it cannot. */
  keptGateIds: string[];
  dropped: DroppedGate[];
  /** The recommended way against the driver's, if it is clearly quicker. */
  quicker: Comparison | null;
  borders: BorderOffers[];
  corridors: CorridorOffer[];
}

const visitAt = (gateId: string, { visits }: ScoredOption) =>
  visits.find(({ gate }) => gate.id === gateId);

/** Keeps each gate in turn, unless no usable option passes it and those kept before. */
function keepTo(gateIds: string[], scored: ScoredOption[]) {
  const kept: string[] = [];
  let options = scored;
  for (const gateId of new Set(gateIds)) {
    const through = options.filter(option => visitAt(gateId, option));
    if (through.some(isUsable)) {
      kept.push(gateId);
      options = through;
    }
  }
  return { kept, options };
}

interface Situation {
  /** By their score. */
  usable: ScoredOption[];
  /** What is recommended when no gate is required. */
  best: ScoredOption;
  chosen: ScoredOption;
  kept: string[];
  leavingNow: boolean;
}

function wayThrough(
  gateIds: string[],
  { usable, best, leavingNow }: Situation,
) {
  const { kept, options } = keepTo(gateIds, usable);
  const scored = recommended(options, leavingNow) ?? best;
  return { scored, gateIds: scored === best ? [] : kept };
}

function gateOffer(visit: GateVisit, situation: Situation): GateOffer {
  const { id } = visit.gate;
  const way = wayThrough([id, ...situation.kept], situation);
  const chosen = Boolean(visitAt(id, situation.chosen));
  const scored = chosen ? situation.chosen : way.scored;
  return {
    scored,
    gateIds: chosen ? situation.kept : way.gateIds,
    visit: visitAt(id, scored) ?? visit,
    chosen,
    recommended: Boolean(visitAt(id, situation.best)),
  };
}

function borderOffers(situation: Situation): BorderOffers[] {
  return choicesByBorder([situation.chosen, ...situation.usable]).map(
    ({ into, choices }) => ({
      into,
      offers: choices
        .map(({ visit }) => gateOffer(visit, situation))
        .sort((a, b) => a.scored.totalMin - b.scored.totalMin),
    }),
  );
}

/** The first corridor is named by where it differs from the second. */
function nameOf(
  { own, countries }: Corridor,
  [, second]: Corridor[],
): Country[] {
  return own.length > 0
    ? own
    : countries.filter(country => !second?.countries.includes(country));
}

/** Only the gates that set a corridor apart are required, so the rest keep following the queues. */
function corridorOffers(
  journey: Journey,
  corridors: Corridor[],
  situation: Situation,
): CorridorOffer[] {
  const { usable, best, kept, leavingNow } = situation;
  const optionsIn = group(usable, scored =>
    corridorOf(journey, scored, corridors),
  );
  return corridors.map(corridor => {
    const options = optionsIn.get(corridor) ?? [];
    const chosen = options.includes(situation.chosen);
    const ownBest = options.includes(best)
      ? best
      : recommended(options, leavingNow);
    const { takes } = compare(ownBest ?? corridor, best);
    const way = chosen
      ? { scored: situation.chosen, gateIds: kept }
      : wayThrough(
          takes.map(({ gate }) => gate.id),
          situation,
        );
    return {
      ...way,
      via: nameOf(corridor, corridors),
      chosen,
      recommended: ownBest === best,
    };
  });
}

/** Where two required gates rule each other out, the earlier in the list is kept. */
export function chooseRoute(input: AdviceInput): RouteChoice {
  const { requiredGateIds = [], leavingNow, gates } = input;
  const scored = scoreOptions({ ...input, requiredGateIds: [] });
  const { kept, options } = keepTo(requiredGateIds, scored);
  const free = adviseAmong(scored, input);
  const { best, leftOut } = free;
  const advice =
    kept.length > 0 ? { ...adviseAmong(options, input), leftOut } : free;
  const dropped = gates
    .filter(({ id }) => requiredGateIds.includes(id) && !kept.includes(id))
    .map(gate => ({
      gate,
      obstacle: leftOut.find(visit => visit.gate === gate)?.obstacle ?? null,
    }));

  const outcome = { advice, keptGateIds: kept, dropped };
  const chosen = advice.best;
  if (!best || !chosen) {
    return { ...outcome, quicker: null, borders: [], corridors: [] };
  }
  const usable = scored.filter(isUsable);
  const situation = { usable, best, chosen, kept, leavingNow };
  const againstChosen = compare(best, chosen);
  return {
    ...outcome,
    quicker: againstChosen.savedMin >= NEAR_TIE_MIN ? againstChosen : null,
    borders: borderOffers(situation),
    corridors: corridorOffers(input.journey, free.corridors, situation),
  };
}

/** The required gates with a new one, which takes the place of any other at its border. */
export function withGate(
  gateIds: string[],
  gateId: string,
  gates: Gate[],
): string[] {
  const countryBeyond = (id: string) =>
    gates.find(gate => gate.id === id)?.countryB;
  return [
    gateId,
    ...gateIds.filter(id => countryBeyond(id) !== countryBeyond(gateId)),
  ];
}

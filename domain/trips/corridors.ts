// One way of a plan by each corridor, priced as it would be after switching.
import { least } from 'd3-array';
import { addUp } from '../costs/money';
import type { Way } from '../costs/trip';
import type { Country } from '../countries';
import { borderOf } from '../gates/gate';
import { adviseGates } from '../routes/advice';
import type { ScoredOption } from '../routes/scoring';
import type { Conditions } from './conditions';
import { adviceInputOf } from './gates';
import {
  itineraryOf,
  pricePlan,
  type Itineraries,
  type Itinerary,
} from './itinerary';
import type { Plan } from './plan';

export interface CorridorChoice {
  /** The countries that set it apart, to name it by. */
  via: Country[];
  /** Give these to the way to switch to this corridor. */
  gateIds: string[];
  route: ScoredOption;
  /** Of the whole trip, since one vignette may serve both ways. */
  totalEur: number;
  complete: boolean;
  current: boolean;
  quickest: boolean;
  /** Never one that lacks a price of its roads. A night costs the same on all. */
  cheapest: boolean;
}

const WORTH_SAVING_EUR = 10;
const LONGEST_DETOUR_MIN = 60;

const bordersOf = ({ visits }: ScoredOption) =>
  visits.map(({ gate }) => borderOf(gate));

/**
 * The driver's own gates where the corridor passes them, and its gates where it
 * leaves the suggested corridor. Any other border stays open to suggestion.
 */
function gateIdsFor(
  corridor: ScoredOption,
  suggested: ScoredOption,
  { course, chosenGateIds }: Itinerary,
): string[] {
  const kept = course.gates.filter(
    gate =>
      chosenGateIds.includes(gate.id) &&
      bordersOf(corridor).includes(borderOf(gate)),
  );
  const needed = corridor.visits
    .map(({ gate }) => gate)
    .filter(gate => !bordersOf(suggested).includes(borderOf(gate)));
  return [...kept, ...needed].map(({ id }) => id);
}

export function compareCorridors(
  plan: Plan,
  itineraries: Itineraries,
  way: Way,
  conditions: Pick<Conditions, 'tariffs' | 'now'>,
): CorridorChoice[] {
  const planned = itineraries[way];
  if (!planned) {
    return [];
  }
  const { best, corridors } = adviseGates(adviceInputOf(planned.course));
  const choices = corridors.flatMap(corridor => {
    const gateIds = gateIdsFor(corridor, best ?? corridor, planned);
    const switched = itineraryOf(way, planned.course, gateIds);
    if (!switched) {
      return [];
    }
    const { route, chosenGateIds } = switched;
    const { totalEur, complete, missing } = pricePlan(
      plan,
      { ...itineraries, [way]: switched },
      conditions,
    );
    const current = bordersOf(route).join() === bordersOf(planned.route).join();
    return {
      via: corridor.via,
      gateIds: chosenGateIds,
      route,
      totalEur,
      complete,
      current,
      roadsPriced: missing.every(({ kind }) => kind === 'night'),
    };
  });
  const quickest = least(choices, ({ route }) => route.totalMin);
  const cheapest = least(choices, ({ totalEur }) => totalEur);
  return choices.map(({ roadsPriced, ...choice }) => ({
    ...choice,
    quickest: choice.route === quickest?.route,
    cheapest: choice.route === cheapest?.route && roadsPriced,
  }));
}

export interface CheaperCorridor extends Pick<
  CorridorChoice,
  'via' | 'gateIds'
> {
  savedEur: number;
  longerMin: number;
}

/** The cheapest corridor, if it saves enough for the time that it adds. */
export function cheaperCorridor(
  choices: CorridorChoice[],
): CheaperCorridor | null {
  const current = choices.find(choice => choice.current);
  const cheapest = choices.find(choice => choice.cheapest);
  if (!current || !cheapest) {
    return null;
  }
  const savedEur = addUp([current.totalEur, -cheapest.totalEur]);
  const longerMin = cheapest.route.totalMin - current.route.totalMin;
  const via = cheapest.via.filter(country => !current.via.includes(country));
  return savedEur >= WORTH_SAVING_EUR &&
    longerMin <= LONGEST_DETOUR_MIN &&
    via.length > 0
    ? { via, gateIds: cheapest.gateIds, savedEur, longerMin }
    : null;
}

// One way of a plan by each corridor, priced as it would be after switching.
import { least } from 'd3-array';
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
  /** Never one whose total lacks a price. */
  cheapest: boolean;
}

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
    const { totalEur, complete } = pricePlan(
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
    };
  });
  const quickest = least(choices, ({ route }) => route.totalMin);
  const cheapest = least(choices, ({ totalEur }) => totalEur);
  return choices.map(choice => ({
    ...choice,
    quickest: choice === quickest,
    cheapest: choice === cheapest && choice.complete,
  }));
}

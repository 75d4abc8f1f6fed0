// One way of a plan by each corridor, priced as it would be after switching.
import { greatest, least } from 'd3-array';
import { addUp } from '../costs/money';
import type { Way } from '../costs/trip';
import type { Country } from '../countries';
import { borderOf } from '../gates/gate';
import { adviseGates } from '../routes/advice';
import type { ScoredOption } from '../routes/scoring';
import type { Conditions } from './conditions';
import { adviceInputOf, bordersOf } from './gates';
import {
  itineraryOf,
  pricePlan,
  type Itineraries,
  type Itinerary,
} from './itinerary';
import type { Plan, Steering } from './plan';

export interface CorridorChoice {
  /** The countries that set it apart, to name it by. */
  via: Country[];
  /** Give this to the way to switch to the corridor. */
  steering: Steering;
  route: ScoredOption;
  /** Of the whole trip, since one vignette may serve both ways. */
  totalEur: number;
  complete: boolean;
  current: boolean;
  quickest: boolean;
  /** Only such totals can be compared. A night costs the same on every corridor. */
  roadsPriced: boolean;
  cheapest: boolean;
}

const WORTH_SAVING_EUR = 10;
const LONGEST_DETOUR_MIN = 60;

/** The driver's own gates stay where the corridor passes them. The rest are suggested. */
function steeringFor(
  corridor: ScoredOption,
  { course, chosenGateIds }: Itinerary,
): Steering {
  const borders = bordersOf(corridor);
  const gateIds = chosenGateIds.filter(id =>
    course.gates.some(
      gate => gate.id === id && borders.includes(borderOf(gate)),
    ),
  );
  return { gateIds, borders };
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
  const { corridors } = adviseGates(adviceInputOf(planned.course));
  const choices = corridors.flatMap(corridor => {
    const steering = steeringFor(corridor, planned);
    const switched = itineraryOf(
      way,
      planned.course,
      steering.gateIds,
      steering.borders,
    );
    if (!switched) {
      return [];
    }
    const { route } = switched;
    const { totalEur, complete, missing } = pricePlan(
      plan,
      { ...itineraries, [way]: switched },
      conditions,
    );
    const current = bordersOf(route).join() === bordersOf(planned.route).join();
    return {
      via: corridor.via,
      steering,
      route,
      totalEur,
      complete,
      current,
      roadsPriced: missing.every(({ kind }) => kind === 'night'),
    };
  });
  const quickest = least(choices, ({ route }) => route.totalMin);
  const cheapest = least(choices, ({ totalEur }) => totalEur);
  return choices.map(choice => ({
    ...choice,
    quickest: choice === quickest,
    cheapest: choice === cheapest && choice.roadsPriced,
  }));
}

export interface CheaperCorridor extends Pick<
  CorridorChoice,
  'via' | 'steering'
> {
  savedEur: number;
  longerMin: number;
}

/** The corridor that saves most without adding much time, if that is worth telling. */
export function cheaperCorridor(
  choices: CorridorChoice[],
): CheaperCorridor | null {
  const current = choices.find(choice => choice.current);
  if (!current) {
    return null;
  }
  const worthwhile = choices
    .filter(({ roadsPriced }) => roadsPriced)
    .map(({ via, steering, totalEur, route }) => ({
      via: via.filter(country => !current.via.includes(country)),
      steering,
      savedEur: addUp([current.totalEur, -totalEur]),
      longerMin: route.totalMin - current.route.totalMin,
    }))
    .filter(
      ({ via, savedEur, longerMin }) =>
        via.length > 0 &&
        savedEur >= WORTH_SAVING_EUR &&
        longerMin <= LONGEST_DETOUR_MIN,
    );
  return greatest(worthwhile, ({ savedEur }) => savedEur) ?? null;
}

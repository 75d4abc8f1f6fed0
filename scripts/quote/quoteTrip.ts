// Turns the command's options into a plan, and prices it as a phone would.
import type { Way } from '@kervan/domain/costs/trip';
import type { TripCost } from '@kervan/domain/costs/tripCost';
import type { Journey } from '@kervan/domain/routes/journey';
import type {
  FoundPlace,
  RoutingFailure,
} from '@kervan/domain/routes/requests';
import { checkDates } from '@kervan/domain/trips/checks';
import type { Conditions } from '@kervan/domain/trips/conditions';
import {
  itinerariesOf,
  pricePlan,
  type Itineraries,
} from '@kervan/domain/trips/itinerary';
import { journeyRequest } from '@kervan/domain/trips/journeys';
import { changeWay, newPlan, type Plan } from '@kervan/domain/trips/plan';
import { allowanceAt } from '@kervan/domain/waits/expectedWait';
import { bundledTariffs } from '../../backend/costs/catalogue';
import { bundledGates } from '../../backend/gates/catalogue';
import { openPlaces } from '../../backend/places/places';
import { openRouting } from '../../backend/routing/routing';
import { ensureRoads, GENERATED_DIR } from '../roads/ensureRoads';
import { gateIdOf, timeOf, vehicleOf, type QuoteOptions } from './options';

export interface Quote {
  itineraries: Itineraries;
  cost: TripCost;
}

const NO_JOURNEY: Record<RoutingFailure['reason'], string> = {
  samePlace: 'The trip ends where it begins',
  outsideArea: 'This place is off the road network',
  gateNotOnTheWay: 'This gate is not on the way',
  noRoute: 'There is no route',
};

const places = openPlaces(GENERATED_DIR);
const routing = openRouting(GENERATED_DIR);

async function findPlace(query: string): Promise<FoundPlace> {
  const [place] = await places.named(query);
  if (place) {
    return place;
  }
  const [similar] = await places.search({ query });
  const hint = similar ? ` Did you mean ${similar.label}?` : '';
  throw new Error(`No place called "${query}" is known.${hint}`);
}

async function planOf(options: QuoteOptions): Promise<Plan> {
  const gateIds = options.gate.map(gateIdOf);
  const plan = newPlan(
    {
      vehicle: vehicleOf(options),
      origin: await findPlace(options.from),
      destination: await findPlace(options.to),
    },
    timeOf(options.leave),
    options.back === undefined ? null : timeOf(options.back),
  );
  return changeWay(changeWay(plan, 'out', { gateIds }), 'back', { gateIds });
}

async function journeyOf(plan: Plan, way: Way): Promise<Journey> {
  const reply = await routing.planJourney(journeyRequest(plan, way));
  if (!reply.ok) {
    throw new Error(`${NO_JOURNEY[reply.reason]}: ${reply.subject}.`);
  }
  return reply.journey;
}

/** A past departure is allowed, so that an operator can check an old tariff. */
function refuseIfImpossible(
  plan: Plan,
  { out }: Itineraries,
  now: number,
): void {
  const offRoute = out.warnings.find(
    warning => warning.kind === 'gateOffRoute',
  );
  if (offRoute) {
    throw new Error(`${NO_JOURNEY.gateNotOnTheWay}: ${offRoute.gateId}.`);
  }
  const problems = checkDates(plan, {
    now,
    arrivalAt: out.timeline.arrival.at,
  });
  if (problems.back === 'returnBeforeArrival') {
    throw new Error('--back is before the arrival.');
  }
}

export async function quoteTrip(
  options: QuoteOptions,
  now: number,
): Promise<Quote> {
  await ensureRoads();
  const plan = await planOf(options);
  const journeys = {
    out: await journeyOf(plan, 'out'),
    back: plan.back && (await journeyOf(plan, 'back')),
  };
  const conditions: Conditions = {
    gates: bundledGates,
    waitAt: (gate, _direction, at) => allowanceAt(gate, at),
    passportsQualify: false,
    tariffs: bundledTariffs,
    now,
  };
  const itineraries = itinerariesOf(plan, journeys, conditions);
  if (!itineraries) {
    throw new Error(`${NO_JOURNEY.noRoute}.`);
  }
  refuseIfImpossible(plan, itineraries, now);
  return { itineraries, cost: pricePlan(plan, itineraries, conditions) };
}

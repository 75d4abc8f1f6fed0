import type {
  Answer,
  AnsweredTrip,
  Trip,
} from '@kervan/domain/assistant/answer';
import type { AskedTrip, QuestionOn } from '@kervan/domain/assistant/question';
import { instantFor, type When } from '@kervan/domain/assistant/when';
import { adviseGates } from '@kervan/domain/routes/advice';
import { legsOf, type Journey } from '@kervan/domain/routes/journey';
import {
  MAX_REQUIRED_GATES,
  type RoutingFailure,
} from '@kervan/domain/routes/requests';
import type { ScoredOption } from '@kervan/domain/routes/scoring';
import { placeOf } from '@kervan/domain/routes/stops';
import { failure } from '../routing/locate';
import { openRouteOf, positionOf, type Inquiry } from './inquiry';
import { readGates, readWaits } from './stored';

export class NoRoute extends Error {
  readonly failure: RoutingFailure;

  constructor(why: RoutingFailure) {
    super(`No route: ${why.reason}`);
    this.failure = why;
  }
}

/** It can appear in a routing failure, whatever the driver's language. */
const POSITION_LABEL = 'GPS';

export function tripOf(asked: AskedTrip, inquiry: Inquiry): Trip {
  if (asked === 'route') {
    return openRouteOf(inquiry);
  }
  return {
    origin:
      asked.origin === 'me'
        ? { ...positionOf(inquiry), label: POSITION_LABEL }
        : placeOf(asked.origin),
    destination: placeOf(asked.destination),
    stops: asked.stops.map(placeOf),
    gateIds: asked.gateIds,
  };
}

/** Only with the options that pass through the countries that were asked for. */
export async function journeyFor(
  trip: Trip,
  asked: AskedTrip,
  { routing, vehicle: { vehicleClass } }: Inquiry,
): Promise<Journey> {
  const reply = await routing.planJourney({ ...trip, vehicleClass });
  if (!reply.ok) {
    throw new NoRoute(reply);
  }
  const { journey } = reply;
  const viaCountries = asked === 'route' ? [] : asked.viaCountries;
  const options = journey.options.filter(option => {
    const stretches = legsOf(journey, option).flatMap(leg => leg.stretches);
    return viaCountries.every(via =>
      stretches.some(({ country }) => country === via),
    );
  });
  if (options.length === 0) {
    throw new NoRoute(failure('noRoute', trip.destination.label));
  }
  return { ...journey, options };
}

export async function gateConditions(journeys: Journey[], inquiry: Inquiry) {
  const gateIds = journeys
    .flatMap(({ legs }) => legs)
    .flatMap(leg => leg.crossing?.gateId ?? []);
  const [gates, { waitAt }] = await Promise.all([
    readGates(inquiry.db),
    readWaits([...new Set(gateIds)], inquiry),
  ]);
  return { gates, waitAt };
}

/** The trip as the planner would advise it. `departAt` is null for now. */
export async function advise(asked: AskedTrip, when: When, inquiry: Inquiry) {
  const { vehicle, passportsQualify, now } = inquiry;
  const trip = tripOf(asked, inquiry);
  const journey = await journeyFor(trip, asked, inquiry);
  const departAt = departureOf(journey, when, now);
  const advice = adviseGates({
    ...(await gateConditions([journey], inquiry)),
    journey,
    traveller: { ...vehicle, passportsQualify },
    departAt: departAt ?? now,
    leavingNow: departAt === null,
  });
  const { best } = advice;
  if (!best) {
    throw new NoRoute(failure('noRoute', trip.destination.label));
  }
  return { trip, journey, departAt, advice: { ...advice, best } };
}

/** On the clock of the country where the journey starts. */
export function departureOf(journey: Journey, when: When, now: number) {
  const [start] = journey.options
    .slice(0, 1)
    .flatMap(option => legsOf(journey, option))
    .flatMap(leg => leg.stretches);
  return start ? instantFor(when, start.country, now) : null;
}

export function withoutPosition(trip: Trip, asked: AskedTrip): AnsweredTrip {
  return asked !== 'route' && asked.origin === 'me'
    ? { ...trip, origin: null }
    : trip;
}

/** So that the planner opens this way, and not the one that it would advise. */
export function fixedTo({ visits }: ScoredOption, trip: Trip): Trip {
  const gateIds = visits
    .slice(0, MAX_REQUIRED_GATES)
    .map(({ gate }) => gate.id);
  return { ...trip, gateIds };
}

export async function answerRoute(
  { trip: asked, when, anyGate }: QuestionOn<'route'>,
  inquiry: Inquiry,
): Promise<Answer> {
  const route =
    inquiry.route && anyGate
      ? { ...inquiry.route, gateIds: [] }
      : inquiry.route;
  const { trip, departAt, advice } = await advise(asked, when, {
    ...inquiry,
    route,
  });
  const { best, reason, mayBeQuicker, lookAgainAt } = advice;
  const viaCountry = asked !== 'route' && asked.viaCountries.length > 0;
  return {
    kind: 'route',
    trip: withoutPosition(viaCountry ? fixedTo(best, trip) : trip, asked),
    departAt,
    advice: { best, reason, mayBeQuicker, lookAgainAt },
  };
}

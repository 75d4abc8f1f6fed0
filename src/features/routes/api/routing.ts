import { Refused } from '@kervan/domain/refusal';
import {
  planJourneyCall,
  planRouteCall,
  searchPlacesCall,
} from '@kervan/domain/routes/calls';
import type { Journey } from '@kervan/domain/routes/journey';
import type {
  FoundPlace,
  JourneyRequest,
  RouteRequest,
  RoutingFailure,
} from '@kervan/domain/routes/requests';
import type { Route } from '@kervan/domain/routes/route';
import type { Backend } from '../../../shared/services/backend';
import { callFunction } from '../../../shared/services/callFunction';

/** The server answered that there is no such route. `RoutingNotice` says why. */
export class Unroutable extends Refused {
  readonly failure: RoutingFailure;

  constructor(failure: RoutingFailure) {
    super('invalid');
    this.failure = failure;
  }
}

export async function fetchJourney(
  backend: Backend,
  request: JourneyRequest,
): Promise<Journey> {
  const reply = await callFunction(backend, planJourneyCall, request);
  if (!reply.ok) {
    throw new Unroutable(reply);
  }
  return reply.journey;
}

export async function fetchRoute(
  backend: Backend,
  request: RouteRequest,
): Promise<Route> {
  const reply = await callFunction(backend, planRouteCall, request);
  if (!reply.ok) {
    throw new Unroutable(reply);
  }
  return reply.route;
}

export function searchPlaces(
  backend: Backend,
  query: string,
): Promise<FoundPlace[]> {
  return callFunction(backend, searchPlacesCall, { query });
}

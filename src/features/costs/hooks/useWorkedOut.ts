import { useQueries } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Draft } from '@kervan/domain/trips/draft';
import { itinerariesOf, pricePlan } from '@kervan/domain/trips/itinerary';
import { journeyRequests } from '@kervan/domain/trips/journeys';
import type { Travel } from '@kervan/domain/trips/plan';
import { useServices } from '../../../shared/services/ServicesContext';
import { useGateConditions } from '../../routes/hooks/useGateConditions';
import { useTariffs } from '../../routes/hooks/useTariffs';
import { journeyQuery } from '../api/keptJourneys';

function useJourneys(travel: Travel | null) {
  const { backend } = useServices();
  const requests = travel ? journeyRequests(travel) : [];
  const queries = useQueries({
    queries: requests.map(request => journeyQuery(backend, request)),
  });
  const [out, back = null] = queries.map(({ data }) => data);
  const failed = queries.filter(({ error }) => error);
  return {
    journeys: useMemo(() => (out ? { out, back } : null), [out, back]),
    loading: queries.some(({ isPending }) => isPending),
    error: failed[0]?.error ?? null,
    retry: () => failed.forEach(({ refetch }) => refetch()),
  };
}

/** A draft's timelines and cost. Only a change of places or of vehicle class asks the server. */
export function useWorkedOut({
  origin,
  destination,
  out,
  back,
  vehicle,
  budget,
}: Draft) {
  const travel = useMemo(
    () => origin && destination && { origin, destination, out, back, vehicle },
    [origin, destination, out, back, vehicle],
  );
  const { journeys, ...roads } = useJourneys(travel);
  const { conditions, feed: waitsFeed } = useGateConditions(
    vehicle.vehicleClass,
  );
  const tariffsFeed = useTariffs();
  const tariffs = tariffsFeed.data;

  const itineraries = useMemo(
    () =>
      travel &&
      journeys &&
      conditions &&
      itinerariesOf(travel, journeys, {
        ...conditions,
        ...conditions.traveller,
      }),
    [travel, journeys, conditions],
  );
  const prices = useMemo(
    () => (tariffs && conditions ? { tariffs, now: conditions.now } : null),
    [tariffs, conditions],
  );
  const cost = useMemo(
    () =>
      itineraries &&
      prices &&
      pricePlan({ vehicle, budget }, itineraries, prices),
    [vehicle, budget, itineraries, prices],
  );

  return {
    itineraries,
    prices,
    cost,
    roads,
    feed: conditions ? tariffsFeed : waitsFeed,
  };
}
export type WorkedOut = ReturnType<typeof useWorkedOut>;

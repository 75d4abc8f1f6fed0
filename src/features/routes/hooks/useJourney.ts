import { skipToken, useQuery } from '@tanstack/react-query';
import type { Journey } from '@kervan/domain/routes/journey';
import type { JourneyRequest } from '@kervan/domain/routes/requests';
import { haveSamePlaces } from '@kervan/domain/routes/stops';
import { useServices } from '../../../shared/services/ServicesContext';
import { fetchJourney } from '../api/routing';

export interface JourneyResult {
  journey: Journey | null;
  loading: boolean;
  /** For `RoutingNotice`. */
  error: Error | null;
  retry(): void;
}

function answers(journey: Journey, request: JourneyRequest): boolean {
  return (
    journey.vehicleClass === request.vehicleClass &&
    haveSamePlaces(journey, request)
  );
}

/**
 * The journey for a request, or nothing for null. A journey that the phone has
 * kept stands in until the server answers, if it is for the same trip.
 */
export function useJourney(
  request: JourneyRequest | null,
  kept: Journey | null = null,
): JourneyResult {
  const { backend } = useServices();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['journey', request],
    queryFn: request ? () => fetchJourney(backend, request) : skipToken,
    staleTime: Infinity,
  });
  const journey =
    data ?? (request && kept && answers(kept, request) ? kept : null);
  return {
    journey,
    loading: !journey && isFetching,
    error: journey ? null : error,
    retry: () => refetch(),
  };
}

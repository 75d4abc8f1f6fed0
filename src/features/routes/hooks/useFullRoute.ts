import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { RouteRequest } from '@kervan/domain/routes/requests';
import { useServices } from '../../../shared/services/ServicesContext';
import { fetchRoute } from '../api/routing';

/** Fetches a route with its steps when told to. Show its error with `RoutingNotice`. */
export function useFullRoute() {
  const { backend } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (request: RouteRequest) =>
      queryClient.fetchQuery({
        queryKey: ['route', request],
        queryFn: () => fetchRoute(backend, request),
        staleTime: Infinity,
      }),
  });
}

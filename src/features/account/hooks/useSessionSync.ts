import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  clearPersonalCache,
  PERSONAL_FEEDS,
} from '../../../shared/services/feedCache';
import { useServices } from '../../../shared/services/ServicesContext';
import { logFailure } from '../../../shared/utils/log';
import { useSession } from '../../../store/session';
import { resetStores } from '../../../store/stores';
import { watchDriver } from '../api/auth';

function forgetDriver(queryClient: QueryClient): void {
  resetStores();
  queryClient.removeQueries({
    predicate: ({ queryKey }) => String(queryKey[0]).startsWith(PERSONAL_FEEDS),
  });
  clearPersonalCache().catch(logFailure("Clearing a driver's data"));
}

/** Keeps the session in step with Firebase, and clears the data of a driver who has gone. */
export function useSessionSync(): void {
  const { backend } = useServices();
  const queryClient = useQueryClient();
  useEffect(
    () =>
      watchDriver(backend, driver => {
        const before = useSession.getState().driver;
        if (before && before.id !== driver?.id) {
          forgetDriver(queryClient);
        }
        useSession.setState({ driver });
      }),
    [backend, queryClient],
  );
}

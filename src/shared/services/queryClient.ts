import {
  MutationCache,
  onlineManager,
  QueryCache,
  QueryClient,
} from '@tanstack/react-query';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import type { Services, Unsubscribe } from '../types/services';
import { logFailure } from '../utils/log';
import { refusalOf } from './failure';

/** Screens can only say that these went wrong, so the log keeps the cause. */
export function logUnexplained(error: unknown): void {
  if (refusalOf(error).reason === 'failed') {
    logFailure('A request')(error);
  }
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: logUnexplained }),
    mutationCache: new MutationCache({ onError: logUnexplained }),
    // Offline, a request fails at once and says so, instead of waiting unseen.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: true,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function followConnection({
  connection,
  backend,
}: Services): Unsubscribe {
  return connection.watch(online => {
    if (online && !onlineManager.isOnline()) {
      // On a phone Firestore cannot see the network, and would back off for a minute.
      disableNetwork(backend.db)
        .then(() => enableNetwork(backend.db))
        .catch(logFailure('Reconnecting'));
    }
    onlineManager.setOnline(online);
  });
}

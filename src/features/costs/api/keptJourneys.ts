// The roads under the driver's plans, kept on the phone so that a plan adds up
// offline. A journey is large, so each is a value of its own, written once.
import { queryOptions, type QueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import { journeySchema, type Journey } from '@kervan/domain/routes/journey';
import type { JourneyRequest } from '@kervan/domain/routes/requests';
import { DAY } from '@kervan/domain/time/units';
import type { Backend } from '../../../shared/services/backend';
import { logUnexplained } from '../../../shared/services/queryClient';
import {
  readStored,
  storage,
  storedKeys,
  writeStored,
} from '../../../shared/services/storage';
import { logFailure } from '../../../shared/utils/log';
import { fetchJourney } from '../../routes/api/routing';

const PREFIX = 'journeys/';
const FRESH_FOR = 7 * DAY;
const keptSchema = z.object({ journey: journeySchema, fetchedAt: z.number() });

const keyOf = (request: JourneyRequest) => PREFIX + JSON.stringify(request);

async function fetchAndKeep(
  backend: Backend,
  request: JourneyRequest,
): Promise<Journey> {
  const journey = await fetchJourney(backend, request);
  await writeStored(keyOf(request), { journey, fetchedAt: Date.now() }).catch(
    logFailure('Storing a journey'),
  );
  return journey;
}

async function keptOrFetched(
  backend: Backend,
  request: JourneyRequest,
): Promise<Journey> {
  const kept = await readStored(keyOf(request), keptSchema);
  if (!kept) {
    return fetchAndKeep(backend, request);
  }
  if (Date.now() - kept.fetchedAt > FRESH_FOR) {
    // For next time: on a weak signal, nobody should wait for it.
    fetchAndKeep(backend, request).catch(logUnexplained);
  }
  return kept.journey;
}

export function journeyQuery(backend: Backend, request: JourneyRequest) {
  return queryOptions({
    queryKey: [keyOf(request)],
    queryFn: () => keptOrFetched(backend, request),
    staleTime: Infinity,
  });
}

/** Leaves the phone with the journeys for these requests, and none that is not in use. */
export async function keepOnly(
  backend: Backend,
  client: QueryClient,
  requests: JourneyRequest[],
): Promise<void> {
  const wanted = requests.map(keyOf);
  const isOnScreen = (key: string) =>
    client
      .getQueryCache()
      .find({ queryKey: [key] })
      ?.isActive();
  const kept = await storedKeys(PREFIX);
  const unwanted = kept.filter(
    key => !wanted.includes(key) && !isOnScreen(key),
  );
  unwanted.forEach(key => client.removeQueries({ queryKey: [key] }));
  await storage.removeMany(unwanted);

  for (const request of requests) {
    if (!kept.includes(keyOf(request))) {
      await client.prefetchQuery(journeyQuery(backend, request));
    }
  }
}

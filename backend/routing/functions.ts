import type { CallableOptions } from 'firebase-functions/https';
import {
  listDetoursCall,
  planJourneyCall,
  planRouteCall,
  searchPlacesCall,
} from '@kervan/domain/routes/calls';
import { callable } from '../calls/callable';
import { openPlaces } from '../places/places';
import { DETOURS, readGenerated } from './generated';
import { openRouting } from './routing';

/** Each of the engine's four threads keeps its own cache of tiles. */
export const WITH_ENGINE: CallableOptions = { memory: '2GiB', concurrency: 8 };
const WITH_TOWNS: CallableOptions = { memory: '512MiB' };

export function routingFunctions(generatedDir: string) {
  const routing = openRouting(generatedDir);
  const places = openPlaces(generatedDir);
  return {
    planJourney: callable(planJourneyCall, routing.planJourney, WITH_ENGINE),
    planRoute: callable(planRouteCall, routing.planRoute, WITH_ENGINE),
    searchPlaces: callable(searchPlacesCall, places.search, WITH_TOWNS),
    listDetours: callable(listDetoursCall, () =>
      readGenerated(generatedDir, DETOURS),
    ),
  };
}

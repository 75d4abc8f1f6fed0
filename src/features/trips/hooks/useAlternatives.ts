import { useDeferredValue, useMemo } from 'react';
import type { Way } from '@kervan/domain/costs/trip';
import {
  compareCorridors,
  type CorridorChoice,
} from '@kervan/domain/trips/corridors';
import {
  departureAdvice,
  type BetterDeparture,
} from '@kervan/domain/trips/departureAdvice';
import type { Plan } from '@kervan/domain/trips/plan';
import { useLastKnown } from '../../../shared/hooks/useLastKnown';
import type { WorkedOut } from '../../costs/hooks/useWorkedOut';

export interface Alternatives {
  departures: BetterDeparture[];
  corridors: CorridorChoice[];
}

/**
 * Other times and corridors for one way. They take dozens of drives on paper,
 * so the total is drawn first.
 */
export function useAlternatives(
  plan: Plan,
  way: Way,
  { itineraries, prices, roads }: WorkedOut,
): Alternatives {
  const latest = useMemo(
    () => itineraries && prices && { plan, itineraries, prices },
    [plan, itineraries, prices],
  );
  const trip = useDeferredValue(useLastKnown(latest, roads.loading), null);
  return useMemo(
    () => ({
      departures: trip
        ? departureAdvice(trip.itineraries, way, trip.prices.now)
        : [],
      corridors: trip
        ? compareCorridors(trip.plan, trip.itineraries, way, trip.prices)
        : [],
    }),
    [trip, way],
  );
}

import { useEffect, useMemo } from 'react';
import { chooseRoute } from '@kervan/domain/routes/choice';
import { outlineOf } from '@kervan/domain/routes/outline';
import { routeRequestOf } from '@kervan/domain/routes/requests';
import type { RouteOutline } from '@kervan/domain/routes/route';
import { usePlanner, usePlannerRoads } from '../../../store/planner';
import { useSettings } from '../../../store/settings';
import { useGateConditions } from './useGateConditions';
import { useJourney } from './useJourney';

/** It asks for every gate, so that picking one needs no call, and keeps the reply for use offline. */
function usePlannedJourney() {
  const { origin, destination, stops } = usePlanner();
  const { journey: kept, saved } = usePlannerRoads();
  const vehicleClass = useSettings(({ vehicle }) => vehicle.vehicleClass);
  const result = useJourney(
    origin && destination && !saved
      ? { origin, destination, stops, vehicleClass, gateIds: [] }
      : null,
    kept,
  );
  const { journey } = result;
  useEffect(() => {
    if (journey && journey !== usePlannerRoads.getState().journey) {
      usePlannerRoads.setState({ journey });
    }
  }, [journey]);
  return result;
}

/** What the Map tab shows: a saved route as it is, or else the advice for leaving now. */
export function usePlannedRoute() {
  const requiredGateIds = usePlanner(({ gateIds }) => gateIds);
  const saved = usePlannerRoads(roads => roads.saved);
  const { conditions, feed } = useGateConditions(saved?.route.vehicleClass);
  const { journey, ...progress } = usePlannedJourney();

  const choice = useMemo(
    () =>
      journey &&
      conditions &&
      chooseRoute({
        ...conditions,
        journey,
        departAt: conditions.now,
        leavingNow: true,
        requiredGateIds,
      }),
    [journey, conditions, requiredGateIds],
  );
  const option = choice?.advice.best?.option ?? null;
  const advised = useMemo(
    () => journey && option && outlineOf(journey, option),
    [journey, option],
  );
  const outline: RouteOutline | null = saved?.route ?? advised;

  return {
    ...progress,
    conditions,
    feed,
    journey,
    choice,
    saved,
    outline,
    /** For the advised route in full. */
    request: journey && option && routeRequestOf(journey, option),
  };
}
export type PlannedRoute = ReturnType<typeof usePlannedRoute>;

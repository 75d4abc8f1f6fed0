// What the Map tab shows. Other features fill it through the functions here,
// and then open the tab.
import { z } from 'zod';
import { gateIdSchema } from '@kervan/domain/gates/gate';
import { placeSchema, type Place } from '@kervan/domain/geo';
import { journeySchema, type Journey } from '@kervan/domain/routes/journey';
import { MAX_STOPS } from '@kervan/domain/routes/requests';
import {
  savedRouteSchema,
  type SavedRoute,
} from '@kervan/domain/routes/savedRoute';
import {
  isSamePlace,
  placeOf,
  stopsBefore,
  withStop,
  type Waypoints,
} from '@kervan/domain/routes/stops';
import { createPhoneStore } from './phoneStore';

const formSchema = z.object({
  origin: placeSchema.nullable(),
  destination: placeSchema.nullable(),
  stops: z.array(placeSchema),
  /** The gates that the driver insists on. */
  gateIds: z.array(gateIdSchema),
});
export type PlannerForm = z.infer<typeof formSchema>;

export const usePlanner = createPhoneStore('planner', formSchema, {
  origin: null,
  destination: null,
  stops: [],
  gateIds: [],
});

/** What the planner shows without a server. It is large, so it is stored apart from the form. */
export const usePlannerRoads = createPhoneStore(
  'plannerRoads',
  z.object({
    journey: journeySchema.nullable(),
    /** Shown in place of the advice, until the form changes. */
    saved: savedRouteSchema.nullable(),
  }),
  { journey: null, saved: null },
);

export function changePlanner(changes: Partial<PlannerForm>): void {
  usePlanner.setState(changes);
  if (usePlannerRoads.getState().saved) {
    usePlannerRoads.setState({ saved: null });
  }
}

interface Trip extends Waypoints {
  gateIds: string[];
  /** With it, the route opens offline. */
  journey?: Journey;
}

export function openInPlanner(trip: Trip): void {
  changePlanner({
    origin: placeOf(trip.origin),
    destination: placeOf(trip.destination),
    stops: trip.stops.map(placeOf),
    gateIds: trip.gateIds,
  });
  if (trip.journey) {
    usePlannerRoads.setState({ journey: trip.journey });
  }
}

export function openSavedRoute(saved: SavedRoute): void {
  openInPlanner({
    ...saved.route,
    gateIds: saved.gateId ? [saved.gateId] : [],
  });
  usePlannerRoads.setState({ saved });
}

/** Moves the start to a place on the way, and drops the stops behind it. */
export function planOnFrom(here: Place): void {
  const { origin, destination, stops } = usePlanner.getState();
  const passed =
    origin && destination
      ? stopsBefore({ origin, destination, stops }, here)
      : 0;
  changePlanner({ origin: here, stops: stops.slice(passed) });
}

export type StopOutcome = 'added' | 'alreadyThere' | 'tooMany';

/** Without both ends yet, the stop waits in the form for them. */
export function addPlannerStop(place: Place): StopOutcome {
  const { origin, destination, stops } = usePlanner.getState();
  const stop = placeOf(place);
  if (
    [origin, ...stops, destination].some(
      other => other && isSamePlace(other, stop),
    )
  ) {
    return 'alreadyThere';
  }
  if (stops.length >= MAX_STOPS) {
    return 'tooMany';
  }
  changePlanner({
    stops:
      origin && destination
        ? withStop({ origin, destination, stops }, stop)
        : [...stops, stop],
  });
  return 'added';
}

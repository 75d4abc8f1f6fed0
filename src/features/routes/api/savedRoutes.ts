import {
  savedRouteSchema,
  type SavedRoute,
} from '@kervan/domain/routes/savedRoute';
import type { OwnDocument } from '../../../shared/hooks/useOwnDocuments';
import { ownCollection } from '../../../shared/services/ownDocuments/ownCollection';
import { usePlannerRoads } from '../../../store/planner';

export const savedRoutes = ownCollection('routes', savedRouteSchema);

/** The planner holds a copy of the route that is open on the map. */
function replaceOnMap(before: SavedRoute, saved: SavedRoute | null): void {
  if (usePlannerRoads.getState().saved?.createdAt === before.createdAt) {
    usePlannerRoads.setState({ saved });
  }
}

export async function renameRoute(
  { id, value }: OwnDocument<SavedRoute>,
  name: string,
): Promise<void> {
  const renamed = { ...value, name };
  await savedRoutes.save(id, renamed);
  replaceOnMap(value, renamed);
}

export async function deleteRoute({
  id,
  value,
}: OwnDocument<SavedRoute>): Promise<void> {
  await savedRoutes.remove(id);
  replaceOnMap(value, null);
}

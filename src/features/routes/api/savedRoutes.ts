import { savedRouteSchema } from '@kervan/domain/routes/savedRoute';
import { ownCollection } from '../../../shared/services/ownDocuments/ownCollection';

export const savedRoutes = ownCollection('routes', savedRouteSchema);

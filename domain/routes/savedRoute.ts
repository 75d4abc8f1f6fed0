import { z } from 'zod';
import { gateIdSchema } from '../gates/gate';
import { textUpTo } from '../input/text';
import { routeSchema } from './route';

export const MAX_ROUTE_NAME_LENGTH = 80;

/** Stored under users/{userId}/routes, with all that it takes to open offline. */
export const savedRouteSchema = z.object({
  name: textUpTo(MAX_ROUTE_NAME_LENGTH).min(1),
  /** The gate that the driver asked for, if any. */
  gateId: gateIdSchema.nullable(),
  route: routeSchema,
  createdAt: z.int(),
});
export type SavedRoute = z.infer<typeof savedRouteSchema>;

import { z } from 'zod';
import { gateIdSchema } from '../gates/gate';
import { routeSchema } from './route';

export const MAX_ROUTE_NAME_LENGTH = 80;

export const routeNameSchema = z
  .string()
  .trim()
  .min(1)
  .max(MAX_ROUTE_NAME_LENGTH);

/** Stored under users/{userId}/routes, with all that it takes to open offline. */
export const savedRouteSchema = z.object({
  name: routeNameSchema,
  /** The gate that the driver asked for, if any. */
  gateId: gateIdSchema.nullable(),
  route: routeSchema,
  createdAt: z.int(),
});
export type SavedRoute = z.infer<typeof savedRouteSchema>;

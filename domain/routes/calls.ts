import { z } from 'zod';
import { detourSchema } from './detour';
import {
  foundPlaceSchema,
  journeyReplySchema,
  journeyRequestSchema,
  placeSearchSchema,
  routeReplySchema,
  routeRequestSchema,
} from './requests';

export const planJourneyCall = {
  name: 'planJourney',
  request: journeyRequestSchema,
  reply: journeyReplySchema,
};

export const planRouteCall = {
  name: 'planRoute',
  request: routeRequestSchema,
  reply: routeReplySchema,
};

export const searchPlacesCall = {
  name: 'searchPlaces',
  request: placeSearchSchema,
  reply: z.array(foundPlaceSchema),
};

export const listDetoursCall = {
  name: 'listDetours',
  request: z.null(),
  reply: z.array(detourSchema),
};

import type { Tour } from '../Visit';
import { account } from './account';
import { borders, queue } from './borders';
import { chat, moderation, tips } from './community';
import { trips } from './trips';
import { planner, savedRoutes } from './routes';

export const TOURS: Record<string, Tour> = {
  account,
  borders,
  queue,
  planner,
  savedRoutes,
  chat,
  tips,
  moderation,
  trips,
};

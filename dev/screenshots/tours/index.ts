import type { Tour } from '../Visit';
import { account } from './account';
import { assistant, assistantLimits } from './assistant';
import { borders, queue } from './borders';
import { chat, moderation, tips } from './community';
import { costs } from './costs';
import { premium } from './premium';
import { betterGate, navigation, streets } from './navigation';
import { trips } from './trips';
import { planner, savedRoutes } from './routes';
import { weather } from './weather';

export const TOURS: Record<string, Tour> = {
  account,
  assistant,
  assistantLimits,
  borders,
  queue,
  planner,
  savedRoutes,
  costs,
  premium,
  weather,
  navigation,
  betterGate,
  streets,
  chat,
  tips,
  moderation,
  trips,
};

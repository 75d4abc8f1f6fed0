import type { en } from '../en';
import account from './account.json';
import assistant from './assistant.json';
import borders from './borders.json';
import common from './common.json';
import community from './community.json';
import costs from './costs.json';
import navigation from './navigation.json';
import routes from './routes.json';
import premium from './premium.json';
import trips from './trips.json';
import weather from './weather.json';
import moderation from './moderation.json';

export const de: typeof en = {
  ...common,
  account,
  assistant,
  borders,
  routes,
  community,
  costs,
  navigation,
  premium,
  trips,
  weather,
  moderation,
};

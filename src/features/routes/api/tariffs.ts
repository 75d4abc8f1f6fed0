import { collection } from 'firebase/firestore';
import { COUNTRY_COSTS, countryCostSchema } from '@kervan/domain/costs/tariff';
import { listFeed } from '../../../shared/services/feed';

export const countryCostsFeed = listFeed({
  key: COUNTRY_COSTS,
  schema: countryCostSchema,
  stored: true,
  source: db => collection(db, COUNTRY_COSTS),
});

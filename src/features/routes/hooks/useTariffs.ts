import { useMemo } from 'react';
import { tariffsOf, type Tariffs } from '@kervan/domain/costs/tariff';
import { useFeed, type FeedResult } from '../../../shared/hooks/useFeed';
import { countryCostsFeed } from '../api/tariffs';

/** Every country's prices. They are kept on the phone, to be read offline. */
export function useTariffs(): FeedResult<Tariffs> {
  const { data: countryCosts, ...feed } = useFeed(countryCostsFeed);
  const data = useMemo(
    () => countryCosts && tariffsOf(countryCosts),
    [countryCosts],
  );
  return { ...feed, data };
}

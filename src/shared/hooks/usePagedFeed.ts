import { useState } from 'react';
import type { Feed } from '../services/feed';
import { useFeed } from './useFeed';

/**
 * A list that grows a page at a time, and stays live as a whole. Give the
 * component a new `key` to start another list.
 */
export function usePagedFeed<Item>(
  feedOf: (count: number) => Feed<Item[]>,
  pageSize: number,
) {
  const [alreadyShown, setAlreadyShown] = useState<Item[]>([]);
  const count = alreadyShown.length + pageSize;
  const feed = useFeed(feedOf(count));
  const items = feed.data ?? alreadyShown;
  return {
    feed,
    items,
    showMore:
      items.length === count && !feed.offline
        ? () => setAlreadyShown(items)
        : null,
  };
}

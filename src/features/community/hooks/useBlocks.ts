import { useFeed } from '../../../shared/hooks/useFeed';
import { useDriverId } from '../../../store/session';
import { addBlock, blocksFeed, removeBlock } from '../api/blocks';
import { useOwnWrite } from './useOwnWrite';

export function useBlocks() {
  const driverId = useDriverId();
  return useFeed(driverId ? blocksFeed(driverId) : null);
}

export function useWithoutBlocked<Post extends { userId: string | null }>(
  posts: Post[],
): Post[] {
  const blocks = useBlocks().data ?? [];
  return posts.filter(
    ({ userId }) => !blocks.some(({ blockedId }) => blockedId === userId),
  );
}

export const useBlock = () => useOwnWrite(addBlock);
export const useUnblock = () => useOwnWrite(removeBlock);

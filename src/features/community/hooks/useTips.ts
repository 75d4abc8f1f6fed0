import { useMutation } from '@tanstack/react-query';
import {
  tipPayloadSchema,
  type Tip,
  type TipPayload,
} from '@kervan/domain/community/tip';
import { Refused } from '@kervan/domain/refusal';
import { useFeed } from '../../../shared/hooks/useFeed';
import { post, useOutbox } from '../../../shared/hooks/useOutbox';
import { usePagedFeed } from '../../../shared/hooks/usePagedFeed';
import { EMPTY_TIP, setTipDraft } from '../../../store/drafts';
import { useDriverId } from '../../../store/session';
import { TIPS_A_PAGE, tipsFeed, upvote, votesFeed } from '../api/tips';
import { useWithoutBlocked } from './useBlocks';
import { useBan } from './useBan';
import { useOwnWrite } from './useOwnWrite';
import { useUnpublished } from './useUnpublished';

export function useTips() {
  const { feed, items, showMore } = usePagedFeed(tipsFeed, TIPS_A_PAGE);
  const unpublished = useUnpublished(useOutbox('tip', tipPayloadSchema), feed);
  return { feed, tips: useWithoutBlocked(items), unpublished, showMore };
}

export function usePostTip() {
  return useMutation({
    mutationFn: (tip: TipPayload) => post('tip', tip),
    onSuccess: () => setTipDraft(EMPTY_TIP),
  });
}

/** The driver's own vote shows at once, before the server has counted it. */
export function useUpvote(tip: Tip) {
  const driverId = useDriverId();
  const ban = useBan();
  const votes = useFeed(driverId ? votesFeed(driverId) : null);
  const vote = votes.data?.find(({ id }) => id === tip.id);
  const voting = useOwnWrite(async (backend, userId, tipId: string) => {
    if (ban) {
      throw new Refused(ban.reason, ban.until);
    }
    await upvote(backend, userId, tipId);
  });
  return {
    voted: vote !== undefined,
    upvotes: tip.upvotes + (vote?.counted === false ? 1 : 0),
    cast: () => voting.mutate(tip.id),
  };
}

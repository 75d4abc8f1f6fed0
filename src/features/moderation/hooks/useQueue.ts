import { useMutation, useQuery } from '@tanstack/react-query';
import type { Decision } from '@kervan/domain/moderation/decision';
import type { Target } from '@kervan/domain/moderation/target';
import { useFeed } from '../../../shared/hooks/useFeed';
import { usePagedFeed } from '../../../shared/hooks/usePagedFeed';
import { askServer } from '../../../shared/services/failure';
import { useServices } from '../../../shared/services/ServicesContext';
import {
  decide,
  newestReportsFeed,
  postFeed,
  POSTS_A_PAGE,
  queueFeed,
  renewToken,
} from '../api/queue';

export function useModeratorToken() {
  const { backend } = useServices();
  return useQuery({
    queryKey: ['moderatorToken'],
    queryFn: () => askServer(() => renewToken(backend)),
    gcTime: 0,
  });
}

export function useQueue(waiting: boolean) {
  return usePagedFeed(count => queueFeed(waiting, count), POSTS_A_PAGE);
}

export function useNewestReports() {
  return usePagedFeed(newestReportsFeed, POSTS_A_PAGE);
}

export function usePost(target: Target) {
  return useFeed(postFeed(target));
}

/** `onSuccess` runs even if the decision has taken its card out of the list. */
export function useDecision(onSuccess?: () => void) {
  const { backend } = useServices();
  return useMutation({
    mutationFn: (decision: Decision) => decide(backend, decision),
    onSuccess,
  });
}

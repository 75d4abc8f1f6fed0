import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { isComplete } from '@kervan/domain/trips/draft';
import { journeyRequests } from '@kervan/domain/trips/journeys';
import { useFeed } from '../../../shared/hooks/useFeed';
import { useOnline } from '../../../shared/hooks/useOnline';
import { useServices } from '../../../shared/services/ServicesContext';
import { logFailure } from '../../../shared/utils/log';
import { usePlanDrafts } from '../../../store/planDrafts';
import { useQuote } from '../../../store/quote';
import { keepOnly } from '../../costs/api/keptJourneys';
import { countryCostsFeed } from '../../routes/api/tariffs';
import { usePlans } from './usePlans';

/** Has every plan ready for use offline, also one that was made on another phone. */
export function useKeptJourneys(): void {
  const { backend } = useServices();
  const client = useQueryClient();
  const online = useOnline();
  const { plans, known } = usePlans();
  // Following the tariffs is what stores them.
  useFeed(plans.length > 0 ? countryCostsFeed : null);

  useEffect(() => {
    if (known) {
      const drafts = [
        ...Object.values(usePlanDrafts.getState()),
        useQuote.getState().draft,
      ]
        .filter(draft => draft !== null)
        .filter(isComplete);
      const requests = [...plans.map(({ value }) => value), ...drafts].flatMap(
        journeyRequests,
      );
      keepOnly(backend, client, requests).catch(
        logFailure("Keeping the plans' journeys"),
      );
    }
  }, [backend, client, plans, known, online]);
}

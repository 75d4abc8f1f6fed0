import { queryOptions, useQuery } from '@tanstack/react-query';
import { MINUTE } from '@kervan/domain/time/units';
import { useServices } from '../../../shared/services/ServicesContext';
import { installId } from '../../../store/assistant';
import { useDriverId } from '../../../store/session';
import { useProfile } from '../../account/hooks/useProfile';
import { fetchQuota } from '../api/assistant';

export function useQuotaQuery() {
  const { backend } = useServices();
  const driverId = useDriverId();
  const premium = useProfile().data?.premium ?? false;
  return queryOptions({
    queryKey: ['assistantQuota', driverId, premium],
    queryFn: () => fetchQuota(backend, driverId ? null : installId()),
    refetchInterval: ({ state: { data: quota } }) =>
      quota ? Math.max(MINUTE, quota.resetsAt - Date.now()) : false,
  });
}

/** Undefined until the server has said; null without a limit. */
export function useQuota() {
  return useQuery(useQuotaQuery()).data;
}

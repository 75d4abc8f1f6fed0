import {
  onlineManager,
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { Refused } from '@kervan/domain/refusal';
import { SECOND } from '@kervan/domain/time/units';
import { useServices } from '../../../shared/services/ServicesContext';
import { requireDriverId } from '../../../store/session';
import { buyPremium, fetchProducts, restorePremium } from '../api/purchases';
import { UNFINISHED_PURCHASE } from './usePurchaseSync';

export function useProducts() {
  const services = useServices();
  return useQuery({
    queryKey: ['products'],
    queryFn: () => fetchProducts(services),
  });
}

export function usePurchase() {
  const services = useServices();
  const queryClient = useQueryClient();
  const mutationKey = ['purchase'];
  const { mutate, error, reset } = useMutation({
    mutationKey,
    gcTime: SECOND,
    mutationFn: async (productId: string) => {
      if (!onlineManager.isOnline()) {
        throw new Refused('offline');
      }
      await buyPremium(services, productId, requireDriverId());
    },
    onError() {
      // Not awaited: it retries for as long as the server is away.
      void queryClient.invalidateQueries({ queryKey: [UNFINISHED_PURCHASE] });
    },
  });
  // A purchase outlives the paywall that began it.
  const [pendingSince = null] = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: mutation => mutation.state.submittedAt,
  });
  return { buy: mutate, pendingSince, error, reset };
}

export function useRestore() {
  const services = useServices();
  return useMutation({ mutationFn: () => restorePremium(services) });
}

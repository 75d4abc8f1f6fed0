import { skipToken, useQuery } from '@tanstack/react-query';
import { refusalOf } from '../../../shared/services/failure';
import { useServices } from '../../../shared/services/ServicesContext';
import { useDriverId } from '../../../store/session';
import { useProfile } from '../../account/hooks/useProfile';
import { finishPurchase } from '../api/purchases';

export const UNFINISHED_PURCHASE = 'unfinishedPurchase';

/** Keeps showing the server a purchase that was paid for, until it has answered. */
export function usePurchaseSync(): void {
  const services = useServices();
  const driverId = useDriverId();
  const lacksPremium = useProfile().data?.premium === false;
  useQuery({
    queryKey: [UNFINISHED_PURCHASE, driverId],
    queryFn:
      driverId !== null && lacksPremium
        ? () => finishPurchase(services, driverId).then(() => null)
        : skipToken,
    retry: (_tries, error) => refusalOf(error).reason === 'purchaseUnconfirmed',
    gcTime: 0,
  });
}

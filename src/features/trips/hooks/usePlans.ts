import { FREE_PLANS } from '@kervan/domain/trips/savedPlan';
import { useOwnDocuments } from '../../../shared/hooks/useOwnDocuments';
import { useDriverId } from '../../../store/session';
import { useProfile } from '../../account/hooks/useProfile';
import { savedPlans } from '../api/plans';

/** The driver's saved plans. A guest has none. */
export function usePlans() {
  const { documents: plans, feed } = useOwnDocuments(savedPlans);
  const premium = useProfile().data?.premium ?? false;
  const guest = useDriverId() === null;
  return {
    plans,
    feed,
    /** False until the list has been read, from the phone or the server. */
    known: guest || feed.data !== undefined,
    mayAdd: premium || plans.length < FREE_PLANS,
    overLimit: !premium && plans.length > FREE_PLANS,
  };
}

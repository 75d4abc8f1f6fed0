import { usePreferenceSync } from '../features/account/hooks/usePreferenceSync';
import { usePush } from '../features/account/hooks/usePush';
import { useSessionSync } from '../features/account/hooks/useSessionSync';
import { useQueueTiming } from '../features/borders/hooks/useQueueTiming';
import { savedRoutes } from '../features/routes/api/savedRoutes';
import { usePurchaseSync } from '../features/premium/hooks/usePurchaseSync';
import { savedPlans } from '../features/trips/api/plans';
import { useKeptJourneys } from '../features/trips/hooks/useKeptJourneys';
import { useTripReminders } from '../features/trips/hooks/useTripReminders';
import { Guide } from '../features/navigation/components/Guide';
import { useOutboxSender } from '../shared/services/outbox/useOutboxSender';
import { useChangeSender } from '../shared/services/ownDocuments/useChangeSender';

/** What goes on whichever screen is open. */
export function BackgroundWork() {
  useSessionSync();
  usePreferenceSync();
  usePurchaseSync();
  usePush();
  useOutboxSender();
  useChangeSender([savedRoutes, savedPlans]);
  useQueueTiming();
  useKeptJourneys();
  useTripReminders();
  return <Guide />;
}

import { usePreferenceSync } from '../features/account/hooks/usePreferenceSync';
import { useSessionSync } from '../features/account/hooks/useSessionSync';
import { useQueueTiming } from '../features/borders/hooks/useQueueTiming';
import { useOutboxSender } from '../shared/services/outbox/useOutboxSender';

/** What goes on whichever screen is open. */
export function BackgroundWork() {
  useSessionSync();
  usePreferenceSync();
  useOutboxSender();
  useQueueTiming();
  return null;
}

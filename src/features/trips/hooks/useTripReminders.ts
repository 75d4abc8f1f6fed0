import { useEffect } from 'react';
import { reminderAt } from '@kervan/domain/trips/savedPlan';
import { useWords } from '../../../shared/hooks/useWords';
import { useServices } from '../../../shared/services/ServicesContext';
import { logFailure } from '../../../shared/utils/log';
import { useSettings } from '../../../store/settings';
import { planTitle } from '../utils/planWords';
import { usePlans } from './usePlans';

/** Keeps one reminder for each saved plan, unless the driver has switched them off. */
export function useTripReminders(): void {
  const { reminders } = useServices();
  const words = useWords();
  const { plans, known } = usePlans();
  const muted = useSettings(({ mutedAlerts }) =>
    mutedAlerts.includes('tripReminder'),
  );

  useEffect(() => {
    if (!known) {
      return;
    }
    const toCome = plans
      .map(({ id, value: plan }) => ({
        id,
        at: reminderAt(plan),
        title: words.t('trips.reminder.title', {
          trip: planTitle(plan, words),
        }),
        body: words.t('trips.reminder.body'),
      }))
      .filter(({ at }) => at > Date.now());
    reminders
      .replaceAll(muted ? [] : toCome)
      .catch(logFailure('Setting reminders'));
  }, [reminders, words, plans, known, muted]);
}

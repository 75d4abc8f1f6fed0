import { SwitchRow } from '../../../shared/components/SwitchRow';
import { useWords } from '../../../shared/hooks/useWords';
import { setPreferences, useSettings } from '../../../store/settings';

export function ReminderSwitch() {
  const { t } = useWords();
  const muted = useSettings(({ mutedAlerts }) => mutedAlerts);
  const others = muted.filter(alert => alert !== 'tripReminder');
  return (
    <SwitchRow
      icon="bell-outline"
      title={t('trips.reminder.switch')}
      detail={t('trips.reminder.detail')}
      value={!muted.includes('tripReminder')}
      onChange={on =>
        setPreferences({
          mutedAlerts: on ? others : [...others, 'tripReminder'],
        })
      }
    />
  );
}

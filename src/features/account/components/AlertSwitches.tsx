import { alertSchema, type Alert } from '@kervan/domain/accounts/profile';
import { RowsCard } from '../../../shared/components/Card';
import { SwitchRow } from '../../../shared/components/SwitchRow';
import { useWords } from '../../../shared/hooks/useWords';
import { setPreferences, useSettings } from '../../../store/settings';

export function AlertSwitches() {
  const { t } = useWords();
  const muted = useSettings(({ mutedAlerts }) => mutedAlerts);

  function setWanted(alert: Alert, wanted: boolean) {
    setPreferences({
      mutedAlerts: wanted
        ? muted.filter(other => other !== alert)
        : [...muted, alert],
    });
  }

  return (
    <RowsCard>
      {alertSchema.options.map(alert => (
        <SwitchRow
          key={alert}
          title={t(`account.alerts.${alert}`)}
          value={!muted.includes(alert)}
          onChange={wanted => setWanted(alert, wanted)}
        />
      ))}
    </RowsCard>
  );
}

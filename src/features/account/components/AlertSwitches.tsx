import { alertSchema } from '@kervan/domain/accounts/profile';
import { AlertSwitch } from '../../../shared/components/AlertSwitch';
import { RowsCard } from '../../../shared/components/Card';
import { useWords } from '../../../shared/hooks/useWords';

export function AlertSwitches() {
  const { t } = useWords();
  return (
    <RowsCard>
      {alertSchema.options.map(alert => (
        <AlertSwitch
          key={alert}
          alert={alert}
          title={t(`account.alerts.${alert}`)}
        />
      ))}
    </RowsCard>
  );
}

import type { ComponentProps } from 'react';
import type { Alert } from '@kervan/domain/accounts/profile';
import { setPreferences, useSettings } from '../../store/settings';
import { SwitchRow } from './SwitchRow';

type Props = Omit<ComponentProps<typeof SwitchRow>, 'value' | 'onChange'> & {
  alert: Alert;
};

/** Turns one kind of notification on or off. */
export function AlertSwitch({ alert, ...row }: Props) {
  const muted = useSettings(({ mutedAlerts }) => mutedAlerts);
  const others = muted.filter(other => other !== alert);
  return (
    <SwitchRow
      {...row}
      value={!muted.includes(alert)}
      onChange={on =>
        setPreferences({ mutedAlerts: on ? others : [...others, alert] })
      }
    />
  );
}

import { useCallback } from 'react';
import type { Alert } from '@kervan/domain/accounts/profile';
import { useSettings } from '../../store/settings';
import { useServices } from '../services/ServicesContext';
import type { PushMessage } from '../types/services';
import { logFailure } from '../utils/log';

/** Shows a notification, unless the driver has switched that kind off. */
export function useAlert(alert: Alert): (message: PushMessage) => void {
  const { push } = useServices();
  return useCallback(
    message => {
      if (!useSettings.getState().mutedAlerts.includes(alert)) {
        push.show(message).catch(logFailure('Showing a notification'));
      }
    },
    [alert, push],
  );
}

import { useEffect } from 'react';
import { useAlert } from '../../../shared/hooks/useAlert';
import { useServices } from '../../../shared/services/ServicesContext';
import { logFailure } from '../../../shared/utils/log';
import { useDriverId } from '../../../store/session';

/** Registers a driver who signs in, and shows the messages that come in. */
export function usePush(): void {
  const { push } = useServices();
  const driverId = useDriverId();
  const alert = useAlert('messages');

  useEffect(() => {
    if (driverId) {
      push.register(driverId).catch(logFailure('Registering for push'));
    }
  }, [push, driverId]);

  useEffect(() => push.onMessage(alert), [push, alert]);
}

import type { PushService } from '../shared/types/services';
import { showAlert } from './notifications';

/** Kervan has no push vendor: there is nobody to register with, and no message comes in. */
export const localPush: PushService = {
  register: async () => {},
  onMessage: () => () => {},
  show: showAlert,
};

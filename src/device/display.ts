import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import type { DisplayService } from '../shared/types/services';

export const display: DisplayService = {
  keepAwake() {
    activateKeepAwake();
    return deactivateKeepAwake;
  },
};

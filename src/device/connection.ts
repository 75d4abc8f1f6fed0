import NetInfo from '@react-native-community/netinfo';
import type { ConnectionService } from '../shared/types/services';

// NetInfo would otherwise probe a Google address. Firestore already tells us
// whether our own server can be reached.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connection: ConnectionService = {
  watch: onChange =>
    NetInfo.addEventListener(({ isConnected }) =>
      onChange(isConnected !== false),
    ),
};

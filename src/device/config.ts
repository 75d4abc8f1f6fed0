import Config from 'react-native-config';
import type { BackendSettings } from '../shared/services/backend';
import { readSettings } from '../shared/services/buildSettings';

/** From .env, read when the app is built. */
export function backendSettings(): BackendSettings {
  return readSettings(Config);
}

import { Linking } from 'react-native';
import { logFailure } from './log';

export function openLink(url: string): void {
  Linking.openURL(url).catch(logFailure(`Opening ${url}`));
}

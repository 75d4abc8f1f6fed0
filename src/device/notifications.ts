import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  type Notification,
  type NotificationAndroid,
} from '@notifee/react-native';
import { AppState } from 'react-native';
import { i18n } from '../i18n';
import type { PushMessage } from '../shared/types/services';

/** Asked in the background, Android would answer only once the app is opened. */
export async function askToNotify(): Promise<void> {
  if (AppState.currentState === 'active') {
    await notifee.requestPermission();
  }
}

async function inChannel(
  id: 'alerts' | 'ongoing',
  importance: AndroidImportance,
): Promise<NotificationAndroid> {
  return {
    channelId: await notifee.createChannel({
      id,
      name: i18n.t(`notifications.${id}`),
      importance,
    }),
    smallIcon: 'ic_notification',
    pressAction: { id: 'default' },
  };
}

/** A notification that asks for attention, now or at a set time. */
export async function alertFor(message: PushMessage): Promise<Notification> {
  await askToNotify();
  return {
    ...message,
    android: await inChannel('alerts', AndroidImportance.HIGH),
  };
}

export async function showAlert(message: PushMessage): Promise<void> {
  await notifee.displayNotification(await alertFor(message));
}

/** Neither has a task of its own: the service keeps the app alive, and a tap opens it. */
export function registerNotificationTasks(): void {
  notifee.onBackgroundEvent(async () => {});
  notifee.registerForegroundService(() => new Promise(() => {}));
}

export async function startForegroundService(
  notice: PushMessage,
): Promise<void> {
  await notifee.displayNotification({
    ...notice,
    id: 'ongoing',
    android: {
      ...(await inChannel('ongoing', AndroidImportance.LOW)),
      ongoing: true,
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
      ],
    },
  });
}

export function stopForegroundService(): Promise<void> {
  return notifee.stopForegroundService();
}

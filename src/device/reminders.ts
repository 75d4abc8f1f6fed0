import notifee, { TriggerType } from '@notifee/react-native';
import type { Reminder, ReminderService } from '../shared/types/reminders';
import { alertFor } from './notifications';

async function schedule(wanted: Reminder[]): Promise<void> {
  await notifee.cancelTriggerNotifications();
  for (const { id, at, ...message } of wanted) {
    // Without `alarmManager` it may come some minutes late, but needs no
    // permission for exact alarms.
    await notifee.createTriggerNotification(
      { ...(await alertFor(message)), id },
      { type: TriggerType.TIMESTAMP, timestamp: at },
    );
  }
}

let latest = Promise.resolve();

export const reminders: ReminderService = {
  // In turn, or a call that waits for permission could undo a later one.
  replaceAll(wanted) {
    const run = () => schedule(wanted);
    latest = latest.then(run, run);
    return latest;
  },
};

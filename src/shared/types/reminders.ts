import type { PushMessage } from './services';

export interface Reminder extends PushMessage {
  id: string;
  /** In the future. */
  at: number;
}

/** Notifications that the phone shows at a set time, even with the app closed. */
export interface ReminderService {
  /** Makes these the only reminders to come. */
  replaceAll(reminders: Reminder[]): Promise<void>;
}

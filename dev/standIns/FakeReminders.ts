import type {
  Reminder,
  ReminderService,
} from '../../src/shared/types/reminders';

export class FakeReminders implements ReminderService {
  scheduled: Reminder[] = [];

  async replaceAll(reminders: Reminder[]) {
    this.scheduled = reminders;
  }
}

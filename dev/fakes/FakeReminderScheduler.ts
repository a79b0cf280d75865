import { createStore } from '../../src/domain/createStore';
import type { Instant } from '../../src/domain/dates/zonedTime';
import type { ReminderScheduler } from '../../src/services/reminderScheduler';

export class FakeReminderScheduler implements ReminderScheduler {
  readonly isPermitted = createStore(true);
  readonly scheduledInstants = createStore<readonly Instant[]>([]);

  hasPermission = async (): Promise<boolean> => this.isPermitted.getValue();

  requestPermission = this.hasPermission;

  replaceReminders = async (instants: readonly Instant[]): Promise<void> => {
    this.scheduledInstants.setValue(instants);
  };
}

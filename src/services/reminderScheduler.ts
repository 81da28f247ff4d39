// SCAFFOLD
import type { ReminderScheduler } from '../types/services/reminderScheduler';

export function createReminderScheduler(): ReminderScheduler {
  return {} as ReminderScheduler;
}

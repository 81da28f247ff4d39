import type { PreviewSystem } from './system';
import { createFakeReminderScheduler } from '../../test/fakes/reminderScheduler';

export type PreviewReminderScheduler = ReturnType<typeof createFakeReminderScheduler>;

export function createPreviewReminderScheduler(system: PreviewSystem): PreviewReminderScheduler {
  const scheduler = createFakeReminderScheduler(system.clock);
  scheduler.answerPrompt = async () =>
    (await system.showPrompt('Allow notifications?')) ? 'granted' : 'denied';
  return scheduler;
}

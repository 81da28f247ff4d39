import type { PermissionStatus } from '../../src/types/services/reminderScheduler';
import { createFakeReminderScheduler } from '../../test/fakes/reminderScheduler';

import type { PreviewSystem } from './system';

const PERMISSION_ITEM_NAME = 'notificationPermission';

type PreviewReminderScheduler = ReturnType<typeof createFakeReminderScheduler> & {
  /** Leaves the app, changes the permission in the phone's settings, and returns. */
  changePermissionInSettings(isGranted: boolean): void;
};

/** The fake scheduler, with a permission that survives a reload. */
export function createPreviewReminderScheduler(system: PreviewSystem): PreviewReminderScheduler {
  const scheduler = createFakeReminderScheduler(system.clock);

  function changePermissionInSettings(isGranted: boolean): void {
    system.lifecycle.setStatus('background');
    scheduler.permissionStatus = isGranted ? 'granted' : 'denied';
    system.lifecycle.setStatus('active');
  }

  Object.defineProperty(scheduler, 'permissionStatus', {
    get: () => localStorage.getItem(PERMISSION_ITEM_NAME) ?? 'undetermined',
    set: (status: PermissionStatus) => localStorage.setItem(PERMISSION_ITEM_NAME, status),
  });
  scheduler.answerPrompt = async () =>
    (await system.showPrompt('Allow notifications?')) ? 'granted' : 'denied';
  scheduler.openPermissionSettings = async () =>
    changePermissionInSettings(await system.showPrompt('Settings: allow notifications?'));
  return Object.assign(scheduler, { changePermissionInSettings });
}

import { lightFormat } from 'date-fns/lightFormat';

import { remindersRestored } from '../src/store/slices/reminders';
import type { ReminderSettings } from '../src/types/reminders';

import type { FakeDevice } from './fakes/device';
import type { TimedNotification } from './fakes/reminderScheduler';
import { killApp, renderApp, type RenderAppOptions } from './renderApp';
import { openSettingsRow } from './settingsActions';
import { flushUpdates } from './userActions';

export async function openReminders() {
  await openSettingsRow(/^Reminders, /);
}

/** Launches the app on Today, with the notification permission granted and `settings` applied. */
export async function renderAppWithReminders(
  settings: Partial<ReminderSettings>,
  options?: RenderAppOptions,
) {
  const app = await renderApp(options);
  app.device.reminderScheduler.permissionStatus = 'granted';
  await flushUpdates(() => app.store.dispatch(remindersRestored(settings)));
  return app;
}

/** Ends the app's process and moves the clock to the local `time`. */
export async function closeAppUntil(device: FakeDevice, time: string) {
  await killApp(device);
  device.clock.setTime(time);
}

export function formatNotificationTime({ timeMs }: TimedNotification) {
  return lightFormat(timeMs, 'yyyy-MM-dd HH:mm');
}

import { useGetNotificationPermissionQuery } from '../store/api/reminders';
import { useAppSelector } from '../store/hooks';
import { selectReminderSettings } from '../store/slices/reminders';
import type { ReminderSettings } from '../types/reminders';

/**
 * The settings in effect. Without the notification permission every reminder counts as off, but
 * the stored choices are kept, and apply again once it is granted.
 */
export function useReminderSettings(): ReminderSettings {
  const settings = useAppSelector(selectReminderSettings);
  const { data: permissionStatus = 'granted' } = useGetNotificationPermissionQuery();
  if (permissionStatus === 'granted') return settings;
  return { ...settings, morningOn: false, eveningOn: false, hourlyOn: false };
}

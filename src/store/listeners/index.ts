import type { ListenerContext } from '../types';

import { registerBackupListeners } from './backup';
import { registerCacheListeners } from './cache';
import { registerDeletedEntryListeners } from './deletedEntries';
import { registerDeviceListeners } from './device';
import { registerExportListeners } from './exports';
import { registerLanguageListeners } from './language';
import { registerLockListeners } from './lock';
import { registerReminderListeners } from './reminders';
import { registerSearchListeners } from './search';
import { registerTimerListeners } from './timer';
import { registerTimeZoneListeners } from './timeZone';
import { registerWidgetListeners } from './widgets';

export function registerListeners(context: ListenerContext): void {
  registerCacheListeners(context);
  registerLanguageListeners(context);
  registerLockListeners(context);
  registerBackupListeners(context);
  registerTimerListeners(context);
  registerReminderListeners(context);
  registerWidgetListeners(context);
  registerSearchListeners(context);
  registerDeletedEntryListeners(context);
  registerExportListeners(context);
  registerTimeZoneListeners(context);
  // Last, because it dispatches the device's first state to the listeners above.
  registerDeviceListeners(context);
}

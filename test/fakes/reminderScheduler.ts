import { TIMER_BELL_ID_PREFIX } from '../../src/constants/notifications';
import type {
  NotificationItem,
  NotificationTrigger,
  PermissionStatus,
} from '../../src/types/services/reminderScheduler';
import type { Clock } from '../../src/types/services/system';

import { createEmitter } from './emitter';

export interface TimedNotification extends NotificationItem {
  timeMs: number;
}

function getNextTriggerMs(trigger: NotificationTrigger, afterMs: number): number {
  if (trigger.type === 'date') return trigger.timeMs;
  const after = new Date(afterMs);
  for (let day = after.getDate(); ; day += 1) {
    const time = new Date(after.getFullYear(), after.getMonth(), day, trigger.hour, trigger.minute);
    const isMatchingDay = trigger.type === 'daily' || time.getDay() === trigger.weekday;
    if (isMatchingDay && time.getTime() > afterMs) return time.getTime();
  }
}

/** Keeps items in memory, and delivers those whose time `clock` has passed. */
export function createFakeReminderScheduler(clock: Pick<Clock, 'getNowMs'>) {
  const pendingItems = new Map<string, TimedNotification>();
  const deliveredItems: TimedNotification[] = [];
  const openedSettingsPages: ('permission' | 'exactAlarm')[] = [];
  const responseEmitter = createEmitter<string>();
  const sortByTime = (items: Iterable<TimedNotification>) =>
    [...items].sort((first, second) => first.timeMs - second.timeMs);

  function deliverDueItems() {
    for (const item of pendingItems.values()) {
      while (pendingItems.has(item.id) && item.timeMs <= clock.getNowMs()) {
        deliveredItems.push({ ...item });
        if (item.trigger.type === 'date') pendingItems.delete(item.id);
        else item.timeMs = getNextTriggerMs(item.trigger, item.timeMs);
      }
    }
  }

  const scheduler = {
    permissionStatus: 'undetermined' as PermissionStatus,
    /** The user's answer to the system prompt. */
    answerPrompt: async (): Promise<'granted' | 'denied'> => 'granted',
    /** While set, `schedule` rejects with it. */
    scheduleError: null as Error | null,
    getPermissionStatus: async (): Promise<PermissionStatus> => scheduler.permissionStatus,
    async requestPermission(): Promise<'granted' | 'denied'> {
      if (scheduler.permissionStatus === 'undetermined') {
        scheduler.permissionStatus = await scheduler.answerPrompt();
      }
      return scheduler.permissionStatus;
    },
    async schedule(items: NotificationItem[]) {
      if (scheduler.scheduleError) throw scheduler.scheduleError;
      deliverDueItems();
      for (const item of items) {
        const timeMs = getNextTriggerMs(item.trigger, clock.getNowMs());
        if (timeMs <= clock.getNowMs()) throw new Error(`The trigger of ${item.id} is in the past`);
        pendingItems.set(item.id, { ...item, timeMs });
      }
    },
    async cancelByIds(ids: string[]) {
      deliverDueItems();
      ids.forEach((id) => pendingItems.delete(id));
    },
    cancelAll: (): Promise<void> =>
      scheduler.cancelByIds(
        [...pendingItems.keys()].filter((id) => !id.startsWith(TIMER_BELL_ID_PREFIX)),
      ),
    getPending: async (): Promise<string[]> => scheduler.getPendingItems().map(({ id }) => id),
    /** Set before a launch: the id of the notification whose tap starts the app. */
    launchNotificationId: null as string | null,
    addResponseListener(listener: (id: string) => void) {
      if (scheduler.launchNotificationId !== null) listener(scheduler.launchNotificationId);
      scheduler.launchNotificationId = null;
      return responseEmitter.addListener(listener);
    },
    openedSettingsPages,
    openPermissionSettings: async (): Promise<void> => void openedSettingsPages.push('permission'),
    hasExactAlarmSetting: false,
    openExactAlarmSettings: async (): Promise<void> => void openedSettingsPages.push('exactAlarm'),
    getPendingItems() {
      deliverDueItems();
      return sortByTime(pendingItems.values());
    },
    getDeliveredItems() {
      deliverDueItems();
      return sortByTime(deliveredItems);
    },
    tapNotification: responseEmitter.emit,
    handleProcessExit: responseEmitter.removeAllListeners,
  };
  return scheduler;
}

import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { TIMER_BELL_ID_PREFIX } from '../constants/notifications';
import type {
  NotificationChannel,
  NotificationItem,
  PermissionStatus,
  ReminderScheduler,
} from '../types/services/reminderScheduler';

/** Android 12, which introduced the "Alarms & reminders" setting. */
const EXACT_ALARM_API_LEVEL = 31;
const EXACT_ALARM_INTENT = 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM';

function toTriggerInput({
  trigger,
  channel: { id: channelId },
}: NotificationItem): Notifications.SchedulableNotificationTriggerInput {
  const { DATE, DAILY, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  switch (trigger.type) {
    case 'date':
      return { type: DATE, channelId, date: trigger.timeMs };
    case 'daily':
      return { ...trigger, type: DAILY, channelId };
    case 'weekly':
      // The library numbers Sunday as 1.
      return { ...trigger, type: WEEKLY, channelId, weekday: trigger.weekday + 1 };
  }
}

/** For an existing channel, Android updates only the name. */
async function createChannels(channels: NotificationChannel[]): Promise<void> {
  if (Platform.OS !== 'android') return;
  const channelsById = new Map(channels.map((channel) => [channel.id, channel]));
  for (const { id, name, sound } of channelsById.values()) {
    await Notifications.setNotificationChannelAsync(id, {
      name,
      importance: Notifications.AndroidImportance.DEFAULT,
      showBadge: false,
      // The library reads any string as a file name; only an absent key selects the system sound.
      ...(sound !== 'default' && { sound }),
    });
  }
}

async function getPermissionStatus(): Promise<PermissionStatus> {
  // On Android, `granted` can be true while the app's notifications are off; `status` covers both.
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function requestPermission(channels: NotificationChannel[]): Promise<'granted' | 'denied'> {
  await createChannels(channels);
  const currentStatus = await getPermissionStatus();
  if (currentStatus !== 'undetermined') return currentStatus;
  const { status } = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  return status === 'granted' ? 'granted' : 'denied';
}

async function schedule(items: NotificationItem[]): Promise<void> {
  await createChannels(items.map(({ channel }) => channel));
  for (const item of items) {
    const { sound } = item.channel;
    await Notifications.scheduleNotificationAsync({
      identifier: item.id,
      content: {
        title: item.title,
        body: item.body,
        sound: sound === 'default' ? true : (sound ?? false),
      },
      trigger: toTriggerInput(item),
    });
  }
}

async function getPending(): Promise<string[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ identifier }) => identifier);
}

async function cancelByIds(ids: string[]): Promise<void> {
  await Promise.all(ids.map((id) => Notifications.cancelScheduledNotificationAsync(id)));
}

async function cancelAll(): Promise<void> {
  const pendingIds = await getPending();
  await cancelByIds(pendingIds.filter((id) => !id.startsWith(TIMER_BELL_ID_PREFIX)));
}

export function createReminderScheduler(): ReminderScheduler {
  let lastResponseKey: string | null = null;

  // Without a handler, a notification that is due while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermissionStatus,
    requestPermission,
    schedule,
    getPending,
    cancelByIds,
    cancelAll,
    addResponseListener(listener) {
      function handleResponse({ notification }: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        // The tap that launches the app can arrive both as the last response and as an event.
        const responseKey = `${notification.request.identifier}@${notification.date}`;
        if (responseKey === lastResponseKey) return;
        lastResponseKey = responseKey;
        listener(notification.request.identifier);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
    openPermissionSettings: () => Linking.openSettings(),
    hasExactAlarmSetting: Platform.OS === 'android' && Platform.Version >= EXACT_ALARM_API_LEVEL,
    openExactAlarmSettings: () => Linking.sendIntent(EXACT_ALARM_INTENT),
  };
}

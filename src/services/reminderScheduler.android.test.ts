import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { buildNotificationItem } from '../../test/fixtures/notifications';

import { createReminderScheduler } from './reminderScheduler';

jest.mock('expo-notifications', () =>
  require('../../test/fakes/expoNotifications').createNotificationsMock(),
);

const library = jest.mocked(Notifications);

beforeEach(() => jest.clearAllMocks());

test.each([
  ['default', {}],
  ['gong.wav', { sound: 'gong.wav' }],
  [null, { sound: null }],
])('a channel with the sound %j is created once, with %j', async (sound, expectedOptions) => {
  const item = buildNotificationItem({ channel: { id: 'channel', name: 'Channel', sound } });
  await createReminderScheduler().schedule([item, { ...item, id: 'evening-daily' }]);

  expect(library.setNotificationChannelAsync.mock.calls).toEqual([
    ['channel', { name: 'Channel', importance: 5, showBadge: false, ...expectedOptions }],
  ]);
});

test('the "denied" that Android 13 reports before the first prompt is undetermined', async () => {
  library.getPermissionsAsync.mockResolvedValueOnce({ status: 'denied', canAskAgain: true });

  expect(await createReminderScheduler().getPermissionStatus()).toBe('undetermined');
});

test('channels are created before the prompt', async () => {
  library.getPermissionsAsync.mockResolvedValueOnce({ status: 'denied', canAskAgain: true });
  library.requestPermissionsAsync.mockResolvedValueOnce({ status: 'granted' });
  await createReminderScheduler().requestPermission([buildNotificationItem().channel]);

  expect(library.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    library.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

test.each([
  [30, false],
  [31, true],
])('on API level %d, hasExactAlarmSetting is %j', (apiLevel, expectedValue) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValueOnce(apiLevel);

  expect(createReminderScheduler().hasExactAlarmSetting).toBe(expectedValue);
});

test('the exact-alarm setting opens through its intent', async () => {
  await createReminderScheduler().openExactAlarmSettings();

  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
});

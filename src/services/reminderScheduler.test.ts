import * as Notifications from 'expo-notifications';

import { buildNotificationItem } from '../../test/fixtures/notifications';

import { createReminderScheduler } from './reminderScheduler';

jest.mock('expo-notifications', () =>
  require('../../test/fakes/expoNotifications').createNotificationsMock(),
);

const library = jest.mocked(Notifications);

beforeEach(() => jest.clearAllMocks());

test.each([
  [
    { type: 'date', timeMs: 5000 },
    { type: 'date', date: 5000 },
  ],
  [
    { type: 'daily', hour: 7, minute: 5 },
    { type: 'daily', hour: 7, minute: 5 },
  ],
  [
    { type: 'weekly', weekday: 0, hour: 7, minute: 5 },
    { type: 'weekly', weekday: 1, hour: 7, minute: 5 },
  ],
])('the trigger %j is scheduled as %j', async (trigger, expectedTrigger) => {
  await createReminderScheduler().schedule([buildNotificationItem({ trigger })]);

  expect(library.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ identifier: 'morning-daily', trigger: { ...expectedTrigger, channelId: 'daily_v1' } }],
  ]);
});

test.each([
  ['default', true],
  ['gong.wav', 'gong.wav'],
  [null, false],
])('the channel sound %j becomes the content sound %j', async (sound, expectedSound) => {
  const item = buildNotificationItem({ channel: { id: 'channel', name: 'Channel', sound } });
  await createReminderScheduler().schedule([item]);

  expect(library.scheduleNotificationAsync.mock.lastCall[0].content.sound).toBe(expectedSound);
});

test('cancelAll leaves the timer bells pending', async () => {
  library.getAllScheduledNotificationsAsync.mockResolvedValueOnce([
    { identifier: 'morning-daily' },
    { identifier: 'timer-bell-end' },
  ]);
  await createReminderScheduler().cancelAll();

  expect(library.cancelScheduledNotificationAsync.mock.calls).toEqual([['morning-daily']]);
});

test('a permission that cannot be asked again is denied without a prompt', async () => {
  library.getPermissionsAsync.mockResolvedValueOnce({ status: 'denied', canAskAgain: false });

  expect(await createReminderScheduler().requestPermission([])).toBe('denied');
  expect(library.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('a notification that is due in the foreground is shown', async () => {
  createReminderScheduler();
  const [handler] = library.setNotificationHandler.mock.lastCall;

  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

describe('after a tap has launched the app', () => {
  const buildResponse = (date: number) => ({
    notification: { date, request: { identifier: 'evening-daily' } },
  });

  function subscribeToResponses() {
    const listener = jest.fn();
    library.getLastNotificationResponse.mockReturnValueOnce(buildResponse(1000));
    createReminderScheduler().addResponseListener(listener);
    const [emitResponse] = library.addNotificationResponseReceivedListener.mock.lastCall;
    return { listener, emitResponse };
  }

  test('the same tap as an event is not reported again', () => {
    const { listener, emitResponse } = subscribeToResponses();
    emitResponse(buildResponse(1000));

    expect(listener.mock.calls).toEqual([['evening-daily']]);
  });

  test('a tap on a later delivery with the same id is reported', () => {
    const { listener, emitResponse } = subscribeToResponses();
    emitResponse(buildResponse(2000));

    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('the stored response is cleared, so that a reload does not repeat it', () => {
    subscribeToResponses();

    expect(library.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });
});

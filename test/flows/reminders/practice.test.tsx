import { TIMER_BELL_ID_PREFIX } from '../../../src/constants/notifications';
import { MS_PER_MINUTE } from '../../../src/constants/time';
import { remindersRestored } from '../../../src/store/slices/reminders';
import { timerPreferencesRestored } from '../../../src/store/slices/timer';
import type { FakeDevice } from '../../fakes/device';
import { formatNotificationTime, renderAppWithReminders } from '../../reminderActions';
import { advancePlayback, completePractice, startPractice } from '../../timerActions';
import { flushUpdates, press } from '../../userActions';

const EVERY_REMINDER = {
  morningOn: true,
  eveningOn: true,
  hourlyOn: true,
  hourlyStart: 0,
  hourlyEnd: 23,
};

const isTimerBell = ({ id }: { id: string }) => id.startsWith(TIMER_BELL_ID_PREFIX);

function listBellTimes(device: FakeDevice) {
  return device.reminderScheduler.getPendingItems().filter(isTimerBell).map(formatNotificationTime);
}

function listReminderTimes(device: FakeDevice) {
  const items = device.reminderScheduler.getPendingItems();
  return items.filter((item) => !isTimerBell(item)).map(formatNotificationTime);
}

/** The step is done, every reminder is on, and a timer with interval bells runs from 05:30 to 07:30. */
async function startLongestPractice() {
  const app = await renderAppWithReminders(EVERY_REMINDER, { time: '2027-03-08T05:30' });
  await flushUpdates(() =>
    app.store.dispatch(timerPreferencesRestored({ intervalBell: 'gong', intervalMinutes: 1 })),
  );
  await press('Mark done');
  await startPractice(120);
  return app;
}

test('every reminder and a 120-minute timer keep 64 pending, with the end bell', async () => {
  const { device } = await startLongestPractice();

  expect(await device.reminderScheduler.getPending()).toHaveLength(64);
  expect(listBellTimes(device)).toContain('2027-03-08 07:30');
});

test('no reminder is pending for a time within a running practice', async () => {
  const { device } = await renderAppWithReminders(
    { ...EVERY_REMINDER, morningTime: '07:10' },
    { time: '2027-03-08T06:50' },
  );
  await startPractice(30);

  expect(listReminderTimes(device)[0]).toBe('2027-03-08 08:00');
});

test('a pause that moves the end past the hour drops that hour’s reminder', async () => {
  const { device } = await renderAppWithReminders({ hourlyOn: true }, { time: '2027-03-08T09:54' });
  await startPractice(5);
  await press('Pause');
  await advancePlayback(device, 2 * MS_PER_MINUTE);
  await press('Resume');

  expect(listReminderTimes(device)[0]).toBe('2027-03-08 11:00');
});

test('the morning reminder repeats daily again after a practice that covered it', async () => {
  const { device } = await renderAppWithReminders(
    { morningOn: true },
    { time: '2027-03-08T06:58' },
  );
  await completePractice(device, 5);

  expect(await device.reminderScheduler.getPending()).toEqual(['morning-daily']);
});

test.each([
  ['other reminders', { morningOn: true }],
  ['no reminders', {}],
])('rescheduling to %s never cancels a timer bell', async (_description, settings) => {
  const { device, store } = await renderAppWithReminders(EVERY_REMINDER);
  await startPractice(10);
  await flushUpdates(() => store.dispatch(remindersRestored(settings)));

  expect(listBellTimes(device)).toEqual(['2027-03-08 09:10']);
});

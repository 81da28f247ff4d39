import { closeAppUntil, formatNotificationTime, openReminders } from '../reminderActions';
import { renderApp } from '../renderApp';
import { press } from '../userActions';

test('hourly reminders for 9–11 arrive at 09, 10 and 11 with the step title and the chime', async () => {
  const { device } = await renderApp({ time: '2027-03-08T08:15' });
  await openReminders();
  await press('Hourly', 'switch');
  await press('Until, 20:00');
  await press('11:00', 'radio');
  await press('Chime', 'switch');
  await closeAppUntil(device, '2027-03-08T23:59');

  const deliveries = device.reminderScheduler
    .getDeliveredItems()
    .map((item) => [formatNotificationTime(item), item.body, item.channel.sound]);
  expect(deliveries).toEqual([
    ['2027-03-08 09:00', 'Your mood is choosing the evidence', 'hourly_chime.wav'],
    ['2027-03-08 10:00', 'Your mood is choosing the evidence', 'hourly_chime.wav'],
    ['2027-03-08 11:00', 'Your mood is choosing the evidence', 'hourly_chime.wav'],
  ]);
});

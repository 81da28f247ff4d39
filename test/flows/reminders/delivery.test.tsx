import { getStep } from '../../../src/i18n/steps';
import { settingsChanged } from '../../../src/store/slices/settings';
import type { FakeDevice } from '../../fakes/device';
import {
  closeAppUntil,
  formatNotificationTime,
  renderAppWithReminders,
} from '../../reminderActions';
import { openSettingsRow } from '../../settingsActions';
import { moveToTimeZone } from '../../testDevice';
import { backgroundAppFor, flushUpdates, press } from '../../userActions';

function listDeliveries(device: FakeDevice) {
  return device.reminderScheduler
    .getDeliveredItems()
    .map((item) => `${formatNotificationTime(item)} ${item.title}`);
}

test('ten days without an open bring ten morning reminders', async () => {
  const { device } = await renderAppWithReminders({ morningOn: true });
  await closeAppUntil(device, '2027-03-18T09:00');

  const titles = device.reminderScheduler.getDeliveredItems().map(({ title }) => title);
  expect(titles).toEqual(Array(10).fill('Step 40'));
});

test('step 40 marked done in the evening puts 41 in the next morning’s reminder', async () => {
  const { device } = await renderAppWithReminders(
    { morningOn: true },
    { time: '2027-03-08T20:00' },
  );
  await press('Mark done');
  await closeAppUntil(device, '2027-03-09T08:00');

  expect(device.reminderScheduler.getDeliveredItems()).toMatchObject([
    { title: 'Step 41', body: 'Be a visitor on your own street' },
  ]);
});

test('after "Mark done", this evening names the done step and the next ten name the new one', async () => {
  const { device } = await renderAppWithReminders({ eveningOn: true });
  await press('Mark done');
  await closeAppUntil(device, '2027-03-18T22:00');

  expect(device.reminderScheduler.getDeliveredItems().map(({ body }) => body)).toEqual([
    'Step 40 · Your mood is choosing the evidence',
    ...Array(10).fill('Step 41 · Be a visitor on your own street'),
  ]);
});

test('undoing "Mark done" puts step 40 back in the next morning’s reminder', async () => {
  const { device } = await renderAppWithReminders({ morningOn: true });
  await press('Mark done');
  await press('Undo “Mark done”');
  await closeAppUntil(device, '2027-03-09T08:00');

  expect(listDeliveries(device)).toEqual(['2027-03-09 07:00 Step 40']);
});

test.each([
  ['morning', { morningOn: true }],
  ['hourly', { hourlyOn: true, hourlyStart: 7, hourlyEnd: 7 }],
])('the %s reminder stays at 07:00 across a daylight-saving change', async (_kind, settings) => {
  const { device } = await renderAppWithReminders(settings, { time: '2027-03-26T12:00' });
  await closeAppUntil(device, '2027-03-28T12:00');

  expect(device.reminderScheduler.getDeliveredItems().map(({ timeMs }) => timeMs)).toEqual([
    Date.parse('2027-03-27T07:00+00:00'),
    Date.parse('2027-03-28T07:00+01:00'),
  ]);
});

test('with the day starting at 04:00, reminders carry the next step from 04:00', async () => {
  const { device } = await renderAppWithReminders({ hourlyOn: true, hourlyStart: 3, hourlyEnd: 4 });
  await press('Mark done');
  await openSettingsRow(/^My day starts at/);
  await press('04:00', 'radio');
  await closeAppUntil(device, '2027-03-09T08:00');

  expect(listDeliveries(device)).toEqual(['2027-03-09 03:00 Step 40', '2027-03-09 04:00 Step 41']);
});

test('hourly reminders move to the local hours of a new time zone', async () => {
  const { device } = await renderAppWithReminders({ hourlyOn: true, hourlyStart: 9, hourlyEnd: 9 });
  moveToTimeZone(device, 'Asia/Kolkata');
  await backgroundAppFor(device, 1000);

  expect(device.reminderScheduler.getPendingItems().map(({ timeMs }) => timeMs)).toEqual([
    Date.parse('2027-03-09T09:00+05:30'),
    Date.parse('2027-03-10T09:00+05:30'),
  ]);
});

test('hourly reminders are silent with the chime off', async () => {
  const { device } = await renderAppWithReminders({ hourlyOn: true, chime: false });
  await closeAppUntil(device, '2027-03-08T10:00');

  expect(device.reminderScheduler.getDeliveredItems()).toMatchObject([
    { channel: { sound: null } },
  ]);
});

test('a new step language reaches the pending reminders', async () => {
  const { device, store } = await renderAppWithReminders(
    { morningOn: true },
    { progress: { currentNumber: 1 } },
  );
  await flushUpdates(() => store.dispatch(settingsChanged({ stepLanguage: 'ar' })));

  expect(device.reminderScheduler.getPendingItems()).toMatchObject([
    { body: getStep({ series: 'main', number: 1 }, 'ar').title },
  ]);
});

test('after the last step, hourly reminders stop and the other texts are neutral', async () => {
  const { device } = await renderAppWithReminders(
    { morningOn: true, eveningOn: true, hourlyOn: true },
    { time: '2027-03-08T22:00', progress: { series: 'continuation', currentNumber: 84 } },
  );
  await press('Mark done');
  await closeAppUntil(device, '2027-03-09T22:00');

  expect(device.reminderScheduler.getDeliveredItems()).toMatchObject([
    { title: 'Daycairn', body: 'A few quiet minutes to begin the day' },
    { title: 'A moment to look back', body: 'What did you notice today?' },
  ]);
});

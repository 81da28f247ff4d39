import { screen } from '@testing-library/react-native';

import type { FakeDevice } from '../../fakes/device';
import { highlightFirstParagraph, NOTE_LABEL } from '../../highlightActions';
import {
  EDITOR_LABEL,
  getEditorText,
  openJournalTab,
  readEntries,
  typeEntryText,
} from '../../journalActions';
import { renderAppWithReminders } from '../../reminderActions';
import { relaunchApp } from '../../renderApp';
import { startPractice } from '../../timerActions';
import { flushUpdates, press, setAppStatus, typeText } from '../../userActions';

/** Taps the notification that is due next. */
function tapNotification({ reminderScheduler }: FakeDevice) {
  const [{ id }] = reminderScheduler.getPendingItems();
  return flushUpdates(() => reminderScheduler.tapNotification(id));
}

test.each([
  ['the morning', { morningOn: true }],
  ['an hourly', { hourlyOn: true }],
])('each tap on %s reminder opens Today', async (_kind, settings) => {
  const { device } = await renderAppWithReminders(settings);
  await tapNotification(device);
  await openJournalTab();
  await tapNotification(device);

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});

test('the evening reminder opens the editor for the step that is displayed at the tap', async () => {
  const { device } = await renderAppWithReminders({ eveningOn: true });
  await press('Mark done');
  await setAppStatus(device, 'background');
  device.clock.setTime('2027-03-09T21:00');
  await tapNotification(device);
  await setAppStatus(device, 'active');
  await typeEntryText('A long day.');
  await press('Back');

  expect(await readEntries(device)).toMatchObject([{ stepNumber: 41, localDate: '2027-03-09' }]);
});

test('an evening reminder that launches the app opens the editor', async () => {
  const { device } = await renderAppWithReminders({ eveningOn: true });
  device.reminderScheduler.launchNotificationId = 'evening-daily';
  await relaunchApp(device);

  expect(screen.getByLabelText(EDITOR_LABEL)).toBeOnTheScreen();
});

test('the morning reminder saves an open editor’s text before it opens Today', async () => {
  const { device } = await renderAppWithReminders({ morningOn: true });
  await press('Write');
  await typeEntryText('Half a thought');
  await tapNotification(device);

  expect(await readEntries(device)).toMatchObject([{ bodyHtml: '<p>Half a thought</p>' }]);
  expect(screen.getByRole('button', { name: 'Start practice' })).toBeOnTheScreen();
});

test('the evening reminder keeps an open editor under the new one', async () => {
  const { device } = await renderAppWithReminders({ eveningOn: true });
  await press('Write');
  await typeEntryText('Half a thought');
  await tapNotification(device);
  await press('Back');

  expect(getEditorText()).toBe('Half a thought');
});

describe('the evening reminder with an open margin note', () => {
  beforeEach(async () => {
    const { device } = await renderAppWithReminders({ eveningOn: true });
    await highlightFirstParagraph();
    await typeText(NOTE_LABEL, 'Half a note');
    await tapNotification(device);
  });

  test('leaves no sheet over the editor', () => {
    expect(screen.queryByDisplayValue('Half a note', { includeHiddenElements: true })).toBeNull();
  });

  test('returns to the note from the editor', async () => {
    await press('Back');

    expect(screen.getByDisplayValue('Half a note')).toBeOnTheScreen();
  });
});

test('a tap on a timer bell stays on the timer', async () => {
  const { device } = await renderAppWithReminders({});
  await startPractice(5);
  await tapNotification(device);

  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

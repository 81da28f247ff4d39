import { screen } from '@testing-library/react-native';

import { buildDayOneEntry } from '../fixtures/dayOne';
import { exportText, printBook } from '../flows/export/exportActions';
import { importEntries } from '../flows/import/importActions';
import { highlightFirstParagraph, NOTE_LABEL } from '../highlightActions';
import { writeEntry } from '../journalActions';
import { pickBackupFile, saveBackupFile, submitPassphrase } from '../privacyActions';
import { relaunchApp, renderApp } from '../renderApp';
import { searchJournal } from '../searchActions';
import { openSettingsRow } from '../settingsActions';
import { completePractice } from '../timerActions';
import { press, typeText } from '../userActions';

const callNetwork = jest.fn(() => {
  throw new TypeError('Network request failed');
});

beforeAll(() => {
  for (const name of ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource']) {
    Object.defineProperty(globalThis, name, { value: callNetwork });
  }
});

test('in airplane mode every feature works for a day, and nothing calls the network', async () => {
  const { device } = await renderApp({ progress: null, time: '2027-03-08T06:30' });
  await press('Begin');
  await press('Continue');
  await press('Morning', 'switch');
  await press('Lock my journal', 'switch');
  await press('Go to step 1');

  await completePractice(device, 5);
  expect(screen.getByLabelText('5 of 15 minutes today')).toBeOnTheScreen();

  await writeEntry('A heron on the river', ['walks']);
  await highlightFirstParagraph();
  await typeText(NOTE_LABEL, 'Still as a heron');
  await press('Save');
  await press('Mark done');
  expect(screen.getByText('Done for today')).toBeOnTheScreen();

  await searchJournal(device, 'heron');
  expect(screen.getByText('A heron on the river')).toBeOnTheScreen();
  expect(screen.getByText('Still as a heron')).toBeOnTheScreen();

  await relaunchApp(device, '2027-03-08T13:00');
  await press('Trail', 'tab');
  expect(screen.getByText('Step 1 of 365')).toBeOnTheScreen();
  await press('Year', 'tab');
  expect(screen.getByText('day written')).toBeOnTheScreen();

  await openSettingsRow('Import from Day One');
  await importEntries(device, [buildDayOneEntry()]);
  expect(screen.getByText('1 entry added')).toBeOnTheScreen();

  await press('Back');
  await press('Export');
  await press('Export PDF');
  expect(device.files.sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]);
  expect(await exportText(device)).toContain('A heron on the river');
  expect(await printBook(device)).toContain('Still as a heron');

  await relaunchApp(device, '2027-03-08T21:00');
  await pickBackupFile(device, await saveBackupFile(device));
  await submitPassphrase();
  expect(screen.getByText('Your journal is restored.')).toBeOnTheScreen();

  await relaunchApp(device, '2027-03-09T07:30');
  expect(screen.getByText('STEP 2 · VALLEY MEADOW')).toBeOnTheScreen();
  expect(device.widgets.getCurrentEntry().overline).toBe('STEP 2');
  expect(device.reminderScheduler.getDeliveredItems()).toHaveLength(2);
  expect(callNetwork).not.toHaveBeenCalled();
});

import { screen } from '@testing-library/react-native';

import { MS_PER_MINUTE } from '../../../src/constants/time';
import {
  readAllRecords,
  readDeviceFiles,
  seedPrivateJournal,
  SENTINEL,
} from '../../fixtures/privateJournal';
import { seedEntry } from '../../fixtures/records';
import { highlightFirstParagraph } from '../../highlightActions';
import { openJournalTab, writeEntry } from '../../journalActions';
import { saveBackupFile } from '../../privacyActions';
import { renderAppWithReminders } from '../../reminderActions';
import { relaunchApp, renderApp } from '../../renderApp';
import { openSettingsRow } from '../../settingsActions';
import { createTestDevice, readTable } from '../../testDevice';
import { advancePlayback, startPractice } from '../../timerActions';
import { advanceTime, flushUpdates, press, typeText } from '../../userActions';

const OFFER_PATTERN = /^Save your recovery code/;
const KEY_WARNING_PATTERN = /key isn’t in this phone’s backup/;

test('writing reaches no file, stored setting, notification or widget as plaintext', async () => {
  const { device } = await renderAppWithReminders({
    morningOn: true,
    eveningOn: true,
    hourlyOn: true,
  });
  await writeEntry(SENTINEL, [SENTINEL]);
  await highlightFirstParagraph();
  await typeText(/note/i, SENTINEL);
  await press('Save');
  await press('Mark done');
  await saveBackupFile(device);
  await advanceTime(device, 10_000);

  const files = readDeviceFiles(device);
  const payloads = [
    [...device.settingsStorage.items],
    device.reminderScheduler.getPendingItems(),
    Object.values(device.widgets.getCurrentEntry()),
  ];
  for (const table of ['journalEntry', 'highlight', 'tag']) {
    expect(JSON.stringify(await readTable(device, table))).toContain(SENTINEL);
  }
  expect(
    Object.keys(files)
      .map((path) => path.split('/').at(-1))
      .sort(),
  ).toEqual([
    'backup-2027-03-08.daycairn',
    'index.db',
    'index.db-shm',
    'index.db-wal',
    'journal.db',
    'key-id',
  ]);
  // The index splits words into trigrams, so its header is what would show it unencrypted.
  const plaintextPattern = new RegExp(`${SENTINEL}|SQLite format`);
  expect(Object.keys(files).filter((path) => plaintextPattern.test(files[path]))).toEqual([]);
  expect(payloads).not.toContainEqual([]);
  expect(JSON.stringify(payloads)).not.toContain(SENTINEL);
});

test.each(['Close', 'See my code'])(
  'the recovery code is offered after the third entry, until "%s"',
  async (label) => {
    const { device } = await renderApp({
      seed: (sql) => seedEntry(sql).then(() => seedEntry(sql)),
    });
    await openJournalTab();
    expect(screen.queryByText(OFFER_PATTERN)).not.toBeOnTheScreen();
    await writeEntry('The third');
    expect(screen.getByText(OFFER_PATTERN)).toBeOnTheScreen();

    await press(label);
    await relaunchApp(device);
    await openJournalTab();
    expect(screen.queryByText(OFFER_PATTERN)).not.toBeOnTheScreen();
  },
);

test('Settings reports a failing key backup until a later launch repairs it', async () => {
  const device = createTestDevice();
  device.keyBackup.error = new Error('Play services are missing');
  await renderApp({ device });
  await press('Settings');
  expect(screen.getByText(KEY_WARNING_PATTERN)).toBeOnTheScreen();

  device.keyBackup.error = null;
  await relaunchApp(device);
  await press('Settings');
  expect(screen.queryByText(KEY_WARNING_PATTERN)).not.toBeOnTheScreen();
  expect(device.keyBackup.items).toEqual(device.keyStorage.items);
});

test.each([
  [0.79, 0],
  [0.81, 1],
])('at %d of the backup quota Settings shows %d warnings', async (quotaRatio, warningCount) => {
  const { device } = await renderApp();
  const byteCount = readDeviceFiles(device)['documents/journal/journal.db'].length;
  device.keyBackup.fileQuotaByteCount = byteCount / quotaRatio;
  await press('Settings');

  expect(screen.queryAllByText(/stops backing it up/)).toHaveLength(warningCount);
});

describe('"Erase everything"', () => {
  async function eraseEverything(word = 'ERASE') {
    await openSettingsRow('Erase everything');
    await typeText('Type ERASE to confirm', word);
    await press('Erase everything');
  }

  test.each([
    ['the typed confirmation', 'yes', true],
    ['authentication', 'ERASE', false],
  ])('erases nothing without %s', async (_description, word, isAccepting) => {
    const { device } = await renderApp({ seed: seedEntry });
    device.authenticator.isAccepting = isAccepting;
    await eraseEverything(word);

    expect(await readTable(device, 'journalEntry')).toHaveLength(1);
  });

  test('returns to onboarding with no records, settings or reminders', async () => {
    const { device, store } = await renderAppWithReminders(
      { morningOn: true },
      { seed: seedPrivateJournal, lockOn: true, settings: { targetMinutes: 25 } },
    );
    await eraseEverything();

    expect(screen.getByText('One quiet step a day')).toBeOnTheScreen();
    expect((await readAllRecords(device)).flat()).toEqual([]);
    expect(store.getState()).toMatchObject({
      lock: { lockOn: false },
      reminders: { morningOn: false },
      settings: { targetMinutes: 15 },
    });
    expect(device.reminderScheduler.getPendingItems()).toEqual([]);
  });

  test('deletes the search index and both copies of the key', async () => {
    const { device } = await renderApp({ seed: seedPrivateJournal });
    await advanceTime(device, 10_000);
    const [oldKey] = device.keyBackup.items.values();
    await eraseEverything();

    const storedKeys = [...device.keyStorage.items.values(), ...device.keyBackup.items.values()];
    expect(storedKeys).toHaveLength(2);
    expect(storedKeys).not.toContain(oldKey);
    expect(Object.keys(readDeviceFiles(device))).toEqual([
      'documents/journal/journal.db',
      'documents/journal/key-id',
    ]);
  });

  test('leaves no cached writing for the next journal', async () => {
    const { store } = await renderApp({ seed: seedPrivateJournal });
    for (const tab of ['Trail', 'Year', 'Journal']) await press(tab, 'tab');
    await eraseEverything();
    expect(JSON.stringify(store.getState())).not.toContain(SENTINEL);

    for (const label of ['Begin', 'Continue', 'Skip']) await press(label);
    await openJournalTab();
    expect(screen.getByText('Nothing written yet')).toBeOnTheScreen();
  });

  test('deletes the journal despite a keychain error, and restarts the app', async () => {
    const { device } = await renderApp();
    device.keyStorage.error = new Error('User interaction is not allowed');
    await eraseEverything();

    expect(readDeviceFiles(device)).toEqual({});
    expect(device.lifecycle.reloadCount).toBe(1);
  });

  test('discards a running practice', async () => {
    const { device } = await renderApp();
    await startPractice(5);
    await advancePlayback(device, MS_PER_MINUTE);
    await flushUpdates(device.widgets.tapWidget);
    await eraseEverything();
    await advancePlayback(device, 5 * MS_PER_MINUTE);
    await relaunchApp(device);

    expect(device.audio.playedBells).toHaveLength(1);
    expect(await readTable(device, 'practiceSession')).toEqual([]);
  });
});

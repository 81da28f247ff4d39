import fs from 'node:fs';

import { screen } from '@testing-library/react-native';

import { MS_PER_MINUTE } from '../../../src/constants/time';
import { openPassphraseConnection } from '../../../src/database/cipher';
import { remindersRestored } from '../../../src/store/slices/reminders';
import { timerPreferencesRestored } from '../../../src/store/slices/timer';
import {
  createBackupContent,
  createSeededDevice,
  PASSPHRASE,
  readDeviceFiles,
} from '../../fixtures/privateJournal';
import { seedEntry } from '../../fixtures/records';
import { pickBackupFile, saveBackupFile, submitPassphrase } from '../../privacyActions';
import { killApp, renderApp, type RenderAppOptions } from '../../renderApp';
import { openSettingsRow } from '../../settingsActions';
import { injectSqlFault, removeSqlFault } from '../../sqlFaults';
import { createTestDevice, readTable } from '../../testDevice';
import { backgroundAppFor, flushUpdates, press } from '../../userActions';

const DAMAGED_MESSAGE = 'This copy of your journal is damaged or incomplete.';
const FOREIGN_MESSAGE = 'This file isn’t a Daycairn backup.';

let backup: Buffer;

beforeAll(async () => {
  backup = await createBackupContent(await createSeededDevice());
});

async function openRestoreSheet(content: Buffer | string, options?: RenderAppOptions) {
  const app = await renderApp({ seed: seedEntry, ...options });
  await openSettingsRow('Backup file');
  await pickBackupFile(app.device, content);
  return app;
}

async function createForeignDatabase(passphrase?: string) {
  const { files, sqlite } = createTestDevice();
  const path = `${files.cacheDirectory}/foreign.db`;
  const sql = await (passphrase
    ? openPassphraseConnection(sqlite, path, passphrase)
    : sqlite.open(path));
  await sql.execute('CREATE TABLE recipe (name TEXT)');
  return fs.readFileSync(path);
}

function flipLastByte(content: Buffer) {
  return Buffer.concat([content.subarray(0, -1), Buffer.of(~content.at(-1))]);
}

describe('saving', () => {
  test('shows its date in Settings', async () => {
    const { device } = await renderApp();
    await saveBackupFile(device);
    await press('Back');

    expect(screen.getByLabelText('Backup file, 8 Mar 2027')).toBeOnTheScreen();
  });

  test.each([
    ['seven77', 'seven77', 'Use at least 8 characters.'],
    [PASSPHRASE, 'seven quiet stone', 'The two passphrases don’t match.'],
  ])('refuses %p repeated as %p', async (passphrase, confirmation, message) => {
    const { device } = await renderApp();
    await saveBackupFile(device, passphrase, confirmation);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(device.files.sharedFiles).toEqual([]);
  });

  async function saveOnFullDisk() {
    const { device } = await renderApp();
    injectSqlFault(device, { sqlFragment: 'sqlcipher_export' });
    await saveBackupFile(device);
    return device;
  }

  test('reports a full disk', async () => {
    await saveOnFullDisk();

    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.queryByText(/Last backup/)).not.toBeOnTheScreen();
  });

  test('succeeds on a retry after a full disk', async () => {
    const device = await saveOnFullDisk();
    removeSqlFault(device);
    await press('Save a backup file');

    expect(device.files.sharedFiles).toHaveLength(1);
  });
});

describe('restoring in Settings', () => {
  test('adds the records and keeps the local step and settings', async () => {
    const { device, store } = await openRestoreSheet(backup);
    await submitPassphrase();

    expect(screen.getByText('Your journal is restored.')).toBeOnTheScreen();
    expect(await readTable(device, 'journalEntry')).toHaveLength(3);
    expect(await readTable(device, 'progress')).toMatchObject([{ currentNumber: 40 }]);
    expect(store.getState().settings.targetMinutes).toBe(15);
  });

  test('adopts the step, settings, reminders and timer preferences when asked', async () => {
    const oldApp = await renderApp({
      progress: { currentNumber: 90 },
      settings: { targetMinutes: 25 },
    });
    await flushUpdates(() => {
      oldApp.store.dispatch(remindersRestored({ morningTime: '05:45' }));
      oldApp.store.dispatch(timerPreferencesRestored({ sound: 'birds' }));
    });
    const content = await saveBackupFile(oldApp.device);
    await killApp(oldApp.device);
    const { device, store } = await openRestoreSheet(content);
    await press('Also switch to its step and settings', 'switch');
    await submitPassphrase();

    expect(await readTable(device, 'progress')).toMatchObject([{ currentNumber: 90 }]);
    expect(store.getState()).toMatchObject({
      settings: { targetMinutes: 25 },
      reminders: { morningTime: '05:45' },
      timer: { preferences: { sound: 'birds' } },
    });
  });

  test.each([
    ['the phone', true, ''],
    ['the backup', false, 'UPDATE privacy SET lockOn = 1'],
  ])('leaves the lock on when only %s has it on', async (_side, lockOn, modifySql) => {
    const content = await createBackupContent(await createSeededDevice(), { modifySql });
    const { device } = await openRestoreSheet(content, { lockOn });
    await press('Also switch to its step and settings', 'switch');
    await submitPassphrase();
    device.authenticator.isAccepting = false;
    await backgroundAppFor(device, MS_PER_MINUTE);

    expect(screen.getByText('Your journal is locked')).toBeOnTheScreen();
    expect(await readTable(device, 'privacy')).toMatchObject([{ lockOn: 1 }]);
  });

  test('shows its progress', async () => {
    const { device } = await openRestoreSheet(backup);
    // The last step of a restore deletes its temporary file.
    device.files.deletePath = () => new Promise(() => undefined);
    await submitPassphrase();

    expect(screen.getByLabelText(/^Restoring/)).toHaveAccessibilityValue({ now: 100 });
  });

  test('keeps the chosen file across a relock', async () => {
    const { device } = await openRestoreSheet(backup, { lockOn: true });
    await backgroundAppFor(device, 2 * MS_PER_MINUTE);
    await submitPassphrase();

    expect(screen.getByText('Your journal is restored.')).toBeOnTheScreen();
  });

  test.each([
    [
      'a wrong passphrase',
      () => createBackupContent(createTestDevice(), { passphrase: 'another passphrase' }),
      'This passphrase doesn’t open this file.',
    ],
    ['an empty file', () => '', 'This file is empty. Try another copy of your backup.'],
    ['a file cut between pages', () => backup.subarray(0, -4096), DAMAGED_MESSAGE],
    ['a file cut inside a page', () => backup.subarray(0, -100), DAMAGED_MESSAGE],
    ['a file with a corrupt byte', () => flipLastByte(backup), DAMAGED_MESSAGE],
    ['a text file', () => 'Eggs, milk, oats', FOREIGN_MESSAGE],
    ['a plain database', () => createForeignDatabase(), FOREIGN_MESSAGE],
    ['another app’s encrypted database', () => createForeignDatabase(PASSPHRASE), FOREIGN_MESSAGE],
    [
      'a newer version’s file',
      () => createBackupContent(createTestDevice(), { modifySql: 'PRAGMA user_version = 999' }),
      'This journal was saved by a newer version of Daycairn. Update the app to open it.',
    ],
  ])('explains %s and changes nothing', async (_description, createContent, message) => {
    const { device } = await openRestoreSheet(await createContent());
    const expectedFiles = readDeviceFiles(device);
    await submitPassphrase();

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(readDeviceFiles(device)).toEqual(expectedFiles);
  });
});

import fs from 'node:fs';

import { screen } from '@testing-library/react-native';

import { MS_PER_MINUTE } from '../../../src/constants/time';
import type { FakeDevice } from '../../fakes/device';
import {
  createBackupContent,
  createRestoredDevice,
  createSeededDevice,
  readAllRecords,
  readDeviceFiles,
  SENTINEL,
} from '../../fixtures/privateJournal';
import { pickBackupFile, saveBackupFile, submitPassphrase } from '../../privacyActions';
import { killApp, launchApp, relaunchApp, renderApp } from '../../renderApp';
import { searchJournal } from '../../searchActions';
import { openSettingsRow } from '../../settingsActions';
import { runInJournal } from '../../testDevice';
import { backgroundAppFor, press, typeText } from '../../userActions';

const UNREADABLE_TITLE = 'Journal can’t be opened on this device';

/** Copies the recovery code on an old phone, then restores its files, but no key, to a new one. */
async function changePhone() {
  const oldDevice = await createSeededDevice();
  await launchApp(oldDevice);
  await openSettingsRow('Recovery code');
  await press('Copy code');
  await killApp(oldDevice);
  return { oldDevice, device: createRestoredDevice(oldDevice), code: oldDevice.clipboard.text };
}

async function expectSameSearchableJournal(device: FakeDevice, oldDevice: FakeDevice) {
  expect(await readAllRecords(device)).toEqual(await readAllRecords(oldDevice));
  await searchJournal(device, SENTINEL);
  expect(screen.getByText(`An entry about ${SENTINEL}.`)).toBeOnTheScreen();
  expect(screen.getByText(`A note about ${SENTINEL}.`)).toBeOnTheScreen();
  expect(screen.getByText(new RegExp(`${SENTINEL} tag.*1 entry`))).toBeOnTheScreen();
}

async function submitRecoveryCode(code: string) {
  await typeText('Recovery code', code);
  await press('Open my journal');
}

async function startFreshJournal() {
  await press('Start fresh');
  await typeText('Type START to confirm', ' start ');
  for (const label of ['Start fresh', 'Begin', 'Continue', 'Skip']) await press(label);
}

describe('a new phone opens the journal', () => {
  test('by the key backup, with no action', async () => {
    const { oldDevice, device } = await changePhone();
    device.keyBackup.items = oldDevice.keyBackup.items;
    await launchApp(device);

    expect(device.keyStorage.items).toEqual(oldDevice.keyStorage.items);
    await expectSameSearchableJournal(device, oldDevice);
  });

  test('by "Try again" once the key backup has arrived', async () => {
    const { oldDevice, device } = await changePhone();
    await launchApp(device);
    await press(/^Try again/);
    expect(screen.getByText('Your journal still can’t be opened.')).toBeOnTheScreen();

    device.keyBackup.items = oldDevice.keyBackup.items;
    await press(/^Try again/);
    await expectSameSearchableJournal(device, oldDevice);
  });

  test('by the recovery code, which is needed only once', async () => {
    const { oldDevice, device, code } = await changePhone();
    await launchApp(device);
    await submitRecoveryCode(code.toLowerCase().replaceAll('-', ' '));
    expect(screen.queryByText(UNREADABLE_TITLE)).not.toBeOnTheScreen();

    await relaunchApp(device);
    await expectSameSearchableJournal(device, oldDevice);
  });

  test('by a backup file in onboarding', async () => {
    const oldDevice = await createSeededDevice();
    await launchApp(oldDevice);
    const content = await saveBackupFile(oldDevice);
    await killApp(oldDevice);
    const { device } = await renderApp({ progress: null });
    await press('Restore from a backup file');
    await pickBackupFile(device, content);
    await submitPassphrase();

    await expectSameSearchableJournal(device, oldDevice);
  });

  test('by a backup file, and keeps the unreadable database', async () => {
    const { oldDevice, device } = await changePhone();
    const unreadableContent = readDeviceFiles(device)['documents/journal/journal.db'];
    await launchApp(device);
    await pickBackupFile(device, await createBackupContent(oldDevice));
    await submitPassphrase();

    expect(Object.values(readDeviceFiles(device)).includes(unreadableContent)).toBe(true);
    await expectSameSearchableJournal(device, oldDevice);
  });
});

describe('a journal that cannot be opened', () => {
  async function launchWithoutKey() {
    const device = createRestoredDevice(await createSeededDevice());
    const expectedFiles = readDeviceFiles(device);
    await launchApp(device);
    return { device, expectedFiles };
  }

  test.each([
    ['K7QM-4XD9', 'Check the code. It has 13 groups of 4 letters and digits.'],
    ['0'.repeat(52), 'This code doesn’t open this journal.'],
  ])('is unchanged by the code %s', async (code, message) => {
    const { device, expectedFiles } = await launchWithoutKey();
    await submitRecoveryCode(code);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(readDeviceFiles(device)).toEqual(expectedFiles);
  });

  test('is unchanged by a backup file with a wrong passphrase', async () => {
    const { device, expectedFiles } = await launchWithoutKey();
    await pickBackupFile(device, await createBackupContent(await createSeededDevice()));
    await submitPassphrase('another passphrase');

    expect(screen.getByText('This passphrase doesn’t open this file.')).toBeOnTheScreen();
    expect(readDeviceFiles(device)).toEqual(expectedFiles);
  });

  test('is not replaced until the confirmation is typed', async () => {
    await launchWithoutKey();
    await press('Start fresh');
    await typeText('Type START to confirm', 'STAR');

    expect(screen.getAllByRole('button', { name: 'Start fresh' }).at(-1)).toBeDisabled();
  });

  test('after a keychain error offers a retry and no fresh start', async () => {
    const device = await createSeededDevice();
    device.keyStorage.error = new Error('User interaction is not allowed');
    await launchApp(device);
    expect(screen.queryByText('Start fresh')).not.toBeOnTheScreen();

    device.keyStorage.error = null;
    await press('Try again');
    expect(screen.getByText('STEP 42 · FOREST')).toBeOnTheScreen();
  });

  test('from a newer version asks for an update and offers no fresh start', async () => {
    const device = await createSeededDevice();
    await runInJournal(device, (sql) => sql.execute('PRAGMA user_version = 999'));
    await launchApp(device);

    expect(screen.getByText(/Update the app to open it/)).toBeOnTheScreen();
    expect(screen.queryByText('Start fresh')).not.toBeOnTheScreen();
  });

  test('because it is truncated offers a backup file', async () => {
    const device = await createSeededDevice();
    fs.truncateSync(`${device.files.documentDirectory}/journal/journal.db`, 8192);
    await launchApp(device);

    expect(screen.getByText(/damaged or incomplete/)).toBeOnTheScreen();
    expect(screen.getByText('Restore from a backup file')).toBeOnTheScreen();
  });
});

describe('after a fresh start', () => {
  test('Settings recovers the earlier journal by its code', async () => {
    const { oldDevice, device, code } = await changePhone();
    await launchApp(device);
    await startFreshJournal();
    await openSettingsRow('Recover earlier journal');
    await typeText('Recovery code', code);
    await press('Also switch to its step', 'switch');
    await press('Restore');
    expect(screen.queryByText('Recover earlier journal')).not.toBeOnTheScreen();

    await press('Back');
    await expectSameSearchableJournal(device, oldDevice);
  });

  test('the recovery sheet stays closed after a relock and a later unlock', async () => {
    const { device } = await changePhone();
    await launchApp(device);
    await startFreshJournal();
    await press('Settings');
    await press(/lock/i, 'switch');
    await press('Recover earlier journal');
    await backgroundAppFor(device, MS_PER_MINUTE);
    await press('Backup file');
    await press('Back');

    expect(screen.queryByText('Also switch to its step')).not.toBeOnTheScreen();
  });

  test('the code of a key that arrives late needs authentication', async () => {
    const { oldDevice, device, code } = await changePhone();
    await launchApp(device);
    await startFreshJournal();
    device.keyBackup.items = oldDevice.keyBackup.items;
    device.authenticator.isAccepting = false;
    await openSettingsRow('Recover earlier journal');

    expect(screen.queryByDisplayValue(code)).not.toBeOnTheScreen();
  });

  test('a key that arrives late fills in the code', async () => {
    const { oldDevice, device, code } = await changePhone();
    await launchApp(device);
    await startFreshJournal();
    device.keyBackup.items = oldDevice.keyBackup.items;
    await openSettingsRow('Recover earlier journal');

    expect(screen.getByDisplayValue(code)).toBeOnTheScreen();
  });
});

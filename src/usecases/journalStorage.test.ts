import fs from 'node:fs';

import {
  createRestoredDevice,
  createSeededDevice,
  readDeviceFiles,
} from '../../test/fixtures/privateJournal';
import { createTestDevice, runInJournal } from '../../test/testDevice';

import { saveKeyCopies } from './journalKey';
import { createJournalStorage } from './journalStorage';

const DATABASE_PATH = 'documents/journal/journal.db';
const KEY_ID_PATH = 'documents/journal/key-id';

async function restoreWithoutKey() {
  const oldDevice = await createSeededDevice();
  const { key, keyId } = await createJournalStorage(oldDevice).open();
  const device = createRestoredDevice(oldDevice);
  return {
    device,
    journal: createJournalStorage(device),
    key,
    keyId,
    keyName: `journal-key-${keyId}`,
  };
}

describe('on the first launch', () => {
  test('concurrent opens create one key', async () => {
    const device = createTestDevice();
    const journal = createJournalStorage(device);
    await Promise.all([journal.open(), journal.open()]);

    expect([...device.keyStorage.items.values()]).toEqual([
      expect.stringMatching(/^[0-9a-f]{64}$/),
    ]);
  });

  test('no database is created when the key cannot be read back', async () => {
    const device = createTestDevice();
    device.keyStorage.setItem = async () => undefined;

    await expect(createJournalStorage(device).open()).rejects.toMatchObject({
      code: 'keyStorageUnavailable',
    });
    expect(readDeviceFiles(device)).toEqual({});
  });

  test('nothing is written without SQLCipher', async () => {
    const device = createTestDevice();
    const { open } = device.sqlite;
    device.sqlite.open = async (path) => ({ ...(await open(path)), getAll: async () => [] });

    await expect(createJournalStorage(device).open()).rejects.toMatchObject({
      code: 'encryptionUnavailable',
    });
    expect(readDeviceFiles(device)[DATABASE_PATH]).toBe('');
  });
});

describe('on a restored phone', () => {
  test.each([
    ['wrong', 'f'.repeat(64)],
    ['malformed', 'null'],
  ])('the key backup replaces a %s stored key', async (_description, storedKey) => {
    const { device, journal, key, keyName } = await restoreWithoutKey();
    device.keyStorage.items.set(keyName, storedKey);
    device.keyBackup.items.set(keyName, key);

    await expect(journal.open()).resolves.toMatchObject({ key });
  });

  test('the key backup opens the journal while the keychain fails', async () => {
    const { device, journal, key, keyName } = await restoreWithoutKey();
    device.keyStorage.error = new Error('User interaction is not allowed');
    device.keyBackup.items.set(keyName, key);

    await expect(journal.open()).resolves.toMatchObject({ key });
  });

  test('a keychain error is not reported as a missing key', async () => {
    const { device, journal } = await restoreWithoutKey();
    device.keyStorage.error = new Error('User interaction is not allowed');

    await expect(journal.open()).rejects.toMatchObject({ code: 'keyStorageUnavailable' });
  });

  test('a phone without a key backup reports a missing key', async () => {
    const { device, journal } = await restoreWithoutKey();
    device.keyBackup.error = new Error('Play services are missing');

    await expect(journal.open()).rejects.toMatchObject({ code: 'wrongKey' });
  });

  test('failed attempts change no file', async () => {
    const { device, journal } = await restoreWithoutKey();
    const expectedFiles = readDeviceFiles(device);
    await Promise.allSettled([journal.open(), journal.openWithKey('f'.repeat(64))]);

    expect(readDeviceFiles(device)).toEqual(expectedFiles);
  });

  test('a recovered key is stored even when the key id was lost', async () => {
    const { device, journal, key } = await restoreWithoutKey();
    fs.rmSync(`${device.files.documentDirectory}/journal/key-id`);
    await saveKeyCopies(device, (await journal.openWithKey(key)).keyId, key);

    await expect(createJournalStorage(device).open()).resolves.toMatchObject({ key });
  });

  test('a fresh start keeps the unreadable database with its key id', async () => {
    const { device, journal } = await restoreWithoutKey();
    const oldFiles = readDeviceFiles(device);
    await journal.startFresh();

    const archivedFiles = Object.entries(readDeviceFiles(device)).filter(([path]) =>
      path.includes('/earlier-'),
    );
    expect(archivedFiles.map(([, content]) => content)).toEqual([
      oldFiles[DATABASE_PATH],
      oldFiles[KEY_ID_PATH],
    ]);
  });

  test('erasing deletes an earlier journal and its key too', async () => {
    const { device, journal, key, keyName } = await restoreWithoutKey();
    await journal.startFresh();
    device.keyBackup.items.set(keyName, key);
    await journal.erase();

    expect(readDeviceFiles(device)).toEqual({});
    expect([...device.keyStorage.items, ...device.keyBackup.items]).toEqual([]);
  });
});

test('a journal from a newer version is refused untouched', async () => {
  const device = createTestDevice();
  await runInJournal(device, (sql) => sql.execute('PRAGMA user_version = 999'));
  const expectedFiles = readDeviceFiles(device);

  await expect(createJournalStorage(device).open()).rejects.toMatchObject({ code: 'newerVersion' });
  expect(readDeviceFiles(device)).toEqual(expectedFiles);
});

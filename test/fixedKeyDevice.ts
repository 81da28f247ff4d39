/** A phone with a known journal key, whose files another process or a later version can open. */
import type { Database } from '../src/database/database';
import { openJournalDatabase } from '../src/database/openJournalDatabase';
import { getDatabasePath, getJournalDirectory, saveKeyId } from '../src/usecases/journalFiles';
import { getKeyName } from '../src/usecases/journalKey';

import { createFakeDevice, type FakeDevice } from './fakes/device';

/** The files in fixtures/formats depend on both values. */
const TEST_KEY_ID = 'test-key';
const TEST_KEY = '000102030405060708090a0b0c0d0e0f101112131415161718191a1b1c1d1e1f';

export const TODAY = '2027-03-08';

export function createFixedKeyDevice(rootDirectory: string): FakeDevice {
  const device = createFakeDevice(rootDirectory, `${TODAY}T21:00`);
  device.keyStorage.items.set(getKeyName(TEST_KEY_ID), TEST_KEY);
  return device;
}

export async function createFixedKeyJournal({ files, sqlite }: FakeDevice): Promise<Database> {
  const directory = getJournalDirectory(files);
  await saveKeyId(files, directory, TEST_KEY_ID);
  return openJournalDatabase(sqlite, getDatabasePath(directory), TEST_KEY);
}

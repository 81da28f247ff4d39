import { createJournalStorage } from '../../src/usecases/journalStorage';
import { createFakeKeyValueStorage } from '../../test/fakes/keyValueStorage';
import type { PreviewDevice } from '../previewDevice';

import { seedHistory } from './history';

/** Seeds a journal whose key is stored nowhere. Its recovery code is 52 zeros. */
function seedJournalWithoutKey(device: PreviewDevice): Promise<void> {
  const random = { ...device.random, getBytes: async (count: number) => new Uint8Array(count) };
  const keyStorage = createFakeKeyValueStorage();
  return seedHistory({ ...device, random, keyStorage }, { doneStepCount: 39 });
}

export const PRIVACY_SCENARIOS: Record<string, (device: PreviewDevice) => Promise<void>> = {
  locked: (device) => seedHistory(device, { doneStepCount: 41, lockOn: true }),
  'missing-key': seedJournalWithoutKey,
  async 'keychain-error'(device) {
    await seedJournalWithoutKey(device);
    device.keyStorage.getItem = () => Promise.reject(new Error('The keychain is unavailable'));
  },
  async 'newer-version'(device) {
    const journal = createJournalStorage(device);
    const { database } = await journal.open();
    await database.write((sql) => sql.execute('PRAGMA user_version = 999'));
    await journal.close();
  },
  /** An earlier journal, no biometrics, a failing key backup and a journal over the quota. */
  async 'privacy-warnings'(device) {
    await seedJournalWithoutKey(device);
    const journal = createJournalStorage(device);
    await journal.startFresh();
    await journal.close();
    await seedHistory(device, { doneStepCount: 0 });
    device.authenticator.getEnrolledLevel = async () => 'passcode';
    device.keyBackup.setItem = () => Promise.reject(new Error('Block Store is unavailable'));
    device.keyBackup.fileQuotaByteCount = 1;
  },
};

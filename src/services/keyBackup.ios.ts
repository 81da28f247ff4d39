import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { KeyBackup } from '../types/services/privacy';

async function getItem(name: string): Promise<string | null> {
  const credentials = await getGenericPassword({ service: name, cloudSync: true });
  return credentials ? credentials.password : null;
}

/** Synchronizable keychain items, which iCloud Keychain encrypts end to end. */
export function createKeyBackup(): KeyBackup {
  return {
    fileQuotaByteCount: null,
    getItem,
    async setItem(name, value) {
      // `setGenericPassword` deletes the item first, and that deletion would be synchronized.
      if ((await getItem(name)) === value) return;
      await setGenericPassword(name, value, {
        service: name,
        cloudSync: true,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK,
      });
    },
    async removeItem(name) {
      await resetGenericPassword({ service: name, cloudSync: true });
    },
  };
}

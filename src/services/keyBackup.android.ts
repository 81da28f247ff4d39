import { requireNativeModule } from 'expo';

import type { KeyBackup } from '../types/services/privacy';

const AUTO_BACKUP_QUOTA_BYTE_COUNT = 25 * 1024 * 1024;

/** Implemented in modules/block-store. Every call rejects on a phone without Play services. */
interface BlockStoreModule {
  getItem(name: string): Promise<string | null>;
  /** Resolves whether the cloud backup includes the item. A device transfer always does. */
  setItem(name: string, value: string): Promise<boolean>;
  /** Resolves whether the item existed. */
  removeItem(name: string): Promise<boolean>;
}

export function createKeyBackup(): KeyBackup {
  const blockStore = requireNativeModule<BlockStoreModule>('BlockStore');
  return {
    fileQuotaByteCount: AUTO_BACKUP_QUOTA_BYTE_COUNT,
    getItem: (name) => blockStore.getItem(name),
    async setItem(name, value) {
      if (!(await blockStore.setItem(name, value))) {
        throw new Error(`${name} has no cloud backup: end-to-end encryption is unavailable`);
      }
    },
    async removeItem(name) {
      await blockStore.removeItem(name);
    },
  };
}

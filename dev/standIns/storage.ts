import type { KeyValueStorage } from '../../src/types/services/storage';

import { rejectAfterShutdown } from './shutdown';

export function createBrowserStorage(prefix: string, shutdownSignal: AbortSignal): KeyValueStorage {
  const storage: KeyValueStorage = {
    getItem: async (name) => localStorage.getItem(`${prefix}/${name}`),
    setItem: async (name, value) => localStorage.setItem(`${prefix}/${name}`, value),
    removeItem: async (name) => localStorage.removeItem(`${prefix}/${name}`),
  };
  return rejectAfterShutdown(storage, shutdownSignal);
}

import type { KeyValueStorage } from '../types/services/storage';

interface SliceStorage extends KeyValueStorage {
  retryFailedWrites(): Promise<void>;
}

/** Adapts `storage` for redux-persist, which loses data after a failed read or write. */
export function createSliceStorage(
  storage: KeyValueStorage,
  onWriteFailed: (error: unknown) => void,
): SliceStorage {
  const unreadNames = new Set<string>();
  const unwrittenValues = new Map<string, string>();

  async function writeItem(name: string, value: string): Promise<void> {
    const isAlreadyFailing = unwrittenValues.delete(name);
    try {
      await storage.setItem(name, value);
    } catch (error) {
      unwrittenValues.set(name, value);
      if (!isAlreadyFailing) onWriteFailed(error);
    }
  }

  return {
    async getItem(name) {
      try {
        return await storage.getItem(name);
      } catch (error) {
        unreadNames.add(name);
        throw error;
      }
    },
    async setItem(name, value) {
      // The write that follows a failed read holds the defaults.
      if (!unreadNames.delete(name)) await writeItem(name, value);
    },
    removeItem: (name) => storage.removeItem(name),
    async retryFailedWrites() {
      await Promise.all([...unwrittenValues].map(([name, value]) => writeItem(name, value)));
    },
  };
}

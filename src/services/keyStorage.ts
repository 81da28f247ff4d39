import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { KeyValueStorage } from '../types/services/storage';

/** With the default accessibility class, a read throws while the phone is locked. */
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

export const keyStorage: KeyValueStorage = {
  getItem: (name) => getItemAsync(name, OPTIONS),
  setItem: (name, value) => setItemAsync(name, value, OPTIONS),
  removeItem: (name) => deleteItemAsync(name, OPTIONS),
};

/** A key has two copies, in `keyStorage` and `keyBackup`. Its random id keeps it from replacing another. */
import { hex } from '@scure/base';

import type { Services } from '../types/services';
import { AppError } from '../utils/errors';

const KEY_BYTE_COUNT = 32;

export const getKeyName = (keyId: string): string => `journal-key-${keyId}`;

export function createKeyStorageError(cause: unknown): AppError {
  return new AppError('keyStorageUnavailable', `keyStorage failed: ${String(cause)}`, { cause });
}

/** Reads the new key back, so that no database is created with a key that was not stored. */
export async function createKey({ keyStorage, random }: Services, keyId: string): Promise<string> {
  const key = hex.encode(await random.getBytes(KEY_BYTE_COUNT));
  const name = getKeyName(keyId);
  try {
    await keyStorage.setItem(name, key);
    if ((await keyStorage.getItem(name)) === key) return key;
  } catch (error) {
    throw createKeyStorageError(error);
  }
  throw createKeyStorageError(`${name} was not read back`);
}

/** Writes each copy independently of the other, and rejects if either write fails. */
export async function saveKeyCopies(
  { keyStorage, keyBackup }: Services,
  keyId: string,
  key: string,
): Promise<void> {
  const name = getKeyName(keyId);

  async function repairKeyStorage(): Promise<void> {
    const [read] = await Promise.allSettled([keyStorage.getItem(name)]);
    if (read.status === 'rejected' || read.value !== key) await keyStorage.setItem(name, key);
  }

  await Promise.all([repairKeyStorage(), keyBackup.setItem(name, key)]);
}

export async function deleteKeyCopies(
  { keyStorage, keyBackup }: Services,
  keyId: string,
): Promise<void> {
  // Without Play services `keyBackup` always rejects, and holds no copy.
  await Promise.allSettled([keyBackup.removeItem(getKeyName(keyId))]);
  await keyStorage.removeItem(getKeyName(keyId));
}

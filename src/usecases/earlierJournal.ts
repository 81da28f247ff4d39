/** An earlier journal is one that could not be opened, and was archived by a fresh start. */
import { assertPagesIntact } from '../database/cipher';
import type { Database } from '../database/database';
import { openIfKeyMatches } from '../database/openJournalDatabase';
import type { Services } from '../types/services';
import { AppError } from '../utils/errors';

import { findKeyId, getDatabasePath, listEarlierDirectories } from './journalFiles';
import { getKeyName } from './journalKey';

/** Finds the key of an earlier journal that was synchronized after the fresh start. */
export async function findEarlierKey({ files, keyBackup }: Services): Promise<string | null> {
  for (const directory of await listEarlierDirectories(files)) {
    const keyId = await findKeyId(files, directory);
    const key = keyId && (await keyBackup.getItem(getKeyName(keyId)));
    if (key) return key;
  }
  return null;
}

/** Runs `mergeRecords` on the earlier journal that `key` opens, and deletes it once that succeeds. */
export async function recoverEarlierJournal(
  { files, sqlite }: Services,
  key: string,
  mergeRecords: (earlierJournal: Database) => Promise<void>,
): Promise<void> {
  for (const directory of await listEarlierDirectories(files)) {
    const database = await openIfKeyMatches(sqlite, getDatabasePath(directory), key);
    if (!database) continue;
    try {
      await database.read(assertPagesIntact);
      await mergeRecords(database);
    } finally {
      await database.close();
    }
    return files.deletePath(directory);
  }
  throw new AppError('wrongRecoveryCode', 'key opens no earlier journal');
}

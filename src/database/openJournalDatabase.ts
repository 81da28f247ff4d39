import type { SqliteService } from '../types/services/storage';

import { isWrongKeyError, openEncryptedConnection } from './cipher';
import { createDatabase, type Database } from './database';
import { migrateDatabase } from './migrate';

/** Opens or creates the encrypted journal at `path`, and brings its schema up to date. */
export async function openJournalDatabase(
  sqlite: SqliteService,
  path: string,
  key: string,
): Promise<Database> {
  const database = createDatabase(await openEncryptedConnection(sqlite, path, key));
  try {
    await migrateDatabase(database);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}

/** `openJournalDatabase` that resolves `null` when `key` does not decrypt the file. */
export async function openIfKeyMatches(
  sqlite: SqliteService,
  path: string,
  key: string,
): Promise<Database | null> {
  try {
    return await openJournalDatabase(sqlite, path, key);
  } catch (error) {
    if (isWrongKeyError(error)) return null;
    throw error;
  }
}

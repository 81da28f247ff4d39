/** A backup file is a copy of the journal database with one more table, `backupPreferences`. */
import type { SqlConnection } from '../types/services/storage';
import { AppError } from '../utils/errors';

import { assertPagesIntact, exportEncryptedCopy } from './cipher';
import { getSchemaVersion } from './migrate';
import { findRow, getRow } from './rows';

export function exportBackup(
  sql: SqlConnection,
  path: string,
  passphrase: string,
  preferences: unknown,
): Promise<void> {
  return exportEncryptedCopy(sql, path, passphrase, async () => {
    // `sqlcipher_export` does not copy `user_version`.
    await sql.execute(
      `PRAGMA copy.user_version = ${await getSchemaVersion(sql)};
       CREATE TABLE copy.backupPreferences (json TEXT NOT NULL) STRICT`,
    );
    await sql.run('INSERT INTO copy.backupPreferences VALUES (?)', [JSON.stringify(preferences)]);
  });
}

export async function assertValidBackup(sql: SqlConnection): Promise<void> {
  await assertPagesIntact(sql);
  if (!(await findRow(sql, "SELECT 1 FROM sqlite_master WHERE name = 'backupPreferences'"))) {
    throw new AppError('notBackup', 'The database has no backupPreferences table');
  }
}

export async function getBackupPreferences(sql: SqlConnection): Promise<unknown> {
  const row = await getRow<{ json: string }>(sql, 'SELECT json FROM backupPreferences');
  return JSON.parse(row.json);
}

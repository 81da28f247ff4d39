import type { SqlConnection } from '../types/services/storage';
import { AppError } from '../utils/errors';

import type { Database } from './database';
import { MIGRATIONS } from './migrations';
import { getRow } from './rows';

export async function getSchemaVersion(sql: SqlConnection): Promise<number> {
  const row = await getRow<{ user_version: number }>(sql, 'PRAGMA user_version');
  return row.user_version;
}

/** Applies each pending migration in its own transaction. Refuses a newer database untouched. */
export async function migrateDatabase(database: Database, migrations = MIGRATIONS): Promise<void> {
  const schemaVersion = await database.read(getSchemaVersion);
  if (schemaVersion > migrations.length) {
    throw new AppError(
      'newerVersion',
      `Schema version ${schemaVersion} is newer than supported version ${migrations.length}`,
    );
  }
  for (const [index, source] of migrations.slice(schemaVersion).entries()) {
    const version = schemaVersion + index + 1;
    try {
      await database.write((sql) => sql.execute(`${source}; PRAGMA user_version = ${version}`));
    } catch (error) {
      throw new Error(`Migration ${version} failed: ${String(error)}`, { cause: error });
    }
  }
}

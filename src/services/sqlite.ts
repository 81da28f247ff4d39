import { openDatabaseAsync, type SQLiteOpenOptions } from 'expo-sqlite';

import type { SqliteService, SqlValue } from '../types/services/storage';

const OPEN_OPTIONS: SQLiteOpenOptions = {
  // A cached connection would keep the key of an earlier attempt.
  useNewConnection: true,
  // Finalizing FTS5's internal statements makes the close a use-after-free.
  finalizeUnusedStatementsBeforeClosing: false,
};

/** iOS binds text as a C string, which would drop everything after a NUL character. */
function removeNulCharacters(parameters: SqlValue[] = []): SqlValue[] {
  return parameters.map((value) =>
    typeof value === 'string' ? value.replaceAll('\0', '') : value,
  );
}

export const sqlite: SqliteService = {
  async open(path) {
    const separatorIndex = path.lastIndexOf('/');
    const directory = path.slice(0, separatorIndex);
    const fileName = path.slice(separatorIndex + 1);
    const database = await openDatabaseAsync(fileName, OPEN_OPTIONS, directory);
    return {
      execute: (source) => database.execAsync(source),
      run: async (source, parameters) =>
        (await database.runAsync(source, removeNulCharacters(parameters))).changes,
      getAll: (source, parameters) => database.getAllAsync(source, removeNulCharacters(parameters)),
      close: () => database.closeAsync(),
    };
  },
};

import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';

import { Database } from '@signalapp/sqlcipher';

import type { SqlConnection } from '../../src/types/services/storage';

/** Real SQLCipher on real files. */
export function createFakeSqlite() {
  const openDatabases = new Set<Database>();

  function closeDatabase(database: Database) {
    if (openDatabases.delete(database)) database.close();
  }

  const sqlite = {
    /** Called before each statement. Throw from it to inject a fault. */
    beforeStatement: (_source: string, _path: string): void => undefined,
    async open(path: string): Promise<SqlConnection> {
      mkdirSync(dirname(path), { recursive: true });
      const database = new Database(path);
      openDatabases.add(database);
      // Otherwise every test with a wrong key prints SQLCipher's log.
      database.exec('PRAGMA cipher_log_level = NONE');

      function runStatement<Result>(
        source: string,
        task: (statement: ReturnType<Database['prepare']>) => Result,
      ) {
        sqlite.beforeStatement(source, path);
        const statement = database.prepare(source);
        try {
          return task(statement);
        } finally {
          statement.close();
        }
      }

      return {
        async execute(source) {
          sqlite.beforeStatement(source, path);
          database.exec(source);
        },
        run: async (source, parameters = []) =>
          runStatement(source, (statement) => statement.run(parameters).changes),
        getAll: async <Row>(source: string, parameters = []) =>
          runStatement(source, (statement) => statement.all(parameters) as Row[]),
        close: async () => closeDatabase(database),
      };
    },
    handleProcessExit: () => openDatabases.forEach(closeDatabase),
  };
  return sqlite;
}

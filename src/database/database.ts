import { Mutex } from 'async-mutex';

import type { SqlConnection } from '../types/services/storage';

type SqlTask<Result> = (sql: SqlConnection) => Promise<Result>;

/** One connection behind one queue. A task that awaits another task of the same queue deadlocks. */
export interface Database {
  /** Runs `task` outside a transaction. No other task runs until it settles. */
  read<Result>(task: SqlTask<Result>): Promise<Result>;
  /** Runs `task` in a transaction, which is rolled back if `task` rejects. */
  write<Result>(task: SqlTask<Result>): Promise<Result>;
  close(): Promise<void>;
}

async function runTransaction<Result>(sql: SqlConnection, task: SqlTask<Result>): Promise<Result> {
  await sql.execute('BEGIN IMMEDIATE');
  try {
    const result = await task(sql);
    await sql.execute('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and the failing ROLLBACK would mask `error`.
    await Promise.allSettled([sql.execute('ROLLBACK')]);
    throw error;
  }
}

export function createDatabase(connection: SqlConnection): Database {
  const mutex = new Mutex();
  return {
    read: (task) => mutex.runExclusive(() => task(connection)),
    write: (task) => mutex.runExclusive(() => runTransaction(connection, task)),
    close: () => mutex.runExclusive(() => connection.close()),
  };
}

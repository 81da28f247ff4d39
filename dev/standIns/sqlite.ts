import type { SqliteService } from '../../src/types/services/storage';

import { simulateCipher } from './cipher';

let worker: Worker | undefined;

/** Calls one of the methods in dev/public/sqliteWorker.js. */
export function callSqliteWorker<Result>(
  method: string,
  ...parameters: unknown[]
): Promise<Result> {
  const { port1, port2 } = new MessageChannel();
  worker ??= new window.Worker('/sqliteWorker.js', { type: 'module' });
  worker.postMessage({ method, parameters }, [port2]);
  return new Promise((resolve, reject) => {
    port1.onmessage = ({ data }) => {
      port1.close();
      if ('result' in data) resolve(data.result);
      else reject(new Error(data.errorMessage));
    };
  });
}

/** Real SQLite without a cipher. */
export const sqlite: SqliteService = {
  async open(path) {
    const connectionId = await callSqliteWorker<number>('open', path);
    return simulateCipher({
      execute: (source) => callSqliteWorker('run', connectionId, source),
      run: (source, parameters) => callSqliteWorker('run', connectionId, source, parameters),
      getAll: (source, parameters) => callSqliteWorker('getAll', connectionId, source, parameters),
      close: () => callSqliteWorker('close', connectionId),
    });
  },
};

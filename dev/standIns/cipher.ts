import { getRow } from '../../src/database/rows';
import type { SqlConnection, SqlValue } from '../../src/types/services/storage';

const KEY_PRAGMA_PATTERN = /^PRAGMA key = '(.*)'$/s;

function getChecksum(key: string): number {
  return [...key].reduce((sum, character) => (sum * 31 + character.charCodeAt(0)) | 0, 1);
}

/**
 * Answers SQLCipher's own statements on a plain connection. Nothing is encrypted: a file keeps a
 * checksum of its key in `application_id`, so that a wrong key fails as it does on a phone.
 */
export function simulateCipher(connection: SqlConnection): SqlConnection {
  let isKeyWrong = false;

  async function applyKey(key: string): Promise<void> {
    const row = await getRow<{ application_id: number }>(connection, 'PRAGMA application_id');
    if (row.application_id !== 0) isKeyWrong = row.application_id !== getChecksum(key);
    else await connection.execute(`PRAGMA application_id = ${getChecksum(key)}`);
  }

  async function attachCopy(path: string, key: string): Promise<number> {
    await connection.run('VACUUM INTO ?', [path]);
    await connection.run('ATTACH DATABASE ? AS copy', [path]);
    return connection.run(`PRAGMA copy.application_id = ${getChecksum(key)}`);
  }

  return {
    ...connection,
    execute(source) {
      const key = KEY_PRAGMA_PATTERN.exec(source)?.[1]?.replaceAll("''", "'");
      return key === undefined ? connection.execute(source) : applyKey(key);
    },
    run: (source, parameters) =>
      source === 'ATTACH DATABASE ? AS copy KEY ?'
        ? attachCopy(...(parameters as [string, string]))
        : connection.run(source, parameters),
    async getAll<Row>(source: string, parameters?: SqlValue[]) {
      if (source === 'PRAGMA cipher_version') return [{ cipher_version: 'none' } as Row];
      if (source.includes('sqlcipher_export')) return [];
      if (isKeyWrong) throw new Error('file is not a database');
      return connection.getAll<Row>(source, parameters);
    },
  };
}

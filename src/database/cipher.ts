import type { SqlConnection, SqliteService } from '../types/services/storage';
import { AppError } from '../utils/errors';

const KEY_PATTERN = /^[0-9a-f]{64}$/;
const CACHE_SIZE_KIB = 16_384;

/** Without SQLCipher, `PRAGMA key` succeeds and the file is written as plaintext. */
async function assertCipherAvailable(connection: SqlConnection): Promise<void> {
  const rows = await connection.getAll('PRAGMA cipher_version');
  if (rows.length === 0) {
    throw new AppError('encryptionUnavailable', 'PRAGMA cipher_version returned no row');
  }
}

/** `PRAGMA key` accepts any key; only the first read reveals a wrong one. */
async function assertKeyMatches(connection: SqlConnection): Promise<void> {
  try {
    await connection.getAll('SELECT count(*) FROM sqlite_master');
  } catch (error) {
    if (!String(error).includes('file is not a database')) throw error;
    throw new AppError('wrongKey', 'The key does not decrypt the database', { cause: error });
  }
}

/** Opens the SQLCipher database at `path` with `key`, a raw 256-bit key in hexadecimal. */
export async function openEncryptedConnection(
  sqlite: SqliteService,
  path: string,
  key: string,
): Promise<SqlConnection> {
  if (!KEY_PATTERN.test(key)) throw new Error('key must be 64 lowercase hexadecimal digits');
  const connection = await sqlite.open(path);
  try {
    await connection.execute(`PRAGMA key = "x'${key}'"`);
    await assertCipherAvailable(connection);
    await assertKeyMatches(connection);
    await connection.execute(`PRAGMA foreign_keys = ON; PRAGMA cache_size = -${CACHE_SIZE_KIB}`);
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

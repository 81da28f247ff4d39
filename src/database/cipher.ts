import type { SqlConnection, SqliteService } from '../types/services/storage';
import { AppError } from '../utils/errors';

/** SQLCipher 4's default. A complete file has a whole number of pages. */
export const PAGE_BYTE_COUNT = 4096;

const KEY_PATTERN = /^[0-9a-f]{64}$/;
const CACHE_SIZE_KIB = 16_384;

/** Without SQLCipher, `PRAGMA key` succeeds and the file is written as plaintext. */
async function assertCipherAvailable(connection: SqlConnection): Promise<void> {
  const rows = await connection.getAll('PRAGMA cipher_version');
  if (rows.length === 0) {
    throw new AppError('encryptionUnavailable', 'PRAGMA cipher_version returned no row');
  }
}

function classifyOpenError(error: unknown): unknown {
  if (String(error).includes('file is not a database')) {
    return new AppError('wrongKey', 'The key does not decrypt the database', { cause: error });
  }
  if (String(error).includes('malformed')) {
    return new AppError('damagedFile', 'The database is malformed', { cause: error });
  }
  return error;
}

export function isWrongKeyError(error: unknown): boolean {
  return error instanceof AppError && error.code === 'wrongKey';
}

/** `secret` is a passphrase, or a raw key in SQLCipher's `x'…'` notation. */
async function openConnection(
  sqlite: SqliteService,
  path: string,
  secret: string,
): Promise<SqlConnection> {
  const connection = await sqlite.open(path);
  try {
    // A pragma takes no bound parameters.
    await connection.execute(`PRAGMA key = '${secret.replaceAll("'", "''")}'`);
    await assertCipherAvailable(connection);
    // `PRAGMA key` accepts any key; only the first read reveals a wrong one.
    await connection.getAll('SELECT count(*) FROM sqlite_master');
    await connection.execute(`PRAGMA foreign_keys = ON; PRAGMA cache_size = -${CACHE_SIZE_KIB}`);
    return connection;
  } catch (error) {
    await connection.close();
    throw classifyOpenError(error);
  }
}

/** Opens the SQLCipher database at `path` with `key`, a raw 256-bit key in hexadecimal. */
export async function openEncryptedConnection(
  sqlite: SqliteService,
  path: string,
  key: string,
): Promise<SqlConnection> {
  if (!KEY_PATTERN.test(key)) {
    throw new AppError('wrongKey', 'key must be 64 lowercase hexadecimal digits');
  }
  return openConnection(sqlite, path, `x'${key}'`);
}

/** Keyboards differ in how they compose accents, and an empty passphrase writes plaintext. */
function normalizePassphrase(passphrase: string): string {
  if (passphrase === '') throw new AppError('wrongPassphrase', 'passphrase must not be empty');
  return passphrase.normalize('NFC');
}

/** Opens a file that `exportEncryptedCopy` wrote. */
export async function openPassphraseConnection(
  sqlite: SqliteService,
  path: string,
  passphrase: string,
): Promise<SqlConnection> {
  return openConnection(sqlite, path, normalizePassphrase(passphrase));
}

/**
 * Copies the database to a new file at `path`, and runs `finishCopy` while that file is attached
 * as the schema `copy`. `sql` must not be in a transaction.
 */
export async function exportEncryptedCopy(
  sql: SqlConnection,
  path: string,
  passphrase: string,
  finishCopy: () => Promise<void>,
): Promise<void> {
  // After a failed DETACH, the name would stay taken until the next launch.
  const schemas = await sql.getAll<{ name: string }>('PRAGMA database_list');
  if (schemas.some(({ name }) => name === 'copy')) await sql.execute('DETACH DATABASE copy');

  await sql.run('ATTACH DATABASE ? AS copy KEY ?', [path, normalizePassphrase(passphrase)]);
  try {
    await sql.getAll("SELECT sqlcipher_export('copy')");
    await finishCopy();
  } finally {
    await sql.execute('DETACH DATABASE copy');
  }
}

/** Verifies the HMAC of every page. */
export async function assertPagesIntact(sql: SqlConnection): Promise<void> {
  const failures = await sql.getAll('PRAGMA cipher_integrity_check');
  if (failures.length > 0) {
    throw new AppError('damagedFile', `cipher_integrity_check reported ${failures.length} errors`);
  }
}

import { assertValidBackup, exportBackup } from '../database/backup';
import { isWrongKeyError, openPassphraseConnection, PAGE_BYTE_COUNT } from '../database/cipher';
import { createDatabase, type Database } from '../database/database';
import { migrateDatabase } from '../database/migrate';
import { saveLastBackupAt } from '../database/privacy';
import type { BackupPreferences } from '../domain/backupPreferences';
import { toLocalDate } from '../domain/localDate';
import type { Services } from '../types/services';
import type { FileService, PickedFile } from '../types/services/storage';
import { AppError } from '../utils/errors';

/** A century of daily entries takes less than a fifth of this. */
const MAX_BACKUP_BYTE_COUNT = 1024 ** 3;
const PLAIN_DATABASE_HEADER = 'SQLite format 3';

export interface EncryptedBackup {
  file: PickedFile;
  passphrase: string;
}

const getBackupDirectory = (files: FileService): string => `${files.cacheDirectory}/backup`;

function createTemporaryPath({ files, random }: Services): string {
  return `${getBackupDirectory(files)}/${random.createUuid()}`;
}

/** A shared file stays until the next launch, because Android's receiver may read it late. */
export function deleteTemporaryBackups(files: FileService): Promise<void> {
  return files.deletePath(getBackupDirectory(files));
}

/** Writes a backup file and opens the share sheet with it. */
export async function shareBackupFile(
  services: Services,
  database: Database,
  passphrase: string,
  preferences: BackupPreferences,
): Promise<void> {
  const { clock, files, sqlite } = services;
  const nowMs = clock.getNowMs();
  const path = `${createTemporaryPath(services)}/backup-${toLocalDate(new Date(nowMs))}.daycairn`;
  try {
    // Opening creates the missing directory, which ATTACH does not.
    await (await sqlite.open(path)).close();
    await database.read((sql) => exportBackup(sql, path, passphrase, preferences));
    await files.shareFile(path, 'application/octet-stream');
  } catch (error) {
    await files.deletePath(path);
    throw error;
  }
  await database.write((sql) => saveLastBackupAt(sql, nowMs));
}

/** A backup has no plaintext header, so only its length and SQLite's header rule a file out. */
async function createDecryptionError(file: PickedFile): Promise<AppError> {
  const header = String.fromCharCode(...(await file.readBytes(0, PLAIN_DATABASE_HEADER.length)));
  return file.byteCount % PAGE_BYTE_COUNT === 0 && header !== PLAIN_DATABASE_HEADER
    ? new AppError('wrongPassphrase', 'passphrase does not decrypt the file')
    : new AppError('notBackup', `The file of ${file.byteCount} bytes is not a SQLCipher database`);
}

/** Validates and migrates a temporary copy of the backup, and only then runs `task` on it. */
export async function readBackupFile(
  services: Services,
  { file, passphrase }: EncryptedBackup,
  task: (backup: Database) => Promise<void>,
): Promise<void> {
  const { files, sqlite } = services;
  if (file.byteCount > MAX_BACKUP_BYTE_COUNT) {
    throw new AppError('notBackup', `byteCount ${file.byteCount} exceeds ${MAX_BACKUP_BYTE_COUNT}`);
  }
  const path = createTemporaryPath(services);
  let backup: Database | undefined;
  try {
    await file.copyTo(path);
    if (!(await files.getSize(path))) throw new AppError('emptyBackup', 'The file has 0 bytes');
    backup = createDatabase(await openPassphraseConnection(sqlite, path, passphrase));
    await backup.read(assertValidBackup);
    await migrateDatabase(backup);
    await task(backup);
  } catch (error) {
    throw isWrongKeyError(error) ? await createDecryptionError(file) : error;
  } finally {
    await backup?.close();
    await files.deletePath(path);
  }
}

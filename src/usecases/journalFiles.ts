/** A journal is a directory with a database and the id of its key. */
import type { Services } from '../types/services';
import type { FileService } from '../types/services/storage';

const DATABASE_NAME = 'journal.db';
const ROLLBACK_JOURNAL_NAME = `${DATABASE_NAME}-journal`;
const KEY_ID_NAME = 'key-id';
const EARLIER_DIRECTORY_PREFIX = 'earlier-';
const KEY_ID_PATTERN = /^[\w-]+$/;

/** Android's quota is 25 MB, so the warning starts at 20 MB. */
const QUOTA_WARNING_RATIO = 0.8;

/** Android's backup rules, in plugins/withBackupRules.js, name this directory. */
export function getJournalDirectory(files: FileService): string {
  return `${files.documentDirectory}/journal`;
}

export function getDatabasePath(directory: string): string {
  return `${directory}/${DATABASE_NAME}`;
}

/** Resolves 0 when `directory` has no database. */
export async function getDatabaseSize(files: FileService, directory: string): Promise<number> {
  return (await files.getSize(getDatabasePath(directory))) ?? 0;
}

/** Resolves `null` when the file is missing or corrupt. */
export async function findKeyId(files: FileService, directory: string): Promise<string | null> {
  const path = `${directory}/${KEY_ID_NAME}`;
  if ((await files.getSize(path)) === null) return null;
  const keyId = await files.readText(path);
  return KEY_ID_PATTERN.test(keyId) ? keyId : null;
}

export function saveKeyId(files: FileService, directory: string, keyId: string): Promise<void> {
  return files.writeText(`${directory}/${KEY_ID_NAME}`, keyId);
}

/** Moves the closed database, with its key id, to a new earlier-journal directory. */
export async function archiveJournal({ files, random }: Services): Promise<void> {
  const directory = getJournalDirectory(files);
  const earlierDirectory = `${directory}/${EARLIER_DIRECTORY_PREFIX}${random.createUuid()}`;
  const keyId = await findKeyId(files, directory);
  // Copied first, so that the database has its key id beside it wherever a kill leaves it.
  if (keyId !== null) await saveKeyId(files, earlierDirectory, keyId);
  for (const name of [DATABASE_NAME, ROLLBACK_JOURNAL_NAME]) {
    if ((await files.getSize(`${directory}/${name}`)) === null) continue;
    await files.moveFile(`${directory}/${name}`, `${earlierDirectory}/${name}`);
  }
}

/** The directories of the journals that `archiveJournal` moved. */
export async function listEarlierDirectories(files: FileService): Promise<string[]> {
  const parentDirectory = getJournalDirectory(files);
  const directories: string[] = [];
  for (const name of await files.listNames(parentDirectory)) {
    if (!name.startsWith(EARLIER_DIRECTORY_PREFIX)) continue;
    const directory = `${parentDirectory}/${name}`;
    if ((await getDatabaseSize(files, directory)) > 0) directories.push(directory);
  }
  return directories;
}

export async function listJournalDirectories(files: FileService): Promise<string[]> {
  return [getJournalDirectory(files), ...(await listEarlierDirectories(files))];
}

export async function isNearBackupQuota({ files, keyBackup }: Services): Promise<boolean> {
  if (keyBackup.fileQuotaByteCount === null) return false;
  let byteCount = 0;
  for (const directory of await listJournalDirectories(files)) {
    byteCount += await getDatabaseSize(files, directory);
  }
  return byteCount > keyBackup.fileQuotaByteCount * QUOTA_WARNING_RATIO;
}

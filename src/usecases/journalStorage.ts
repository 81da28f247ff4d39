import { Mutex } from 'async-mutex';

import type { Database } from '../database/database';
import { openIfKeyMatches, openJournalDatabase } from '../database/openJournalDatabase';
import type { Services } from '../types/services';
import { AppError } from '../utils/errors';

import {
  archiveJournal,
  findKeyId,
  getDatabasePath,
  getDatabaseSize,
  getJournalDirectory,
  listJournalDirectories,
  saveKeyId,
} from './journalFiles';
import { createKey, createKeyStorageError, deleteKeyCopies, getKeyName } from './journalKey';

export interface OpenJournal {
  database: Database;
  /** The raw key in hexadecimal. Only the private recovery-code query lets it into the store. */
  key: string;
  keyId: string;
}

/** Owns the journal's key and its one long-lived connection. */
export interface JournalStorage {
  /** Opens the journal with a stored key, or creates it. Changes no file that it cannot read. */
  open(): Promise<OpenJournal>;
  /** Opens the journal with a key from a recovery code. */
  openWithKey(key: string): Promise<OpenJournal>;
  /** Archives the journal that cannot be opened, and creates an empty one. */
  startFresh(): Promise<OpenJournal>;
  /** Throws unless a journal is open. The result changes when the journal is replaced. */
  getOpenJournal(): OpenJournal;
  close(): Promise<void>;
  /** Closes the journal, then deletes it, every earlier journal and their keys. */
  erase(): Promise<void>;
}

export function createJournalStorage(services: Services): JournalStorage {
  const { files, keyBackup, keyStorage, random, sqlite } = services;
  const directory = getJournalDirectory(files);
  const databasePath = getDatabasePath(directory);
  const mutex = new Mutex();
  let openJournal: OpenJournal | null = null;

  /** Runs `task` unless a journal is already open, so that a repeated call replaces nothing. */
  function openOnce(task: () => Promise<OpenJournal>): Promise<OpenJournal> {
    return mutex.runExclusive(async () => {
      openJournal ??= await task();
      return openJournal;
    });
  }

  async function createJournal(): Promise<OpenJournal> {
    const keyId = random.createUuid();
    const key = await createKey(services, keyId);
    await saveKeyId(files, directory, keyId);
    return { database: await openJournalDatabase(sqlite, databasePath, key), key, keyId };
  }

  async function openWithStoredKey(): Promise<OpenJournal> {
    const keyId = await findKeyId(files, directory);
    if (keyId === null) throw new AppError('wrongKey', 'The journal has no valid key-id file');
    let failure = new AppError('wrongKey', `No stored key with keyId ${keyId} opens the journal`);
    for (const storage of [keyStorage, keyBackup]) {
      const [read] = await Promise.allSettled([storage.getItem(getKeyName(keyId))]);
      if (read.status === 'rejected') {
        // `keyBackup` can fail permanently, so its failure must not disable any recovery option.
        if (storage === keyStorage) failure = createKeyStorageError(read.reason);
      } else if (read.value !== null) {
        const database = await openIfKeyMatches(sqlite, databasePath, read.value);
        if (database) return { database, key: read.value, keyId };
      }
    }
    throw failure;
  }

  async function openWithKey(key: string): Promise<OpenJournal> {
    let keyId = await findKeyId(files, directory);
    if (keyId === null) {
      keyId = random.createUuid();
      await saveKeyId(files, directory, keyId);
    }
    // Any key opens a missing database, by creating it.
    const database = (await hasDatabase()) && (await openIfKeyMatches(sqlite, databasePath, key));
    if (!database) throw new AppError('wrongRecoveryCode', 'key does not open the journal');
    return { database, key, keyId };
  }

  async function hasDatabase(): Promise<boolean> {
    return (await getDatabaseSize(files, directory)) > 0;
  }

  async function closeJournal(): Promise<void> {
    const database = openJournal?.database;
    openJournal = null;
    await database?.close();
  }

  async function eraseJournals(): Promise<void> {
    await closeJournal();
    const directories = await listJournalDirectories(files);
    const keyIds = await Promise.all(directories.map((path) => findKeyId(files, path)));
    await files.deletePath(directory);
    for (const keyId of keyIds) {
      if (keyId !== null) await deleteKeyCopies(services, keyId);
    }
  }

  return {
    open: () =>
      openOnce(async () => ((await hasDatabase()) ? openWithStoredKey() : createJournal())),
    openWithKey: (key) => openOnce(() => openWithKey(key)),
    startFresh: () => openOnce(() => archiveJournal(services).then(createJournal)),
    getOpenJournal() {
      if (!openJournal) throw new Error('The journal database is not open');
      return openJournal;
    },
    close: () => mutex.runExclusive(closeJournal),
    erase: () => mutex.runExclusive(eraseJournals),
  };
}

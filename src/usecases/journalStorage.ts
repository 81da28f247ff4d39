import { hex } from '@scure/base';

import type { Database } from '../database/database';
import { openJournalDatabase } from '../database/openJournalDatabase';
import type { Services } from '../types/services';
import { AppError } from '../utils/errors';

const KEY_BYTE_COUNT = 32;

export interface OpenJournal {
  database: Database;
  /** The raw key in hexadecimal. It never enters the store. */
  key: string;
}

/** Owns the journal's key and its one long-lived connection. */
export interface JournalStorage {
  open(): Promise<OpenJournal>;
  /** Throws unless `open` has resolved. The result changes when the journal is replaced. */
  getOpenJournal(): OpenJournal;
  close(): Promise<void>;
}

const getKeyName = (keyId: string): string => `journal-key-${keyId}`;

export function createJournalStorage(services: Services): JournalStorage {
  const { files, keyStorage, random, sqlite } = services;
  const databasePath = `${files.documentDirectory}/journal/journal.db`;
  const keyIdPath = `${files.documentDirectory}/journal/key-id`;
  let openJournal: OpenJournal | null = null;

  async function createKey(): Promise<void> {
    const keyId = random.createUuid();
    await keyStorage.setItem(getKeyName(keyId), hex.encode(await random.getBytes(KEY_BYTE_COUNT)));
    await files.writeText(keyIdPath, keyId);
  }

  return {
    async open() {
      if (openJournal) return openJournal;
      if (!(await files.getSize(databasePath))) await createKey();
      const keyId = await files.readText(keyIdPath);
      const key = await keyStorage.getItem(getKeyName(keyId));
      if (key === null) throw new AppError('wrongKey', `No key is stored for keyId ${keyId}`);
      openJournal = { database: await openJournalDatabase(sqlite, databasePath, key), key };
      return openJournal;
    },
    getOpenJournal() {
      if (!openJournal) throw new Error('The journal database is not open');
      return openJournal;
    },
    async close() {
      await openJournal?.database.close();
      openJournal = null;
    },
  };
}

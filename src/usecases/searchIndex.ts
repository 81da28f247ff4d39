import { Mutex } from 'async-mutex';

import { openEncryptedConnection } from '../database/cipher';
import { createDatabase, type Database } from '../database/database';
import { enableWriteAheadLog, runPurgeStep } from '../database/search';
import type { Services } from '../types/services';

import type { JournalStorage } from './journalStorage';
import { applyChanges, buildIndex } from './searchIndexing';

/**
 * Owns the index file, which has the journal's key and lies in the cache directory, outside any
 * backup. It holds only derived data, so a missing, stale or damaged file is built again.
 */
export interface SearchIndex {
  /** Runs a task on the index once it agrees with the journal. */
  read: Database['read'];
  /** Brings the index up to date, and removes what remains of erased text. */
  synchronize(): Promise<void>;
  /** From 0 to 1 while the index is being rebuilt, otherwise `null`. */
  getRebuildRatio(): number | null;
  /** Closes the index and deletes its files. The next use rebuilds it from the open journal. */
  deleteIndex(): Promise<void>;
}

export function createSearchIndex(
  { files, sqlite }: Services,
  journal: JournalStorage,
): SearchIndex {
  const directory = `${files.cacheDirectory}/search`;
  const mutex = new Mutex();
  let openIndex: Database | null = null;
  let rebuildRatio: number | null = null;
  let isDeletionPending = false;

  async function openIndexFile(): Promise<Database> {
    const { key } = journal.getOpenJournal();
    openIndex = createDatabase(await openEncryptedConnection(sqlite, `${directory}/index.db`, key));
    return openIndex;
  }

  async function getOpenIndex(): Promise<Database> {
    if (openIndex) return openIndex;
    const index = await openIndexFile();
    await index.read(enableWriteAheadLog);
    return index;
  }

  async function deleteFiles(): Promise<void> {
    const closingIndex = openIndex;
    openIndex = null;
    await closingIndex?.close();
    await files.deletePath(directory);
  }

  async function rebuildIndex(): Promise<void> {
    rebuildRatio = 0;
    try {
      await deleteFiles();
      const index = await openIndexFile();
      await buildIndex(journal.getOpenJournal().database, index, (ratio) => {
        if (isDeletionPending) throw new Error('The rebuild was cancelled by deleteIndex');
        rebuildRatio = ratio;
      });
      // Only now: through the log, the build would write every page twice.
      await index.read(enableWriteAheadLog);
    } finally {
      rebuildRatio = null;
    }
  }

  /** Any failure is answered with one rebuild; a failure after that reaches the caller. */
  function runOnCurrentIndex<Result>(task: (index: Database) => Promise<Result>): Promise<Result> {
    async function attemptTask(): Promise<Result> {
      const index = await getOpenIndex();
      await applyChanges(journal.getOpenJournal().database, index);
      return task(index);
    }

    return mutex.runExclusive(() => attemptTask().catch(() => rebuildIndex().then(attemptTask)));
  }

  return {
    read: (task) => runOnCurrentIndex((index) => index.read(task)),
    async synchronize() {
      // Each step queues separately, so a search runs between two of them.
      let hasErasedText = true;
      while (hasErasedText) {
        hasErasedText = await runOnCurrentIndex((index) => index.write(runPurgeStep));
      }
    },
    getRebuildRatio: () => rebuildRatio,
    deleteIndex() {
      isDeletionPending = true;
      return mutex.runExclusive(() => {
        isDeletionPending = false;
        return deleteFiles();
      });
    },
  };
}

// SCAFFOLD
import type { JournalStorage } from './journalStorage';
import type { Services } from '../types/services';

export interface SearchIndex {
  /** Closes the index and deletes its files. The next use rebuilds it from the open journal. */
  deleteIndex(): Promise<void>;
}

export function createSearchIndex(_services: Services, _journal: JournalStorage): SearchIndex {
  return { deleteIndex: async () => undefined };
}

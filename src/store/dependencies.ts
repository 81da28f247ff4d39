import { Mutex } from 'async-mutex';

import type { Services } from '../types/services';
import { createJournalStorage, type JournalStorage } from '../usecases/journalStorage';
import { createSearchIndex, type SearchIndex } from '../usecases/searchIndex';

/** The stateful objects that live as long as the store, outside its serializable state. */
export interface StoreDependencies {
  services: Services;
  journal: JournalStorage;
  searchIndex: SearchIndex;
  /** Serializes rescheduling: overlapping runs would duplicate reminders. */
  reminderMutex: Mutex;
}

export function createStoreDependencies(services: Services): StoreDependencies {
  const journal = createJournalStorage(services);
  return {
    services,
    journal,
    searchIndex: createSearchIndex(services, journal),
    reminderMutex: new Mutex(),
  };
}

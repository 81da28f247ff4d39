import { entryMutations } from '../api/entries';
import { selectToday } from '../selectors';
import { selectIsJournalOpen } from '../slices/startup';
import type { ListenerContext } from '../types';

/** Erases expired entries at startup and on each new day. After a failure, the next run does. */
export function registerDeletedEntryListeners({ startListening, dispatch }: ListenerContext): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectIsJournalOpen(state) &&
      (!selectIsJournalOpen(previousState) || selectToday(state) !== selectToday(previousState)),
    effect: async () => {
      const { eraseExpiredEntries } = entryMutations.endpoints;
      await dispatch(eraseExpiredEntries.initiate(undefined, { track: false }));
    },
  });
}

import { entryMutations } from '../api/entries';
import { selectToday } from '../selectors';
import type { ListenerContext, RootState } from '../types';

const selectIsOpen = (state: RootState): boolean => state.startup.status === 'open';

/** Erases expired entries at startup and on each new day. After a failure, the next run does. */
export function registerDeletedEntryListeners({ startListening, dispatch }: ListenerContext): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectIsOpen(state) &&
      (!selectIsOpen(previousState) || selectToday(state) !== selectToday(previousState)),
    effect: async () => {
      const { eraseExpiredEntries } = entryMutations.endpoints;
      await dispatch(eraseExpiredEntries.initiate(undefined, { track: false }));
    },
  });
}

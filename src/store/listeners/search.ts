import { isAnyOf } from '@reduxjs/toolkit';

import { dataChanged, journalOpened } from '../events';
import type { ListenerContext } from '../types';

/** Keeps indexing out of the launch, and out of the pauses between autosaves. */
const IDLE_DELAY_MS = 3000;

export function registerSearchListeners({ startListening, searchIndex }: ListenerContext): void {
  startListening({
    matcher: isAnyOf(journalOpened, dataChanged),
    effect: async (_action, listenerApi) => {
      listenerApi.cancelActiveListeners();
      await listenerApi.delay(IDLE_DELAY_MS);
      // A search updates the index itself, and is where a lasting failure is shown.
      await Promise.allSettled([searchIndex.synchronize()]);
    },
  });
}

import { privateApi } from '../api/baseApis';
import { DATA_TAGS, dataChanged } from '../events';
import { DEFAULT_SETTINGS } from '../slices/settings';
import { openJournal } from '../slices/startup';
import {
  finishedTimerDismissed,
  oldestSessionSaved,
  selectHasUnsavedSessions,
  timerStopped,
} from '../slices/timer';
import type { AppThunk } from '../types';

import { adoptPreferences } from './restore';

/** Keeps a running or unsaved practice session out of the new journal. */
function discardPractice(): AppThunk {
  return (dispatch, getState, { services }) => {
    dispatch(timerStopped({ nowMs: services.clock.getNowMs() }));
    dispatch(finishedTimerDismissed());
    while (selectHasUnsavedSessions(getState())) dispatch(oldestSessionSaved());
  };
}

/** Returns the app to its first launch, with an empty journal under a new key. */
export function eraseEverything(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { journal, searchIndex, services }) => {
    dispatch(discardPractice());
    dispatch(adoptPreferences({ settings: DEFAULT_SETTINGS, reminders: {}, timer: {} }));
    try {
      // Closed first, so that nothing can rebuild the index after its deletion.
      await journal.close();
      await searchIndex.deleteIndex();
      await journal.erase();
    } finally {
      // Without an open journal, no refetch could replace the cached progress of the erased one.
      if (!(await dispatch(openJournal()))) await services.lifecycle.reload();
      dispatch(privateApi.util.resetApiState());
      dispatch(dataChanged(DATA_TAGS));
    }
  };
}

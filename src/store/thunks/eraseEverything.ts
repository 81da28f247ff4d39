import { adoptPreferences } from './restore';
import { api, privateApi } from '../api/baseApis';
import { DEFAULT_SETTINGS } from '../slices/settings';
import { journalClosed, openJournal } from '../slices/startup';
import type { AppThunk } from '../types';

/** Returns the app to its first launch, with an empty journal under a new key. */
export function eraseEverything(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { journal, searchIndex }) => {
    dispatch(journalClosed());
    try {
      await searchIndex.deleteIndex();
      await journal.erase();
      dispatch(adoptPreferences({ settings: DEFAULT_SETTINGS, reminders: {}, timer: {} }));
    } finally {
      dispatch(api.util.resetApiState());
      dispatch(privateApi.util.resetApiState());
      await dispatch(openJournal());
    }
  };
}

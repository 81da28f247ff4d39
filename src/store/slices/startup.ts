import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getLockOn } from '../../database/privacy';
import type { ErrorDetails } from '../../types/errors';
import { getErrorDetails } from '../../utils/errors';
import { journalOpened } from '../events';
import type { AppThunk } from '../types';

export type StartupState =
  | { status: 'opening' }
  | { status: 'open'; keyBackupError?: ErrorDetails }
  | { status: 'failed'; error: ErrorDetails };

export const startupSlice = createSlice({
  name: 'startup',
  initialState: { status: 'opening' } as StartupState,
  reducers: {
    startupFailed: (_state, action: PayloadAction<ErrorDetails>): StartupState => ({
      status: 'failed',
      error: action.payload,
    }),
    keyBackupFailed(state, action: PayloadAction<ErrorDetails>) {
      if (state.status === 'open') state.keyBackupError = action.payload;
    },
  },
  extraReducers: (builder) => builder.addCase(journalOpened, () => ({ status: 'open' })),
  selectors: {
    selectIsJournalOpen: (state) => state.status === 'open',
    selectIsKeyBackupFailing: (state) => state.status === 'open' && !!state.keyBackupError,
  },
});

export const { keyBackupFailed } = startupSlice.actions;
export const { selectIsJournalOpen, selectIsKeyBackupFailing } = startupSlice.selectors;

/** Resolves whether the journal is open. A failure is recorded in the slice. */
export function openJournal(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { journal }) => {
    try {
      const { database } = await journal.open();
      dispatch(journalOpened({ lockOn: await database.read(getLockOn) }));
      return true;
    } catch (error) {
      dispatch(startupSlice.actions.startupFailed(getErrorDetails(error)));
      return false;
    }
  };
}

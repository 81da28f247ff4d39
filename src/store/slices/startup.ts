import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getLockOn } from '../../database/privacy';
import type { ErrorDetails } from '../../types/errors';
import { getErrorDetails } from '../../utils/errors';
import { journalOpened } from '../events';
import type { AppThunk } from '../types';

export type StartupState =
  { status: 'opening' } | { status: 'open' } | { status: 'failed'; error: ErrorDetails };

export const startupSlice = createSlice({
  name: 'startup',
  initialState: { status: 'opening' } as StartupState,
  reducers: {
    startupFailed: (_state, action: PayloadAction<ErrorDetails>): StartupState => ({
      status: 'failed',
      error: action.payload,
    }),
  },
  extraReducers: (builder) => builder.addCase(journalOpened, () => ({ status: 'open' })),
});

export function openJournal(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { journal }) => {
    try {
      const { database } = await journal.open();
      dispatch(journalOpened({ lockOn: await database.read(getLockOn) }));
    } catch (error) {
      dispatch(startupSlice.actions.startupFailed(getErrorDetails(error)));
    }
  };
}

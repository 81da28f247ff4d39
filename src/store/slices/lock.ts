import { createSlice } from '@reduxjs/toolkit';

import { journalOpened } from '../events';

export interface LockState {
  lockOn: boolean;
  isAuthenticated: boolean;
}

/** The journal counts as locked until the database says otherwise. */
const initialState: LockState = { lockOn: true, isAuthenticated: false };

export const lockSlice = createSlice({
  name: 'lock',
  initialState,
  reducers: {
    journalUnlocked(state) {
      state.isAuthenticated = true;
    },
    journalLocked(state) {
      state.isAuthenticated = false;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(journalOpened, (state, action) => {
      state.lockOn = action.payload.lockOn;
    }),
  selectors: {
    selectIsLocked: (state) => state.lockOn && !state.isAuthenticated,
  },
});

export const { journalUnlocked, journalLocked } = lockSlice.actions;
export const { selectIsLocked } = lockSlice.selectors;

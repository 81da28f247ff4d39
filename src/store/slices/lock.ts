import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { journalOpened } from '../events';

export interface LockState {
  /** A copy of the value in the encrypted database. */
  lockOn: boolean;
  isAuthenticated: boolean;
  isPrompting: boolean;
}

/** The journal counts as locked until the database says otherwise. */
const initialState: LockState = { lockOn: true, isAuthenticated: false, isPrompting: false };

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
    /** Only the owner can change the setting, so the change also counts as an unlock. */
    lockSettingChanged(state, action: PayloadAction<boolean>) {
      state.lockOn = action.payload;
      state.isAuthenticated = true;
    },
    promptingChanged(state, action: PayloadAction<boolean>) {
      state.isPrompting = action.payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(journalOpened, (state, action) => {
      state.lockOn = action.payload.lockOn;
    }),
  selectors: {
    selectLockOn: (state) => state.lockOn,
    selectIsLocked: (state) => state.lockOn && !state.isAuthenticated,
    /** Whether writing that the lock guards can be on screen. */
    selectNeedsScreenProtection: (state) => state.lockOn && state.isAuthenticated,
  },
});

export const { journalUnlocked, journalLocked, lockSettingChanged, promptingChanged } =
  lockSlice.actions;
export const { selectLockOn, selectIsLocked, selectNeedsScreenProtection } = lockSlice.selectors;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_TIMER_PREFERENCES, parseTimerPreferences } from '../../domain/timerPreferences';
import type { TimerPreferences } from '../../types/timer';

export interface TimerState {
  /** The remembered bells, sound and volume. A backup file carries them. */
  preferences: TimerPreferences;
}

const initialState: TimerState = { preferences: DEFAULT_TIMER_PREFERENCES };

export const timerSlice = createSlice({
  name: 'timer',
  initialState,
  reducers: {
    /** Replaces all preferences. Missing or invalid fields get their defaults. */
    timerPreferencesRestored(state, action: PayloadAction<unknown>) {
      state.preferences = parseTimerPreferences(action.payload);
    },
  },
  selectors: {
    selectIsPracticeActive: (_state): boolean => false,
    /** Until when no reminder may sound because of a practice, or `null` without a practice. */
    selectPracticeEndMs: (_state): number | null => null,
  },
});

export const { timerPreferencesRestored } = timerSlice.actions;
export const { selectIsPracticeActive, selectPracticeEndMs } = timerSlice.selectors;

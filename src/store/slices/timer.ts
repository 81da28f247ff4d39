// SCAFFOLD
import { createSlice } from '@reduxjs/toolkit';

export interface TimerState {
  /** The remembered bells, sound and volume. A backup file carries them. */
  preferences: object;
}

const initialState: TimerState = { preferences: {} };

export const timerSlice = createSlice({
  name: 'timer',
  initialState,
  reducers: {},
  selectors: {
    selectIsPracticeActive: (_state): boolean => false,
    /** Until when no reminder may sound because of a practice, or `null` without a practice. */
    selectPracticeEndMs: (_state): number | null => null,
  },
});

export const { selectIsPracticeActive, selectPracticeEndMs } = timerSlice.selectors;

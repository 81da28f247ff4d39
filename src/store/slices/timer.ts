import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  advanceTimer,
  createTimer,
  extendTimer,
  isActive,
  pauseTimer,
  recoverTimer,
  resumeTimer,
  stopTimer,
  toPracticeSession,
} from '../../domain/timer';
import { getLimitMs, toWallClockMs } from '../../domain/timerBells';
import { DEFAULT_TIMER_PREFERENCES, parseTimerPreferences } from '../../domain/timerPreferences';
import type { ErrorDetails } from '../../types/errors';
import type { PracticeSession } from '../../types/records';
import type { PauseReason, Timer, TimerPlan, TimerPreferences } from '../../types/timer';

export interface TimerState {
  /** The remembered bells, sound and volume. A backup file carries them. */
  preferences: TimerPreferences;
  hasOfferedBellNotifications: boolean;
  current: Timer | null;
  /** Finished sessions stay here, and so survive a kill, until the database has them. */
  unsavedSessions: PracticeSession[];
  saveError: ErrorDetails | null;
  /** A failure of the audio or of the bell notifications. The timer counts on regardless. */
  soundError: ErrorDetails | null;
}

type TransitionAction<Fields = object> = PayloadAction<{ nowMs: number } & Fields>;

const initialState: TimerState = {
  preferences: DEFAULT_TIMER_PREFERENCES,
  hasOfferedBellNotifications: false,
  current: null,
  unsavedSessions: [],
  saveError: null,
  soundError: null,
};

/** If `transition` finishes the timer, queues its session, or discards it as too short. */
function applyTransition(state: TimerState, transition: (timer: Timer) => Timer): void {
  if (!state.current) return;
  const wasActive = isActive(state.current);
  state.current = transition(state.current);
  if (!wasActive || isActive(state.current)) return;

  const session = toPracticeSession(state.current, state.preferences.sound);
  if (session) state.unsavedSessions.push(session);
  else state.current = null;
}

export const timerSlice = createSlice({
  name: 'timer',
  initialState,
  reducers: {
    timerPreferencesChanged(state, action: PayloadAction<Partial<TimerPreferences>>) {
      Object.assign(state.preferences, action.payload);
    },
    /** Replaces all preferences. Missing or invalid fields get their defaults. */
    timerPreferencesRestored(state, action: PayloadAction<unknown>) {
      state.preferences = parseTimerPreferences(action.payload);
    },
    bellNotificationsOffered(state) {
      state.hasOfferedBellNotifications = true;
    },
    timerStarted(state, action: PayloadAction<TimerPlan>) {
      if (!isActive(state.current)) state.current = createTimer(action.payload);
    },
    timerAdvanced(state, { payload }: TransitionAction) {
      applyTransition(state, (timer) => advanceTimer(timer, payload.nowMs));
    },
    timerPaused(state, { payload }: TransitionAction<{ reason: PauseReason }>) {
      applyTransition(state, (timer) => pauseTimer(timer, payload.nowMs, payload.reason));
    },
    timerResumed(state, { payload }: TransitionAction) {
      applyTransition(state, (timer) => resumeTimer(timer, payload.nowMs));
    },
    timerStopped(state, { payload }: TransitionAction) {
      applyTransition(state, (timer) => stopTimer(timer, payload.nowMs));
    },
    timerExtended(state, { payload }: TransitionAction) {
      applyTransition(state, (timer) => extendTimer(timer, payload.nowMs));
    },
    /** Settles the state that the previous process persisted. */
    timerRecovered(state, { payload }: TransitionAction) {
      state.saveError = null;
      state.soundError = null;
      if (!isActive(state.current)) state.current = null;
      applyTransition(state, (timer) => recoverTimer(timer, payload.nowMs));
    },
    finishedTimerDismissed(state) {
      if (!isActive(state.current)) state.current = null;
    },
    oldestSessionSaved(state) {
      state.unsavedSessions.shift();
      state.saveError = null;
    },
    sessionSaveFailed(state, action: PayloadAction<ErrorDetails>) {
      state.saveError = action.payload;
    },
    sessionSaveRetried(state) {
      state.saveError = null;
    },
    audioSessionConfigured(state) {
      state.soundError = null;
    },
    soundFailed(state, action: PayloadAction<ErrorDetails>) {
      state.soundError ??= action.payload;
    },
  },
  selectors: {
    selectTimer: (state) => state.current,
    selectActivePlan: ({ current }) => (current && isActive(current) ? current.plan : null),
    selectFinishedTimer: ({ current }) => (isActive(current) ? null : current),
    selectTimerStatus: (state) => state.current?.status ?? null,
    selectTimerPreferences: (state) => state.preferences,
    selectHasUnsavedSessions: (state) => state.unsavedSessions.length > 0,
    selectIsPracticeActive: (state) => isActive(state.current),
    /**
     * Until when no reminder may sound because of a practice, or `null` without a practice.
     * It moves on resuming, not on pausing, so an abandoned timer cannot silence later reminders.
     */
    selectPracticeEndMs: ({ current }): number | null =>
      current && isActive(current) ? toWallClockMs(current, getLimitMs(current)) : null,
  },
});

export const {
  audioSessionConfigured,
  bellNotificationsOffered,
  finishedTimerDismissed,
  oldestSessionSaved,
  sessionSaveFailed,
  sessionSaveRetried,
  soundFailed,
  timerAdvanced,
  timerExtended,
  timerPaused,
  timerPreferencesChanged,
  timerPreferencesRestored,
  timerRecovered,
  timerResumed,
  timerStarted,
  timerStopped,
} = timerSlice.actions;

export const {
  selectActivePlan,
  selectFinishedTimer,
  selectHasUnsavedSessions,
  selectIsPracticeActive,
  selectPracticeEndMs,
  selectTimer,
  selectTimerPreferences,
  selectTimerStatus,
} = timerSlice.selectors;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_REMINDER_SETTINGS, parseReminderSettings } from '../../domain/reminderSettings';
import type { ReminderSettings } from '../../types/reminders';

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState: DEFAULT_REMINDER_SETTINGS,
  reducers: {
    /** The device's schedule already matches these changes. */
    remindersSaved(state, action: PayloadAction<Partial<ReminderSettings>>) {
      Object.assign(state, action.payload);
    },
    /** Replaces the settings with unvalidated ones, or with the defaults for `null`. */
    remindersRestored: (_state, action: PayloadAction<unknown>) =>
      parseReminderSettings(action.payload),
  },
  selectors: {
    selectReminderSettings: (state) => state,
  },
});

export const { remindersSaved, remindersRestored } = remindersSlice.actions;
export const { selectReminderSettings } = remindersSlice.selectors;

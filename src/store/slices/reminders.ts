import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { ReminderSettings } from '../../types/reminders';

export type RemindersState = ReminderSettings;

const switchSchema = z.boolean().catch(false);
const timeSchema = z.iso.time({ precision: z.TimePrecision.Minute });
const hourSchema = z.int().min(0).max(23);

/** Each missing or invalid field takes its default. */
const settingsSchema = z.object({
  morningOn: switchSchema,
  morningTime: timeSchema.catch('07:00'),
  eveningOn: switchSchema,
  eveningTime: timeSchema.catch('21:00'),
  hourlyOn: switchSchema,
  hourlyStart: hourSchema.catch(9),
  hourlyEnd: hourSchema.catch(20),
  chime: switchSchema,
});

export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = settingsSchema.parse({});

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
      settingsSchema.catch(DEFAULT_REMINDER_SETTINGS).parse(action.payload),
  },
  selectors: {
    selectReminderSettings: (state) => state,
  },
});

export const { remindersSaved, remindersRestored } = remindersSlice.actions;
export const { selectReminderSettings } = remindersSlice.selectors;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Settings } from '../../types/settings';

export const DEFAULT_SETTINGS: Settings = {
  stepLanguage: null,
  uiLanguage: null,
  targetMinutes: 15,
  dayStartHour: 0,
  themeMode: 'system',
  readingSize: 'medium',
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged(state, action: PayloadAction<Partial<Settings>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { settingsChanged } = settingsSlice.actions;

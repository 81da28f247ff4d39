import { createSlice, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';

import type { ErrorDetails } from '../../types/errors';
import type { AppStatus, DeviceLocale } from '../../types/services/system';

/** A copy of the device's state. The device listener fills it before the first render. */
export interface DeviceState {
  appStatus: AppStatus;
  /** The wall-clock time of the latest minute tick or activation. */
  clockMs: number;
  locale: DeviceLocale;
  /** The latest failure to store a persisted slice. */
  settingsWriteError: ErrorDetails | null;
  /** Whether the tabs are the top screen, so that no form or editor is open. */
  isShowingTabs: boolean;
  /** The mounted sheets and dialogs, which can hold unsaved text. */
  modalCount: number;
}

const initialState: DeviceState = {
  appStatus: 'active',
  clockMs: 0,
  settingsWriteError: null,
  isShowingTabs: false,
  modalCount: 0,
  locale: {
    languageTags: [],
    regionCode: null,
    timeZone: null,
    uses24HourClock: true,
    firstWeekday: 1,
  },
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    appStatusChanged(state, action: PayloadAction<AppStatus>) {
      state.appStatus = action.payload;
    },
    clockTicked(state, action: PayloadAction<number>) {
      state.clockMs = action.payload;
    },
    deviceLocaleChanged(state, action: PayloadAction<DeviceLocale>) {
      state.locale = action.payload;
    },
    settingsWriteFailed(state, action: PayloadAction<ErrorDetails>) {
      state.settingsWriteError = action.payload;
    },
    tabsFocusChanged(state, action: PayloadAction<boolean>) {
      state.isShowingTabs = action.payload;
    },
    modalMounted(state) {
      state.modalCount += 1;
    },
    modalUnmounted(state) {
      state.modalCount -= 1;
    },
  },
});

export const {
  appStatusChanged,
  settingsWriteFailed,
  clockTicked,
  deviceLocaleChanged,
  tabsFocusChanged,
  modalMounted,
  modalUnmounted,
} = deviceSlice.actions;

export function isAppActivation(action: UnknownAction): boolean {
  return appStatusChanged.match(action) && action.payload === 'active';
}

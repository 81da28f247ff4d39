import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import { FLUSH, persistReducer } from 'redux-persist';

import type { ReminderSettings } from '../types/reminders';
import type { KeyValueStorage } from '../types/services/storage';
import type { Settings } from '../types/settings';

import { api, privateApi } from './api/baseApis';
import { deviceSlice, type DeviceState } from './slices/device';
import { lockSlice, type LockState } from './slices/lock';
import { remindersSlice } from './slices/reminders';
import { settingsSlice } from './slices/settings';
import { startupSlice, type StartupState } from './slices/startup';
import { timerSlice, type TimerState } from './slices/timer';

const PERSISTED_SLICE_VERSION = 1;

export interface RootState {
  api: ReturnType<typeof api.reducer>;
  privateApi: ReturnType<typeof privateApi.reducer>;
  device: DeviceState;
  lock: LockState;
  startup: StartupState;
  settings: Settings;
  reminders: ReminderSettings;
  timer: TimerState;
}

function persistSlice<State>(
  slice: { name: string; reducer: Reducer<State> },
  storage: KeyValueStorage,
): Reducer<State> {
  // With a timeout, a slow read would be replaced by the defaults, which are then stored.
  const config = { key: slice.name, version: PERSISTED_SLICE_VERSION, storage, timeout: 0 };
  const reducer = persistReducer(config, slice.reducer) as unknown as Reducer<State>;
  return (state, action) => {
    const nextState = reducer(state, action);
    // A flush changes nothing, yet returns a copy that would render every subscriber again.
    return action.type === FLUSH ? (state ?? nextState) : nextState;
  };
}

/** Slices are persisted one by one, never the root: its query cache holds the user's writing. */
export function createRootReducer(storage: KeyValueStorage): Reducer<RootState> {
  return combineReducers({
    api: api.reducer,
    privateApi: privateApi.reducer,
    device: deviceSlice.reducer,
    lock: lockSlice.reducer,
    startup: startupSlice.reducer,
    settings: persistSlice(settingsSlice, storage),
    reminders: persistSlice(remindersSlice, storage),
    timer: persistSlice(timerSlice, storage),
  });
}

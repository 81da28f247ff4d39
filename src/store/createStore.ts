import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import type { Services } from '../types/services';
import { getErrorDetails } from '../utils/errors';

import { api, privateApi } from './api/baseApis';
import { createStoreDependencies } from './dependencies';
import { registerListeners } from './listeners';
import { createRootReducer } from './rootReducer';
import { settingsWriteFailed } from './slices/device';
import { openJournal } from './slices/startup';
import { createSliceStorage } from './sliceStorage';
import type { AppDispatch, RootState } from './types';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

const stores = new WeakMap<Services, AppStore>();

/** Creates the store, loads the persisted slices, then opens the journal. */
function createStore(services: Services): AppStore {
  const dependencies = createStoreDependencies(services);
  const listenerMiddleware = createListenerMiddleware<RootState, AppDispatch>();
  const sliceStorage = createSliceStorage(services.settingsStorage, (error): void => {
    store.dispatch(settingsWriteFailed(getErrorDetails(error)));
  });
  const store = configureStore({
    reducer: createRootReducer(sliceStorage),
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both development checks walk the whole query cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(listenerMiddleware.middleware, api.middleware, privateApi.middleware),
    // The default waits for an animation frame, which never comes in the background.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
  const persistor = persistStore(store, null, () => void store.dispatch(openJournal()));

  registerListeners({
    ...dependencies,
    dispatch: store.dispatch,
    getState: store.getState,
    startListening: listenerMiddleware.startListening,
    flushPersistedState: () => persistor.flush().then(sliceStorage.retryFailedWrites),
  });
  return store;
}

/**
 * The one store of the process that `services` belongs to. Android can destroy the activity and
 * mount the app again while the process, with its connection and a running timer, lives on.
 */
export function getStore(services: Services): AppStore {
  const store = stores.get(services) ?? createStore(services);
  stores.set(services, store);
  return store;
}

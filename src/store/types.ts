import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';

import type { StoreDependencies } from './dependencies';
import type { RootState } from './rootReducer';

export type { RootState };

export type AppDispatch = ThunkDispatch<RootState, StoreDependencies, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  StoreDependencies,
  UnknownAction
>;

/** What endpoints and listeners work with. */
export interface StoreContext extends StoreDependencies {
  dispatch: AppDispatch;
  getState: () => RootState;
}

export interface ListenerContext extends StoreContext {
  startListening: TypedStartListening<RootState, AppDispatch>;
  /** Writes the persisted slices now, without waiting for a JavaScript timer. */
  flushPersistedState: () => Promise<void>;
}

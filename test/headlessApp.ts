/** The real store on a fake phone, without React or Jest, so that the benchmarks can use it too. */
import { getStore, type AppStore } from '../src/store/createStore';
import type { AppThunk, StoreContext } from '../src/store/types';

import type { FakeDevice } from './fakes/device';

export interface HeadlessApp extends StoreContext {
  device: FakeDevice;
}

/** What an endpoint's `initiate` returns. */
export type EndpointRequest = AppThunk<{ unwrap(): Promise<unknown> }>;

/** Options for `initiate` that make a query reach the database even when its result is cached. */
export const UNCACHED = { forceRefetch: true, subscribe: false } as const;

function waitUntilOpen(store: AppStore): Promise<void> {
  return new Promise((resolve, reject) => {
    const unsubscribe = store.subscribe(() => {
      const { startup } = store.getState();
      if (startup.status === 'opening') return;
      unsubscribe();
      if (startup.status === 'open') resolve();
      else reject(new Error(`Startup failed: ${startup.error.message}`));
    });
  });
}

export async function launchHeadlessApp(device: FakeDevice): Promise<HeadlessApp> {
  // A new services object gets a new store.
  const store = getStore({ ...device });
  await waitUntilOpen(store);
  return store.dispatch((dispatch, getState, dependencies) => ({
    ...dependencies,
    device,
    dispatch,
    getState,
  }));
}

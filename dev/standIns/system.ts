import type { KeyValueStorage } from '../../src/types/services/storage';
import type { AppLifecycle, AppStatus } from '../../src/types/services/system';
import { createFakeLifecycle } from '../../test/fakes/lifecycle';

import { createPreviewClock, type PreviewClock } from './clock';
import { rejectAfterShutdown } from './shutdown';

/** A system prompt that waits for its answer from the control panel. */
export interface SystemPrompt {
  message: string;
  answer(isAccepted: boolean): void;
}

/** The parts of the simulated phone that the control panel and other stand-ins operate. */
export interface PreviewSystem {
  /** Aborted when another phone replaces this one on the same page. */
  shutdownSignal: AbortSignal;
  clock: PreviewClock;
  lifecycle: AppLifecycle & { isSplashScreenVisible: boolean; setStatus(status: AppStatus): void };
  pendingPrompt: SystemPrompt | null;
  showPrompt(message: string): Promise<boolean>;
}

export function createPreviewSystem(shutdownSignal: AbortSignal): PreviewSystem {
  const system: PreviewSystem = {
    shutdownSignal,
    clock: createPreviewClock(shutdownSignal),
    lifecycle: Object.assign(createFakeLifecycle(), { reload: async () => location.reload() }),
    pendingPrompt: null,
    showPrompt: (message) =>
      new Promise((resolve) => {
        system.pendingPrompt = {
          message,
          answer(isAccepted) {
            system.pendingPrompt = null;
            resolve(isAccepted);
          },
        };
      }),
  };
  return system;
}

export function createBrowserStorage(prefix: string, shutdownSignal: AbortSignal): KeyValueStorage {
  const storage: KeyValueStorage = {
    getItem: async (name) => localStorage.getItem(`${prefix}/${name}`),
    setItem: async (name, value) => localStorage.setItem(`${prefix}/${name}`, value),
    removeItem: async (name) => localStorage.removeItem(`${prefix}/${name}`),
  };
  return rejectAfterShutdown(storage, shutdownSignal);
}

import type { AppLifecycle, AppStatus } from '../../src/types/services/system';
import { createFakeLifecycle } from '../../test/fakes/lifecycle';

import { createPreviewClock, type PreviewClock } from './clock';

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

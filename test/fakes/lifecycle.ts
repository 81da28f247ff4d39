import type { AppStatus } from '../../src/types/services/system';

import { createEmitter } from './emitter';

export function createFakeLifecycle() {
  let status: AppStatus = 'active';
  const statusEmitter = createEmitter<AppStatus>();
  const lifecycle = {
    reloadCount: 0,
    isSplashScreenVisible: true,
    getStatus: () => status,
    addStatusListener: statusEmitter.addListener,
    hideSplashScreen() {
      lifecycle.isSplashScreenVisible = false;
    },
    async reload() {
      lifecycle.reloadCount += 1;
    },
    setStatus(nextStatus: AppStatus) {
      status = nextStatus;
      statusEmitter.emit(status);
    },
    handleProcessExit() {
      statusEmitter.removeAllListeners();
      status = 'active';
      lifecycle.isSplashScreenVisible = true;
    },
  };
  return lifecycle;
}

import { reloadAppAsync } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle, AppStatus } from '../types/services/system';

function toAppStatus(status: AppStateStatus): AppStatus {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export function createLifecycle(): AppLifecycle {
  void SplashScreen.preventAutoHideAsync();
  return {
    getStatus: () => toAppStatus(AppState.currentState),
    addStatusListener(listener) {
      const subscription = AppState.addEventListener('change', (status) =>
        listener(toAppStatus(status)),
      );
      return () => subscription.remove();
    },
    hideSplashScreen: SplashScreen.hide,
    reload: () => reloadAppAsync(),
  };
}

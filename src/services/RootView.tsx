import { useEffect, type ReactNode } from 'react';
import { Appearance } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { RootViewProps } from '../types/services/views';

export function RootView({ direction, themeMode, children }: RootViewProps): ReactNode {
  useEffect(() => {
    Appearance.setColorScheme(themeMode === 'system' ? 'unspecified' : themeMode);
  }, [themeMode]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={{ direction }}>
      {children}
    </SafeAreaProvider>
  );
}

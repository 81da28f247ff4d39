import type { ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { RootViewProps } from '../types/services/views';

export function RootView({ direction, children }: RootViewProps): ReactNode {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={{ direction }}>
      {children}
    </SafeAreaProvider>
  );
}

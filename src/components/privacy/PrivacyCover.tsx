import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../store/hooks';
import { Painting } from '../common/Painting';

/** Hides the screen from the app switcher while the lock is on. */
export function PrivacyCover(): ReactNode {
  const isCovered = useAppSelector(
    (state) => state.lock.lockOn && state.device.appStatus !== 'active',
  );
  if (!isCovered) return null;

  return (
    <View style={StyleSheet.absoluteFill}>
      <Painting />
    </View>
  );
}

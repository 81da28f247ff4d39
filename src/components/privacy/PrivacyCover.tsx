import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { APP_NAME } from '../../constants/app';
import { useAppSelector } from '../../store/hooks';
import { selectLockOn } from '../../store/slices/lock';
import { Painting } from '../common/Painting';
import { Text } from '../common/Text';

/** Hides the screen from the app switcher while the lock is on. */
export function PrivacyCover(): ReactNode {
  const isCovered = useAppSelector(
    (state) => selectLockOn(state) && state.device.appStatus !== 'active',
  );
  if (!isCovered) return null;

  return (
    <View testID="privacy-cover" style={StyleSheet.absoluteFill}>
      <Painting />
      <Text variant="wordmark" color="onPainting" language="en" isCentered style={styles.wordmark}>
        {APP_NAME}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { top: '14%' },
});

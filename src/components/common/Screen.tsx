import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../contexts/ThemeContext';

interface ScreenProps {
  color?: 'background' | 'surface';
  /** Drawn behind the content and the status bar, which turns light. */
  painting?: ReactNode;
  children: ReactNode;
}

/** The root of a route. It clears the status bar; its content clears the bottom inset. */
export function Screen({ color = 'background', painting, children }: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <View style={[styles.screen, { backgroundColor: colors[color], paddingTop: insets.top }]}>
      {painting}
      {painting && isFocused && <StatusBar style="light" />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
});

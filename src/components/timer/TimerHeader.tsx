import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';

interface TimerHeaderProps {
  start: ReactNode;
  end?: ReactNode;
  children: ReactNode;
}

/** A header over the painted sky, with its buttons where Today has them. */
export function TimerHeader({ start, end, children }: TimerHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      {start}
      <View style={styles.center}>{children}</View>
      <View style={styles.end}>{end}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  center: { flex: 1 },
  end: { width: sizes.touchTarget },
});

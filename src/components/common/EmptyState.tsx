import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../theme';

import { Button } from './Button';
import type { IconName } from './Icon';
import { Introduction, type IntroductionProps } from './Introduction';

interface EmptyStateProps extends IntroductionProps {
  action?: { label: string; icon?: IconName; onPress: () => void };
}

/** Fills a screen that has nothing else to show. */
export function EmptyState({ action, ...introduction }: EmptyStateProps): ReactNode {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <Introduction {...introduction} />
      {action && <Button {...action} style={styles.action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
    paddingBottom: spacing.xxl + spacing.xl,
  },
  action: { minWidth: 220, alignSelf: 'center', maxWidth: '100%' },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { radii, spacing } from '../../theme';

interface LoadingPlaceholderProps {
  rowCount?: number;
  rowHeight?: number;
}

export function LoadingPlaceholder({
  rowCount = 4,
  rowHeight = 96,
}: LoadingPlaceholderProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View
          key={index}
          style={[styles.row, { height: rowHeight, backgroundColor: colors.border }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  row: { borderRadius: radii.card, opacity: 0.6 },
});

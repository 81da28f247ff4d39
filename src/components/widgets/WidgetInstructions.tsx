import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { useFormatters } from '../../hooks/useFormatters';
import { radii, spacing } from '../../theme';
import { Card } from '../common/Card';
import { Text } from '../common/Text';

const IOS_INSTRUCTIONS = ['hold', 'openIos', 'chooseIos'] as const;
const ANDROID_INSTRUCTIONS = ['hold', 'openAndroid', 'chooseAndroid'] as const;

export function WidgetInstructions(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const instructions = Platform.OS === 'android' ? ANDROID_INSTRUCTIONS : IOS_INSTRUCTIONS;

  return (
    <Card role="list" style={styles.card}>
      {instructions.map((instruction, index) => (
        <View key={instruction} accessible role="listitem" style={styles.instruction}>
          <View style={[styles.number, { backgroundColor: colors.primaryContainer }]}>
            <Text variant="labelSmall" color="primary">
              {formatNumber(index + 1)}
            </Text>
          </View>
          <Text variant="bodySmall" style={styles.text}>
            {t(`widgets.instructions.${instruction}`)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  instruction: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  number: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  text: { flex: 1 },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useToast } from '../../contexts/ToastContext';
import { radii, spacing } from '../../theme';
import { getErrorDetails } from '../../utils/errors';
import { clamp } from '../../utils/numbers';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { LanguageScope } from '../common/LanguageScope';
import { Text } from '../common/Text';

/** The screen width that one column needs at the default text size. */
const SCREEN_WIDTH_PER_COLUMN = 92;

interface RecoveryCodeCardProps {
  code: string;
}

export function RecoveryCodeCard({ code }: RecoveryCodeCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { clipboard } = useServices();
  const { showToast, showError } = useToast();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = clamp(Math.floor(width / fontScale / SCREEN_WIDTH_PER_COLUMN), 2, 4);

  function copyCode(): void {
    clipboard.copyText(code).then(
      () => showToast(t('recoveryCode.copied')),
      (error: unknown) => showError(getErrorDetails(error)),
    );
  }

  return (
    <Card style={styles.card}>
      <LanguageScope language="en" testID="recovery-code" style={styles.grid}>
        {code.split('-').map((group, index) => (
          <View key={index} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
            <View style={[styles.group, { backgroundColor: colors.background }]}>
              <Text
                accessibilityLabel={[...group].join(' ')}
                variant="label"
                style={styles.characters}
              >
                {group}
              </Text>
            </View>
          </View>
        ))}
      </LanguageScope>
      <Button
        label={t('recoveryCode.copy')}
        icon="copy-outline"
        variant="text"
        onPress={copyCode}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, paddingBottom: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { padding: spacing.xs },
  group: { alignItems: 'center', paddingVertical: 10, borderRadius: radii.tile },
  characters: { letterSpacing: 1.5 },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { radii, spacing } from '../../theme';
import type { Step } from '../../types/course';
import { LanguageScope } from '../common/LanguageScope';
import { PartHeading } from '../common/PartHeading';
import { Text } from '../common/Text';

interface StepContentProps {
  step: Step;
}

/** A step's reading and practice, as Today and the reader both show them. */
export function StepContent({ step }: StepContentProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={styles.content}>
      <LanguageScope language={step.language} style={styles.reading}>
        {step.body.map((paragraph) => (
          <Text key={paragraph} variant="reading">
            {paragraph}
          </Text>
        ))}
      </LanguageScope>
      <View style={[styles.practicePanel, { backgroundColor: colors.primaryContainer }]}>
        <PartHeading
          icon="timer-outline"
          title={t('step.practice')}
          detail={t('units.minutes', { count: step.suggestedMinutes })}
        />
        <LanguageScope language={step.language} style={styles.practice}>
          {step.practice.map((paragraph) => (
            <Text key={paragraph} variant="instruction">
              {paragraph}
            </Text>
          ))}
        </LanguageScope>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 20 },
  reading: { gap: 14, paddingHorizontal: spacing.xl },
  practicePanel: {
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.card,
  },
  practice: { gap: spacing.sm },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSheet } from '../../hooks/useSheet';
import { spacing } from '../../theme';
import type { Step } from '../../types/course';
import { LanguageScope } from '../common/LanguageScope';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';

interface InstructionsSheetProps {
  step: Step;
  onClose: () => void;
}

export function InstructionsSheet({ step, onClose }: InstructionsSheetProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useSheet(onClose);

  return (
    <Sheet controller={sheet} title={t('step.practice')}>
      <LanguageScope language={step.language} style={styles.paragraphs}>
        {step.practice.map((paragraph) => (
          <Text key={paragraph} variant="instruction">
            {paragraph}
          </Text>
        ))}
      </LanguageScope>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  paragraphs: { gap: spacing.md, paddingHorizontal: spacing.sm },
});

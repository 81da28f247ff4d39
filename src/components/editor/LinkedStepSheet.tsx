import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSheet } from '../../hooks/useSheet';
import { formatStepHeading } from '../../i18n/steps';
import { spacing } from '../../theme';
import type { Step } from '../../types/course';
import { LanguageScope } from '../common/LanguageScope';
import { Section } from '../common/Section';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';

interface LinkedStepSheetProps {
  step: Step;
  onClose: () => void;
}

/** Shows a step over the editor. The reader could open the same entry in a second editor. */
export function LinkedStepSheet({ step, onClose }: LinkedStepSheetProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useSheet(onClose);
  const parts = [
    { title: t('step.reading'), variant: 'reading', paragraphs: step.body },
    { title: t('step.practice'), variant: 'instruction', paragraphs: step.practice },
  ] as const;

  return (
    <Sheet controller={sheet} title={formatStepHeading(t, step)}>
      {parts.map(({ title, variant, paragraphs }) => (
        <Section key={variant} title={title}>
          <LanguageScope language={step.language} style={styles.paragraphs}>
            {paragraphs.map((paragraph, index) => (
              <Text key={index} variant={variant} selectable>
                {paragraph}
              </Text>
            ))}
          </LanguageScope>
        </Section>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  paragraphs: { gap: spacing.md, paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
});

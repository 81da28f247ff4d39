import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSheet } from '../../hooks/useSheet';
import { formatStepHeading } from '../../i18n/steps';
import { spacing } from '../../theme';
import type { Step } from '../../types/course';
import { Section } from '../common/Section';
import { Sheet } from '../common/Sheet';
import { StepParagraphs } from '../reader/StepParagraphs';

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
          <StepParagraphs
            paragraphs={paragraphs}
            language={step.language}
            variant={variant}
            isSelectable
            style={styles.paragraphs}
          />
        </Section>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  paragraphs: { paddingBottom: spacing.sm },
});

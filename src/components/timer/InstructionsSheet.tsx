import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSheet } from '../../hooks/useSheet';
import type { Step } from '../../types/course';
import { Sheet } from '../common/Sheet';
import { StepParagraphs } from '../reader/StepParagraphs';

interface InstructionsSheetProps {
  step: Step;
  onClose: () => void;
}

export function InstructionsSheet({ step, onClose }: InstructionsSheetProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useSheet(onClose);

  return (
    <Sheet controller={sheet} title={t('step.practice')}>
      <StepParagraphs paragraphs={step.practice} language={step.language} variant="instruction" />
    </Sheet>
  );
}

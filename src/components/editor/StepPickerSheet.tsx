import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isValidStep, STEP_COUNTS } from '../../domain/course';
import { useProgress } from '../../hooks/useProgress';
import { useSheet } from '../../hooks/useSheet';
import { useStepLookup } from '../../hooks/useStepLookup';
import type { StepRef } from '../../types/course';
import { parseInteger } from '../../utils/numbers';
import { Button } from '../common/Button';
import { SeriesControl } from '../common/SeriesControl';
import { Sheet } from '../common/Sheet';
import { StepNumberField } from '../common/StepNumberField';
import { Text } from '../common/Text';

interface StepPickerSheetProps {
  onSelect: (step: StepRef) => void;
  onClose: () => void;
}

export function StepPickerSheet({ onSelect, onClose }: StepPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const { progress, displayedStep } = useProgress();
  const lookUpStep = useStepLookup();
  const sheet = useSheet(onClose);
  const [series, setSeries] = useState(displayedStep?.series ?? 'main');
  const [numberText, setNumberText] = useState(String(displayedStep?.number ?? 1));
  const stepRef = { series, number: parseInteger(numberText) ?? 0 };
  const step = isValidStep(stepRef) ? lookUpStep(stepRef) : null;

  function confirmStep(): void {
    onSelect(stepRef);
    sheet.dismiss();
  }

  return (
    <Sheet
      controller={sheet}
      title={t('editor.linkStep')}
      footer={<Button label={t('common.done')} isDisabled={!step} onPress={confirmStep} />}
    >
      {progress.continuationUnlocked && <SeriesControl value={series} onChange={setSeries} />}
      <StepNumberField
        text={numberText}
        stepCount={STEP_COUNTS[series]}
        isInvalid={!step}
        onChangeText={setNumberText}
      />
      {step && (
        <Text variant="stepTitle" language={step.language} isCentered>
          {step.title}
        </Text>
      )}
    </Sheet>
  );
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../contexts/ToastContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSetPositionMutation } from '../../store/api/progress';
import { MAX_COMPACT_FONT_SCALE } from '../../theme';
import type { StepRef } from '../../types/course';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';

interface SetPositionButtonProps {
  step: StepRef;
}

export function SetPositionButton({ step }: SetPositionButtonProps): ReactNode {
  const { t } = useTranslation();
  const { showError } = useToast();
  const navigation = useAppNavigation();
  const [setPosition] = useSetPositionMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmPosition(): void {
    setIsConfirming(false);
    setPosition(step)
      .unwrap()
      .then(() => navigation.popTo('Tabs', { screen: 'Today' }), showError);
  }

  return (
    <>
      <Button
        label={t('reader.setPosition')}
        icon="location-outline"
        variant="tonal"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          icon="location-outline"
          title={t('reader.setPositionTitle', { number: step.number })}
          message={t('reader.setPositionMessage')}
          confirmLabel={t('reader.setPosition')}
          onConfirm={confirmPosition}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

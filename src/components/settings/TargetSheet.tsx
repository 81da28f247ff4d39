import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_TARGET_MINUTES, MIN_TARGET_MINUTES } from '../../constants/limits';
import { useSheet } from '../../hooks/useSheet';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/selectors';
import { settingsChanged } from '../../store/slices/settings';
import { Button } from '../common/Button';
import { MinutesField } from '../common/MinutesField';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';

interface TargetSheetProps {
  onClose: () => void;
}

export function TargetSheet({ onClose }: TargetSheetProps): ReactNode {
  const { t } = useTranslation();
  const { targetMinutes } = useAppSelector(selectSettings);
  const dispatch = useAppDispatch();
  const sheet = useSheet(onClose);

  function changeTarget(minutes: number): void {
    dispatch(settingsChanged({ targetMinutes: minutes }));
  }

  return (
    <Sheet
      controller={sheet}
      title={t('settings.target')}
      footer={<Button label={t('common.done')} onPress={sheet.dismiss} />}
    >
      <MinutesField
        minutes={targetMinutes}
        minimum={MIN_TARGET_MINUTES}
        maximum={MAX_TARGET_MINUTES}
        onChange={changeTarget}
      />
      <Text variant="bodySmall" color="textSecondary" isCentered>
        {t('settings.targetDescription')}
      </Text>
    </Sheet>
  );
}

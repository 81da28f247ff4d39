import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSheet } from '../../hooks/useSheet';
import { Sheet } from '../common/Sheet';

import { SoundPicker } from './SoundPicker';

interface SoundSheetProps {
  onClose: () => void;
}

export function SoundSheet({ onClose }: SoundSheetProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useSheet(onClose);

  return (
    <Sheet controller={sheet} title={t('timer.soundSection')}>
      <SoundPicker isNested />
    </Sheet>
  );
}

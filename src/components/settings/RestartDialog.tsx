import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../contexts/ToastContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStartCycleMutation } from '../../store/api/progress';
import type { Series } from '../../types/course';
import { Dialog } from '../common/Dialog';

interface RestartDialogProps {
  series: Series;
  onClose: () => void;
}

export function RestartDialog({ series, onClose }: RestartDialogProps): ReactNode {
  const { t } = useTranslation();
  const { showError } = useToast();
  const navigation = useAppNavigation();
  const [startCycle] = useStartCycleMutation();

  function confirmRestart(): void {
    onClose();
    startCycle(series)
      .unwrap()
      .then(() => navigation.popTo('Tabs', { screen: 'Today' }), showError);
  }

  return (
    <Dialog
      icon="refresh-outline"
      title={t(`settings.restartTitle.${series}`)}
      message={t('settings.restartMessage')}
      confirmLabel={t('settings.restartConfirm')}
      onConfirm={confirmRestart}
      onCancel={onClose}
    />
  );
}

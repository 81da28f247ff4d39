import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/ServicesContext';
import { useToast } from '../../contexts/ToastContext';
import { getErrorDetails } from '../../utils/errors';
import { Banner } from '../common/Banner';

export function PermissionBanner(): ReactNode {
  const { t } = useTranslation();
  const { reminderScheduler } = useServices();
  const { showError } = useToast();

  function openSettings(): void {
    reminderScheduler.openPermissionSettings().catch((error) => showError(getErrorDetails(error)));
  }

  return (
    <Banner
      tone="secondary"
      icon="notifications-off-outline"
      title={t('reminders.deniedTitle')}
      message={t('reminders.deniedMessage')}
      action={{ label: t('reminders.openSettings'), icon: 'open-outline', onPress: openSettings }}
    />
  );
}

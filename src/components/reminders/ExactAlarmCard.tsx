import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/ServicesContext';
import { useToast } from '../../contexts/ToastContext';
import { getErrorDetails } from '../../utils/errors';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';

/** Links to Android's "Alarms & reminders" setting, whose value the app cannot read. */
export function ExactAlarmCard(): ReactNode {
  const { t } = useTranslation();
  const { reminderScheduler } = useServices();
  const { showError } = useToast();
  if (!reminderScheduler.hasExactAlarmSetting) return null;

  function openSettings(): void {
    reminderScheduler.openExactAlarmSettings().catch((error) => showError(getErrorDetails(error)));
  }

  return (
    <Card>
      <ListRow
        icon="alarm-outline"
        title={t('reminders.exactAlarmTitle')}
        subtitle={t('reminders.exactAlarmDescription')}
        accessory={<Icon name="open-outline" size={18} color="textSecondary" />}
        onPress={openSettings}
      />
    </Card>
  );
}

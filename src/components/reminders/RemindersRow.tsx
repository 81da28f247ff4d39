import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listEnabledKinds } from '../../domain/reminderSettings';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useReminderSettings } from '../../hooks/useReminderSettings';
import { ListRow } from '../common/ListRow';

export function RemindersRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const enabledCount = listEnabledKinds(useReminderSettings()).length;

  return (
    <ListRow
      icon="notifications-outline"
      title={t('reminders.title')}
      value={
        enabledCount > 0 ? t('reminders.onCount', { count: enabledCount }) : t('reminders.off')
      }
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}

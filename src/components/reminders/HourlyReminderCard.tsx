import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReminderForm } from '../../hooks/useReminderForm';
import { SwitchRow } from '../common/SwitchRow';

import { HourRow } from './HourRow';
import { ReminderCard } from './ReminderCard';

interface HourlyReminderCardProps {
  form: ReminderForm;
}

export function HourlyReminderCard({ form }: HourlyReminderCardProps): ReactNode {
  const { t } = useTranslation();
  const { values, changeValues } = form;

  return (
    <ReminderCard kind="hourly" form={form}>
      <HourRow
        title={t('reminders.from')}
        value={values.hourlyStart}
        onChange={(hourlyStart) => changeValues({ hourlyStart })}
      />
      <HourRow
        title={t('reminders.until')}
        value={values.hourlyEnd}
        onChange={(hourlyEnd) => changeValues({ hourlyEnd })}
      />
      <SwitchRow
        title={t('reminders.chime')}
        isOn={values.chime}
        onChange={(chime) => changeValues({ chime })}
      />
    </ReminderCard>
  );
}

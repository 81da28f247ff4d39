import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { toReminderTime, toTimeOfDayDate } from '../../domain/reminderSettings';
import type { ReminderForm } from '../../hooks/useReminderForm';
import type { DailyReminderKind } from '../../types/reminders';
import { DateTimeRow } from '../common/DateTimeRow';

import { ReminderCard } from './ReminderCard';

interface DailyReminderCardProps {
  kind: DailyReminderKind;
  form: ReminderForm;
}

export function DailyReminderCard({ kind, form }: DailyReminderCardProps): ReactNode {
  const { t } = useTranslation();

  return (
    <ReminderCard kind={kind} form={form}>
      <DateTimeRow
        title={t('reminders.time')}
        mode="time"
        value={toTimeOfDayDate(form.values[`${kind}Time`])}
        onChange={(date) => form.changeValues({ [`${kind}Time`]: toReminderTime(date) })}
      />
    </ReminderCard>
  );
}

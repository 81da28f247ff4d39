import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../components/common/Banner';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ScrollContent } from '../components/common/ScrollContent';
import { Section } from '../components/common/Section';
import { DailyReminderCard } from '../components/reminders/DailyReminderCard';
import { ExactAlarmCard } from '../components/reminders/ExactAlarmCard';
import { HourlyReminderCard } from '../components/reminders/HourlyReminderCard';
import { PermissionBanner } from '../components/reminders/PermissionBanner';
import { ReminderPreview } from '../components/reminders/ReminderPreview';
import { listEnabledKinds } from '../domain/reminderSettings';
import { useReminderForm } from '../hooks/useReminderForm';
import { RESCHEDULE_OPTIONS, useRescheduleRemindersMutation } from '../store/api/reminders';

export function RemindersScreen(): ReactNode {
  const { t } = useTranslation();
  const form = useReminderForm();
  const [rescheduleReminders, { isError }] = useRescheduleRemindersMutation(RESCHEDULE_OPTIONS);

  return (
    <Screen>
      <ScreenHeader title={t('reminders.title')} />
      <ScrollContent>
        {form.isPermissionDenied && <PermissionBanner />}
        {isError && (
          <Banner
            tone="error"
            icon="alert-circle-outline"
            message={t('errors.reminderSchedulingFailed')}
            action={{ label: t('common.tryAgain'), onPress: rescheduleReminders }}
          />
        )}
        <DailyReminderCard kind="morning" form={form} />
        <DailyReminderCard kind="evening" form={form} />
        <HourlyReminderCard form={form} />
        {listEnabledKinds(form.values).length > 0 && <ExactAlarmCard />}
        <Section title={t('reminders.preview')}>
          <ReminderPreview time={form.values.morningTime} />
        </Section>
      </ScrollContent>
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { parseReminderTime } from '../../domain/reminderSettings';
import { useFormatters } from '../../hooks/useFormatters';
import { useReminderForm } from '../../hooks/useReminderForm';
import type { DailyReminderKind } from '../../types/reminders';
import { ListGroup } from '../common/ListGroup';

import { PermissionBanner } from './PermissionBanner';
import { ReminderSwitchRow } from './ReminderSwitchRow';

/** The switches in onboarding. The chosen reminders are scheduled once the course starts. */
export function ReminderOffer(): ReactNode {
  const { t } = useTranslation();
  const { formatTimeOfDay } = useFormatters();
  const form = useReminderForm();
  const hourlySubtitle = t('reminders.hourly.offer', {
    startTime: formatTimeOfDay(form.values.hourlyStart, 0),
    endTime: formatTimeOfDay(form.values.hourlyEnd, 0),
  });

  function formatDailySubtitle(kind: DailyReminderKind): string {
    const { hour, minute } = parseReminderTime(form.values[`${kind}Time`]);
    return t(`reminders.${kind}.offer`, { time: formatTimeOfDay(hour, minute) });
  }

  return (
    <>
      {form.isPermissionDenied && <PermissionBanner />}
      <ListGroup>
        <ReminderSwitchRow kind="morning" form={form} subtitle={formatDailySubtitle('morning')} />
        <ReminderSwitchRow kind="evening" form={form} subtitle={formatDailySubtitle('evening')} />
        <ReminderSwitchRow kind="hourly" form={form} subtitle={hourlySubtitle} />
      </ListGroup>
    </>
  );
}

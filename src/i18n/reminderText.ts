import type { TFunction } from 'i18next';

import { APP_NAME } from '../constants/app';
import type { Step } from '../types/course';
import type { ReminderKind } from '../types/reminders';

import { formatStepHeading, formatStepLabel } from './steps';

/** The text of a notification. `step` is `null` when the course is complete. */
export function formatReminderText(
  t: TFunction,
  kind: ReminderKind,
  step: Step | null,
): { title: string; body: string } {
  if (kind === 'evening') {
    return {
      title: t('reminders.evening.description'),
      body: step ? formatStepHeading(t, step) : t('reminders.evening.afterCourse'),
    };
  }
  return step
    ? { title: formatStepLabel(t, step), body: step.title }
    : { title: APP_NAME, body: t('reminders.morning.afterCourse') };
}

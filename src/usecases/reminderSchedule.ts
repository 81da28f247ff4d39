import type { TFunction } from 'i18next';

import type { StepLanguage } from '../constants/languages';
import { TIMER_BELL_ID_PREFIX } from '../constants/notifications';
import { planReminders, type ReminderPlanInput } from '../domain/reminderPlan';
import { formatReminderText } from '../i18n/reminderText';
import { getStep } from '../i18n/steps';
import type { ReminderKind } from '../types/reminders';
import type {
  NotificationChannel,
  NotificationItem,
  ReminderScheduler,
} from '../types/services/reminderScheduler';
import { AppError } from '../utils/errors';

export function getReminderChannel(
  t: TFunction,
  kind: ReminderKind,
  hasChime: boolean,
): NotificationChannel {
  if (kind !== 'hourly') {
    return { id: 'daily_v1', name: t('reminders.channels.daily'), sound: 'default' };
  }
  return hasChime
    ? {
        id: 'hourly_chime_v1',
        name: t('reminders.channels.hourlyChime'),
        sound: 'hourly_chime.wav',
      }
    : { id: 'hourly_silent_v1', name: t('reminders.channels.hourlySilent'), sound: null };
}

export function buildReminderItems(
  input: ReminderPlanInput,
  t: TFunction,
  stepLanguage: StepLanguage,
): NotificationItem[] {
  return planReminders(input).map(({ id, kind, step, trigger }) => ({
    id,
    trigger,
    channel: getReminderChannel(t, kind, input.settings.chime),
    ...formatReminderText(t, kind, step && getStep(step, stepLanguage)),
  }));
}

async function cancelObsoleteReminders(
  scheduler: ReminderScheduler,
  items: NotificationItem[],
): Promise<void> {
  if (items.length === 0) return scheduler.cancelAll();
  const plannedIds = new Set(items.map(({ id }) => id));
  const pendingIds = await scheduler.getPending();
  return scheduler.cancelByIds(
    pendingIds.filter((id) => !plannedIds.has(id) && !id.startsWith(TIMER_BELL_ID_PREFIX)),
  );
}

/**
 * Makes `items` the only pending reminders. Those already pending are not cancelled, so they
 * survive a failure. They are still scheduled again: Android lists alarms that a force-stop removed.
 */
export async function replaceReminders(
  scheduler: ReminderScheduler,
  items: NotificationItem[],
): Promise<void> {
  try {
    await cancelObsoleteReminders(scheduler, items);
    if (items.length > 0) await scheduler.schedule(items);
  } catch (cause) {
    const message = `Scheduling ${items.length} reminders failed: ${String(cause)}`;
    throw new AppError('reminderSchedulingFailed', message, { cause });
  }
}

import { Mutex } from 'async-mutex';
import type { TFunction } from 'i18next';

import {
  MAX_INTERVAL_NOTIFICATION_COUNT,
  TIMER_BELL_ID_PREFIX,
} from '../../constants/notifications';
import { isCounting } from '../../domain/timer';
import { listUpcomingBells, type ScheduledBell } from '../../domain/timerBells';
import { formatStepLabel } from '../../i18n/steps';
import type { Services } from '../../types/services';
import type { NotificationChannel, NotificationItem } from '../../types/services/reminderScheduler';
import type { Bell, Timer } from '../../types/timer';

/** A notification is due this long after its bell, so that a running app can cancel it. */
const NOTIFICATION_DELAY_MS = 10_000;
/** The time that scheduling or cancelling a notification may take. */
const SCHEDULER_LATENCY_MS = 2000;

interface BellNotifications {
  /** Whether it is too late to cancel the notification of `bell` reliably. */
  isOverdue(bell: ScheduledBell): boolean;
  isScheduled(bell: ScheduledBell): boolean;
  /** Leaves pending only the notifications of the upcoming bells and of `unplayedBell`. */
  replaceAll(timer: Timer | null, unplayedBell: ScheduledBell | null, t: TFunction): Promise<void>;
}

export function getBellChannel(t: TFunction, bell: Bell): NotificationChannel {
  return { id: `bell_${bell}_v1`, name: t(`timer.bells.${bell}`), sound: `${bell}.wav` };
}

function getNotificationId({ dueAtMs }: ScheduledBell): string {
  return `${TIMER_BELL_ID_PREFIX}${dueAtMs}`;
}

/** The notifications that ring the bells when the app is suspended or killed. */
export function createBellNotifications({
  reminderScheduler,
  clock,
}: Pick<Services, 'reminderScheduler' | 'clock'>): BellNotifications {
  const mutex = new Mutex();
  let scheduledIds: string[] = [];

  function isOverdue({ dueAtMs }: ScheduledBell): boolean {
    return clock.getNowMs() - dueAtMs > NOTIFICATION_DELAY_MS - SCHEDULER_LATENCY_MS;
  }

  function buildItems(timer: Timer, t: TFunction): NotificationItem[] {
    const bells = listUpcomingBells(timer).filter((bell) => !isOverdue(bell));
    const intervalBells = bells.filter(({ kind }) => kind === 'interval');
    const endBells = bells.filter(({ kind }) => kind === 'end');
    return [...intervalBells.slice(0, MAX_INTERVAL_NOTIFICATION_COUNT), ...endBells].map(
      (scheduledBell) => ({
        id: getNotificationId(scheduledBell),
        title: t(scheduledBell.kind === 'end' ? 'timer.complete' : 'timer.bellTitles.interval'),
        body: formatStepLabel(t, timer.plan.step),
        channel: getBellChannel(t, scheduledBell.bell),
        trigger: { type: 'date', timeMs: scheduledBell.dueAtMs + NOTIFICATION_DELAY_MS },
      }),
    );
  }

  async function replaceItems(items: NotificationItem[], retainedId: string | null): Promise<void> {
    const ids = items.map(({ id }) => id);
    const pendingIds = await reminderScheduler.getPending();
    const staleIds = pendingIds.filter(
      (id) => id.startsWith(TIMER_BELL_ID_PREFIX) && !ids.includes(id) && id !== retainedId,
    );
    await reminderScheduler.cancelByIds(staleIds);
    scheduledIds = ids.filter((id) => pendingIds.includes(id));

    const missingItems = items.filter(({ id }) => !pendingIds.includes(id));
    if (missingItems.length === 0) return;
    if ((await reminderScheduler.getPermissionStatus()) !== 'granted') return;
    await reminderScheduler.schedule(missingItems);
    scheduledIds = ids;
  }

  return {
    isOverdue,
    isScheduled: (bell) => scheduledIds.includes(getNotificationId(bell)),
    replaceAll: (timer, unplayedBell, t) =>
      mutex.runExclusive(() =>
        replaceItems(
          timer && isCounting(timer) ? buildItems(timer, t) : [],
          unplayedBell && getNotificationId(unplayedBell),
        ),
      ),
  };
}

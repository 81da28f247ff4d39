import { MS_PER_SECOND } from '../../../src/constants/time';
import { timerPreferencesChanged } from '../../../src/store/slices/timer';
import type { PracticeSession } from '../../../src/types/records';
import type { PermissionStatus } from '../../../src/types/services/reminderScheduler';
import type { TimerPreferences } from '../../../src/types/timer';
import type { FakeDevice } from '../../fakes/device';
import { renderApp } from '../../renderApp';
import { readTable } from '../../testDevice';
import { startPractice } from '../../timerActions';
import { flushUpdates } from '../../userActions';

interface RunningTimerOptions {
  minutes?: number;
  permission?: PermissionStatus;
  preferences?: Partial<TimerPreferences>;
  time?: string;
}

export function readSessions(device: FakeDevice) {
  return readTable(device, 'practiceSession') as Promise<PracticeSession[]>;
}

/** Launches the app and begins a practice: by default 10 minutes with no start bell. */
export async function renderRunningTimer(options: RunningTimerOptions = {}) {
  const { minutes = 10, permission = 'granted', preferences, time } = options;
  const { device, store } = await renderApp({ time });
  device.reminderScheduler.permissionStatus = permission;
  await flushUpdates(() =>
    store.dispatch(timerPreferencesChanged({ startBell: null, ...preferences })),
  );
  await startPractice(minutes);

  const beginMs = device.clock.getNowMs();
  const toSeconds = ({ timeMs }: { timeMs: number }) => (timeMs - beginMs) / MS_PER_SECOND;
  // Each function returns times in seconds since Begin was pressed.
  return {
    device,
    store,
    getPlayedBellTimes: () => device.audio.playedBells.map(toSeconds),
    getPendingNotificationTimes: () => device.reminderScheduler.getPendingItems().map(toSeconds),
    getDeliveredNotificationTimes: () =>
      device.reminderScheduler.getDeliveredItems().map(toSeconds),
  };
}

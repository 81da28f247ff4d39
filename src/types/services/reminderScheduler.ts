import type { Unsubscribe } from './system';

/** `undetermined` means that the system can still show its prompt. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export type NotificationTrigger =
  | { type: 'date'; timeMs: number }
  | { type: 'daily'; hour: number; minute: number }
  /** `weekday` 0 is Sunday, as in `Date.getDay`. */
  | { type: 'weekly'; weekday: number; hour: number; minute: number };

/** An Android channel. Its sound is immutable, so another sound needs another `id`. */
export interface NotificationChannel {
  id: string;
  name: string;
  /** A bundled file name such as `gong.wav`, `default` for the system sound, or `null` for none. */
  sound: string | null;
}

export interface NotificationItem {
  /** Scheduling an id again replaces the pending item. */
  id: string;
  title: string;
  body: string;
  channel: NotificationChannel;
  trigger: NotificationTrigger;
}

export interface ReminderScheduler {
  getPermissionStatus(): Promise<PermissionStatus>;
  /** Creates `channels` first, because Android shows no prompt until a channel exists. */
  requestPermission(channels: NotificationChannel[]): Promise<'granted' | 'denied'>;
  schedule(items: NotificationItem[]): Promise<void>;
  cancelByIds(ids: string[]): Promise<void>;
  /** Cancels every reminder. Ids that start with `TIMER_BELL_ID_PREFIX` stay pending. */
  cancelAll(): Promise<void>;
  /** Resolves the ids of all pending items. */
  getPending(): Promise<string[]>;
  /** Reports the id of each tapped notification, including the one that launched the app. */
  addResponseListener(listener: (id: string) => void): Unsubscribe;
  /** Opens the app's page in the system settings. */
  openPermissionSettings(): Promise<void>;
  /** Whether the system delays notifications until the user allows exact alarms. */
  hasExactAlarmSetting: boolean;
  openExactAlarmSettings(): Promise<void>;
}

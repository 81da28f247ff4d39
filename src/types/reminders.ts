export type DailyReminderKind = 'morning' | 'evening';

export type ReminderKind = DailyReminderKind | 'hourly';

export interface ReminderSettings {
  morningOn: boolean;
  /** Local time as `HH:mm`. */
  morningTime: string;
  eveningOn: boolean;
  /** Local time as `HH:mm`. */
  eveningTime: string;
  hourlyOn: boolean;
  /** The first hour of the window, from 0 to 23. */
  hourlyStart: number;
  /** The last hour of the window, inclusive. Below `hourlyStart`, the window crosses midnight. */
  hourlyEnd: number;
  chime: boolean;
}

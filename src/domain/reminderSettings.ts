import { lightFormat } from 'date-fns/lightFormat';

import type { ReminderKind, ReminderSettings } from '../types/reminders';

export const REMINDER_KINDS: readonly ReminderKind[] = ['morning', 'evening', 'hourly'];

export function listEnabledKinds(settings: Partial<ReminderSettings>): ReminderKind[] {
  return REMINDER_KINDS.filter((kind) => settings[`${kind}On`]);
}

/** Parses `time` in the format `HH:mm`. */
export function parseReminderTime(time: string): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

/** The local time of `date` as `HH:mm`. */
export function toReminderTime(date: Date | number): string {
  return lightFormat(date, 'HH:mm');
}

/** `time` on a fixed date without a daylight-saving change, as the value of a time picker. */
export function toTimeOfDayDate(time: string): Date {
  const { hour, minute } = parseReminderTime(time);
  return new Date(2026, 0, 1, hour, minute);
}

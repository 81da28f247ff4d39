import { lightFormat } from 'date-fns/lightFormat';
import { z } from 'zod';

import type { ReminderKind, ReminderSettings } from '../types/reminders';

export const REMINDER_KINDS: readonly ReminderKind[] = ['morning', 'evening', 'hourly'];

const switchSchema = z.boolean().catch(false);
const timeSchema = z.iso.time({ precision: z.TimePrecision.Minute });
const hourSchema = z.int().min(0).max(23);

const settingsSchema = z.object({
  morningOn: switchSchema,
  morningTime: timeSchema.catch('07:00'),
  eveningOn: switchSchema,
  eveningTime: timeSchema.catch('21:00'),
  hourlyOn: switchSchema,
  hourlyStart: hourSchema.catch(9),
  hourlyEnd: hourSchema.catch(20),
  chime: switchSchema,
});

export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = settingsSchema.parse({});

/** Never throws: each missing or invalid field of `value` gets its default. */
export function parseReminderSettings(value: unknown): ReminderSettings {
  return settingsSchema.catch(DEFAULT_REMINDER_SETTINGS).parse(value);
}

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

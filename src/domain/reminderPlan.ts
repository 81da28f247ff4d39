import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import { startOfDay } from 'date-fns/startOfDay';

import { MAX_INTERVAL_NOTIFICATION_COUNT } from '../constants/notifications';
import type { StepRef } from '../types/course';
import type { Progress } from '../types/records';
import type { DailyReminderKind, ReminderKind, ReminderSettings } from '../types/reminders';
import type { NotificationTrigger } from '../types/services/reminderScheduler';

import { DAYS_PER_WEEK } from './calendar';
import { isSameStep } from './course';
import { listHourStartsMs } from './hourStarts';
import { getLocalDate } from './localDate';
import { getCurrentStep, getDisplayedStep } from './progress';
import { parseReminderTime, REMINDER_KINDS, toReminderTime } from './reminderSettings';

/** iOS silently drops the requests above this count. */
const MAX_PENDING_COUNT = 64;
/** Reserved for the timer's end bell and its next interval bells. */
const TIMER_BELL_COUNT = MAX_INTERVAL_NOTIFICATION_COUNT + 1;
const HOURLY_HORIZON_HOURS = 48;
/** iOS rejects a date trigger that has passed by the time it is scheduled. */
const MIN_LEAD_TIME_MS = 5000;

const DAILY_KINDS: readonly DailyReminderKind[] = ['morning', 'evening'];

export interface ReminderPlanInput {
  settings: ReminderSettings;
  progress: Progress;
  dayStartHour: number;
  nowMs: number;
  /** No reminder is planned up to and including this instant. */
  practiceEndMs: number | null;
}

interface PlannedReminder {
  /** Starts with `kind`, because a tapped notification reports only its id. */
  id: string;
  kind: ReminderKind;
  /** `null` when the course is complete. */
  step: StepRef | null;
  trigger: NotificationTrigger;
}

/** The kind of the reminder `id`, or `null` for another notification. */
export function getReminderKind(id: string): ReminderKind | null {
  return REMINDER_KINDS.find((kind) => id.startsWith(`${kind}-`)) ?? null;
}

function getStepAt({ progress, dayStartHour }: ReminderPlanInput, timeMs: number): StepRef | null {
  return getDisplayedStep(progress, getLocalDate(timeMs, dayStartHour));
}

function isDuringPractice({ practiceEndMs }: ReminderPlanInput, timeMs: number): boolean {
  return practiceEndMs !== null && timeMs <= practiceEndMs;
}

/** One reminder for each of `timesMs` that is neither imminent nor during the practice. */
function planDatedReminders(
  input: ReminderPlanInput,
  kind: ReminderKind,
  timesMs: number[],
): PlannedReminder[] {
  return timesMs
    .filter((timeMs) => timeMs >= input.nowMs + MIN_LEAD_TIME_MS)
    .filter((timeMs) => !isDuringPractice(input, timeMs))
    .map((timeMs) => ({
      id: `${kind}-date-${timeMs}`,
      kind,
      step: getStepAt(input, timeMs),
      trigger: { type: 'date', timeMs },
    }));
}

/**
 * Steps advance only in the app, so a repeating trigger stays correct through any absence. It has
 * no start date, however. When a coming occurrence must differ (its step is already done, or it
 * falls in a practice), its weekday gets dated triggers and the other weekdays repeat weekly.
 */
function planDailyReminders(input: ReminderPlanInput, kind: DailyReminderKind): PlannedReminder[] {
  const { hour, minute } = parseReminderTime(input.settings[`${kind}Time`]);
  const getOccurrenceMs = (dayOffset: number): number =>
    set(addDays(startOfDay(input.nowMs), dayOffset), { hours: hour, minutes: minute }).getTime();

  const firstDayOffset = getOccurrenceMs(0) > input.nowMs ? 0 : 1;
  const dayOffsets = Array.from({ length: DAYS_PER_WEEK }, (_, index) => firstDayOffset + index);
  const step = input.progress.isCourseComplete ? null : getCurrentStep(input.progress);
  const canRepeat = (timeMs: number): boolean =>
    isSameStep(getStepAt(input, timeMs), step) && !isDuringPractice(input, timeMs);

  if (dayOffsets.map(getOccurrenceMs).every(canRepeat)) {
    return [{ id: `${kind}-daily`, kind, step, trigger: { type: 'daily', hour, minute } }];
  }
  return dayOffsets.flatMap((dayOffset) => {
    const timeMs = getOccurrenceMs(dayOffset);
    if (!canRepeat(timeMs)) {
      return planDatedReminders(input, kind, [timeMs, getOccurrenceMs(dayOffset + DAYS_PER_WEEK)]);
    }
    const weekday = new Date(timeMs).getDay();
    const trigger: NotificationTrigger = { type: 'weekly', weekday, hour, minute };
    return [{ id: `${kind}-weekly-${weekday}`, kind, step, trigger }];
  });
}

function isInHourlyWindow({ hourlyStart, hourlyEnd }: ReminderSettings, timeMs: number): boolean {
  const hour = new Date(timeMs).getHours();
  return hourlyStart <= hourlyEnd
    ? hour >= hourlyStart && hour <= hourlyEnd
    : hour >= hourlyStart || hour <= hourlyEnd;
}

function planHourlyReminders(input: ReminderPlanInput, excludedTimes: string[]): PlannedReminder[] {
  const timesMs = listHourStartsMs(input.nowMs, HOURLY_HORIZON_HOURS)
    .filter((timeMs) => isInHourlyWindow(input.settings, timeMs))
    .filter((timeMs) => !excludedTimes.includes(toReminderTime(timeMs)));
  return planDatedReminders(input, 'hourly', timesMs).filter(({ step }) => step !== null);
}

/** Every reminder that should be pending at `input.nowMs`. */
export function planReminders(input: ReminderPlanInput): PlannedReminder[] {
  const { settings } = input;
  const dailyKinds = DAILY_KINDS.filter((kind) => settings[`${kind}On`]);
  const dailyTimes = dailyKinds.map((kind) => settings[`${kind}Time`]);
  const dailyReminders = dailyKinds.flatMap((kind) => planDailyReminders(input, kind));
  const hourlyReminders = settings.hourlyOn ? planHourlyReminders(input, dailyTimes) : [];
  return [...dailyReminders, ...hourlyReminders].slice(0, MAX_PENDING_COUNT - TIMER_BELL_COUNT);
}

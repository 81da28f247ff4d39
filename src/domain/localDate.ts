import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';

import type { LocalDate } from '../types/time';

/** The calendar date of `date` in the device's time zone. For "today", use `getLocalDate`. */
export function toLocalDate(date: Date): LocalDate {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** The first instant of `localDate` in the device's time zone. */
export function parseLocalDate(localDate: LocalDate): Date {
  return parseISO(localDate);
}

export function addLocalDays(localDate: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(localDate), dayCount));
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(parseLocalDate(endDate), parseLocalDate(startDate));
}

/** The day that `timeMs` counts for: times before `dayStartHour` belong to the previous day. */
export function getLocalDate(timeMs: number, dayStartHour: number): LocalDate {
  const time = new Date(timeMs);
  const calendarDate = toLocalDate(time);
  return time.getHours() < dayStartHour ? addLocalDays(calendarDate, -1) : calendarDate;
}

/** The first instant for which `getLocalDate` returns `localDate`. */
export function getDayStartMs(localDate: LocalDate, dayStartHour: number): number {
  return setHours(parseLocalDate(localDate), dayStartHour).getTime();
}

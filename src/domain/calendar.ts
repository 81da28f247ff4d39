import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import type { LocalDate } from '../types/time';
import { splitIntoBatches } from '../utils/batches';

import { addLocalDays, parseLocalDate, toLocalDate } from './localDate';

export const DAYS_PER_WEEK = 7;

/** Any Sunday. */
const REFERENCE_SUNDAY: LocalDate = '2023-01-01';

/** A month as `yyyy-MM`. */
export type Month = string;

/** A day on which the user practised, marked a step or wrote. */
export interface DayActivity {
  date: LocalDate;
  practisedSec: number;
  isPractised: boolean;
  isWritten: boolean;
}

const padToTwoDigits = (value: number): string => String(value).padStart(2, '0');

export const getMonthOf = (date: LocalDate): Month => date.slice(0, 7);

export const getYearOf = (date: LocalDate | Month): number => Number(date.slice(0, 4));

export const getFirstDateOf = (month: Month): LocalDate => `${month}-01`;

export function listMonths(year: number): Month[] {
  return Array.from({ length: 12 }, (_, index) => `${year}-${padToTwoDigits(index + 1)}`);
}

export function getAdjacentMonth(month: Month, offset: -1 | 1): Month {
  return getMonthOf(toLocalDate(addMonths(parseLocalDate(getFirstDateOf(month)), offset)));
}

/** Rows of seven days that start on `firstWeekday`, with `null` outside the month. */
export function listWeeks(month: Month, firstWeekday: number): (LocalDate | null)[][] {
  const firstDate = parseLocalDate(getFirstDateOf(month));
  const dayCount = getDaysInMonth(firstDate);
  const leadingCount = (firstDate.getDay() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const cellCount = Math.ceil((leadingCount + dayCount) / DAYS_PER_WEEK) * DAYS_PER_WEEK;
  const cells = Array.from({ length: cellCount }, (_, index) => {
    const day = index - leadingCount + 1;
    return day >= 1 && day <= dayCount ? `${month}-${padToTwoDigits(day)}` : null;
  });
  return splitIntoBatches(cells, DAYS_PER_WEEK);
}

/** One date for each weekday, from which to format a calendar's column headings. */
export function listWeekdayDates(firstWeekday: number): LocalDate[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
    addLocalDays(REFERENCE_SUNDAY, firstWeekday + index),
  );
}

import { MS_PER_HOUR, MS_PER_MINUTE } from '../constants/time';
import type { LocalDate } from '../types/time';

import { toLocalDate } from './localDate';

/** Apple's names for fixed offsets, such as `GMT+0530`, which `Intl` rejects. */
const FIXED_OFFSET_PATTERN = /^(?:GMT|UTC)([+-])(\d{1,2}):?(\d{2})?$/;

/** Creating a format is slow. `null` marks a zone that the device does not know. */
const formatsByTimeZone = new Map<string, Intl.DateTimeFormat | null>();

function createFormat(timeZone: string): Intl.DateTimeFormat | null {
  try {
    const fields = { year: 'numeric', month: '2-digit', day: '2-digit' } as const;
    return new Intl.DateTimeFormat('en-US-u-ca-gregory', { ...fields, timeZone });
  } catch {
    return null;
  }
}

/** The calendar date of `time` in `timeZone`, or in the device's zone if that one is unknown. */
export function getDateInTimeZone(time: Date, timeZone: string | undefined): LocalDate {
  if (!timeZone) return toLocalDate(time);

  const [, sign, hours, minutes = 0] = FIXED_OFFSET_PATTERN.exec(timeZone) ?? [];
  if (sign) {
    const offsetMs = Number(hours) * MS_PER_HOUR + Number(minutes) * MS_PER_MINUTE;
    const shiftedTime = new Date(time.getTime() + (sign === '+' ? offsetMs : -offsetMs));
    return shiftedTime.toISOString().slice(0, 'yyyy-MM-dd'.length);
  }

  if (!formatsByTimeZone.has(timeZone)) formatsByTimeZone.set(timeZone, createFormat(timeZone));
  const format = formatsByTimeZone.get(timeZone);
  if (!format) return toLocalDate(time);
  const [month, day, year] = format.format(time).split('/');
  return `${year}-${month}-${day}`;
}

import { MS_PER_MINUTE, SECONDS_PER_MINUTE } from '../constants/time';
import type { PracticeSession } from '../types/records';
import type { LocalDate } from '../types/time';

import { addLocalDays, getDayStartMs } from './localDate';
import { toDisplayMinutes } from './practiceRing';

/** The instant with the time of day of `time` that counts for `localDate`. */
export function getTimeOnDate(localDate: LocalDate, time: Date, dayStartHour: number): number {
  const calendarDate = addLocalDays(localDate, time.getHours() < dayStartHour ? 1 : 0);
  return getDayStartMs(calendarDate, time.getHours()) + time.getMinutes() * MS_PER_MINUTE;
}

/** Keeps the measured seconds unless the user changed the minutes. */
export function setSessionMinutes(session: PracticeSession, minutes: number): PracticeSession {
  if (minutes === toDisplayMinutes(session.actualSec)) return session;
  const durationSec = minutes * SECONDS_PER_MINUTE;
  return { ...session, plannedSec: durationSec, actualSec: durationSec, completed: true };
}

import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';

/** The instants at which the next `hourCount` hours start on the local clock, in order. */
export function listHourStartsMs(nowMs: number, hourCount: number): number[] {
  const nextHour = new Date(nowMs).getHours() + 1;
  const startsMs = Array.from({ length: hourCount }, (_, index) =>
    setHours(startOfDay(nowMs), nextHour + index).getTime(),
  );
  // An hour that daylight saving skips resolves to the same instant as the hour after it.
  return [...new Set(startsMs)];
}

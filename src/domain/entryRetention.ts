import { MS_PER_DAY } from '../constants/time';
import { clamp } from '../utils/numbers';

/** How long a deleted entry can be restored. */
const RETENTION_DAY_COUNT = 30;

/** Entries deleted at or before the returned time have expired. */
export function getExpiryCutoffMs(nowMs: number): number {
  return nowMs - RETENTION_DAY_COUNT * MS_PER_DAY;
}

/** Rounded up, so the last hours count as one day. */
export function countRetentionDaysLeft(deletedAt: number, nowMs: number): number {
  const remainingMs = deletedAt - getExpiryCutoffMs(nowMs);
  return clamp(Math.ceil(remainingMs / MS_PER_DAY), 1, RETENTION_DAY_COUNT);
}

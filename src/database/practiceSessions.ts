import { getRow, upsertRow } from './rows';
import type { PracticeSession } from '../types/records';
import type { SqlConnection } from '../types/services/storage';
import type { LocalDate } from '../types/time';

export interface PracticeTotal {
  practisedSec: number;
  sessionCount: number;
}

/** Idempotent by `session.id`. */
export function savePracticeSession(sql: SqlConnection, session: PracticeSession): Promise<void> {
  return upsertRow(sql, 'practiceSession', session);
}

export function getPracticeTotal(sql: SqlConnection, date: LocalDate): Promise<PracticeTotal> {
  return getRow(
    sql,
    `SELECT coalesce(sum(actualSec), 0) AS practisedSec, count(*) AS sessionCount
     FROM practiceSession WHERE localDate = ?`,
    [date],
  );
}

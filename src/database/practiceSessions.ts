import type { PracticeSession } from '../types/records';
import type { SqlConnection } from '../types/services/storage';
import type { LocalDate } from '../types/time';

import { getRow, upsertRow } from './rows';

export interface PracticeSessionRow extends Omit<PracticeSession, 'completed'> {
  completed: number;
}

interface PracticeTotal {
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

export async function listSessionsOnDate(
  sql: SqlConnection,
  date: LocalDate,
): Promise<PracticeSession[]> {
  const rows = await sql.getAll<PracticeSessionRow>(
    'SELECT * FROM practiceSession WHERE localDate = ? ORDER BY startedAt',
    [date],
  );
  return rows.map((row) => ({ ...row, completed: row.completed === 1 }));
}

export async function deletePracticeSession(sql: SqlConnection, sessionId: string): Promise<void> {
  await sql.run('DELETE FROM practiceSession WHERE id = ?', [sessionId]);
}

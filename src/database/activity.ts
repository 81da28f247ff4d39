import { getFirstDateOf, type DayActivity, type Month } from '../domain/calendar';
import type { Highlight, PracticeSession, StepDone } from '../types/records';
import type { SqlConnection } from '../types/services/storage';
import type { LocalDate } from '../types/time';

import { listNotesOnDate } from './highlights';
import { listSessionsOnDate } from './practiceSessions';
import { findRow, selectIds } from './rows';

interface DayRecords {
  marks: StepDone[];
  /** The first mark on or after the date, which names the step that the user was on. */
  nextMark: StepDone | null;
  sessions: PracticeSession[];
  entryIds: string[];
  notes: Highlight[];
}

/** One aggregate query, answered from the date indexes alone. */
export async function listYearActivity(sql: SqlConnection, year: number): Promise<DayActivity[]> {
  const range = [`${year}-01-01`, `${year}-12-31`];
  const rows = await sql.getAll<{
    date: LocalDate;
    practisedSec: number | null;
    isWritten: number;
  }>(
    `SELECT date, sum(actualSec) AS practisedSec, max(isWritten) AS isWritten FROM (
       SELECT localDate AS date, actualSec, 0 AS isWritten FROM practiceSession
       WHERE localDate BETWEEN ? AND ?
       UNION ALL SELECT date, 0, 0 FROM stepDone WHERE date BETWEEN ? AND ?
       UNION ALL SELECT DISTINCT localDate, NULL, 1 FROM journalEntry
       WHERE deletedAt IS NULL AND localDate BETWEEN ? AND ?
       UNION ALL SELECT localDate, NULL, 1 FROM highlight
       WHERE note IS NOT NULL AND localDate BETWEEN ? AND ?)
     GROUP BY date`,
    [...range, ...range, ...range, ...range],
  );
  return rows.map(({ date, practisedSec, isWritten }) => ({
    date,
    practisedSec: practisedSec ?? 0,
    isPractised: practisedSec !== null,
    isWritten: isWritten === 1,
  }));
}

/** The years with any activity, ascending. Each is found by one seek in each date index. */
export async function listActiveYears(sql: SqlConnection): Promise<number[]> {
  const rows = await sql.getAll<{ year: string }>(
    `WITH RECURSIVE years (year) AS (
       SELECT '0000'
       UNION ALL
       SELECT (SELECT substr(min(date), 1, 4) FROM (
         SELECT min(localDate) AS date FROM practiceSession WHERE localDate > year || '-12-31'
         UNION ALL SELECT min(date) FROM stepDone WHERE date > year || '-12-31'
         UNION ALL SELECT min(localDate) FROM journalEntry
         WHERE deletedAt IS NULL AND localDate > year || '-12-31'
         UNION ALL SELECT min(localDate) FROM highlight
         WHERE note IS NOT NULL AND localDate > year || '-12-31'))
       FROM years WHERE year IS NOT NULL)
     SELECT year FROM years WHERE year > '0000'`,
  );
  return rows.map(({ year }) => Number(year));
}

/** Newest first. Both ends are included. */
function listEntryIdsBetween(
  sql: SqlConnection,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<string[]> {
  return selectIds(
    sql,
    `SELECT id FROM journalEntry WHERE deletedAt IS NULL AND localDate BETWEEN ? AND ?
     ORDER BY localDate DESC, createdAt DESC`,
    [startDate, endDate],
  );
}

export function listMonthEntryIds(sql: SqlConnection, month: Month): Promise<string[]> {
  return listEntryIdsBetween(sql, getFirstDateOf(month), `${month}-31`);
}

export async function getDayRecords(sql: SqlConnection, date: LocalDate): Promise<DayRecords> {
  return {
    marks: await sql.getAll('SELECT * FROM stepDone WHERE date = ?', [date]),
    nextMark: await findRow(sql, 'SELECT * FROM stepDone WHERE date >= ? ORDER BY date LIMIT 1', [
      date,
    ]),
    sessions: await listSessionsOnDate(sql, date),
    entryIds: await listEntryIdsBetween(sql, date, date),
    notes: await listNotesOnDate(sql, date),
  };
}

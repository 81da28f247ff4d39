/** Reads and writes the tables of a merge a page at a time, with one statement for each page. */
import type { Highlight, JournalEntry, StepDone, Tag } from '../types/records';
import type { SqlConnection, SqlValue } from '../types/services/storage';
import { splitIntoBatches } from '../utils/batches';

import type { PracticeSessionRow } from './practiceSessions';
import { formatColumns, getRow, insertRowsIfAbsent } from './rows';

export interface MergedRows {
  stepDone: StepDone;
  practiceSession: PracticeSessionRow;
  tag: Tag;
  journalEntry: JournalEntry;
  entryTag: { entryId: string; tagId: string };
  highlight: Highlight;
}

type MergedTable = keyof MergedRows;

/** `entryTag` has no rowid; its rows are read with their entries. */
export type PagedTable = Exclude<MergedTable, 'entryTag'>;

/** Columns that triggers fill are left out. */
const COLUMNS: { [Table in MergedTable]: (keyof MergedRows[Table] & string)[] } = {
  stepDone: ['id', 'series', 'number', 'cycleNumber', 'date'],
  practiceSession: [
    'id',
    'series',
    'stepNumber',
    'cycleNumber',
    'startedAt',
    'localDate',
    'plannedSec',
    'actualSec',
    'bell',
    'sound',
    'completed',
  ],
  tag: ['id', 'name', 'normalizedName', 'createdAt'],
  journalEntry: [
    'id',
    'createdAt',
    'updatedAt',
    'deletedAt',
    'localDate',
    'cycleNumber',
    'series',
    'stepNumber',
    'sessionId',
    'importSourceId',
    'bodyHtml',
  ],
  entryTag: ['entryId', 'tagId'],
  highlight: [
    'id',
    'series',
    'stepNumber',
    'language',
    'start',
    'end',
    'color',
    'createdAt',
    'updatedAt',
    'localDate',
    'quotedText',
    'note',
  ],
};

const PAGE_ROW_COUNT = 200;

export async function countPagedRows(sql: SqlConnection): Promise<number> {
  const counts = Object.keys(COLUMNS)
    .filter((table) => table !== 'entryTag')
    .map((table) => `(SELECT count(*) FROM ${table})`);
  const row = await getRow<{ rowCount: number }>(sql, `SELECT ${counts.join(' + ')} AS rowCount`);
  return row.rowCount;
}

/** Resolves the page after `afterRowId`, or `null` at the end of the table. */
export async function findPage<Table extends PagedTable>(
  sql: SqlConnection,
  table: Table,
  afterRowId: number,
): Promise<{ rows: MergedRows[Table][]; lastRowId: number } | null> {
  const { lastRowId } = await getRow<{ lastRowId: number | null }>(
    sql,
    `SELECT max(rowId) AS lastRowId FROM
       (SELECT rowid AS rowId FROM ${table} WHERE rowid > ? ORDER BY 1 LIMIT ${PAGE_ROW_COUNT})`,
    [afterRowId],
  );
  if (lastRowId === null) return null;
  const rows = await sql.getAll<MergedRows[Table]>(
    `SELECT ${formatColumns(COLUMNS[table])} FROM ${table} WHERE rowid > ? AND rowid <= ?`,
    [afterRowId, lastRowId],
  );
  return { rows, lastRowId };
}

/** `column` must be indexed. */
export function listRowsByColumn<Table extends MergedTable>(
  sql: SqlConnection,
  table: Table,
  column: keyof MergedRows[Table] & string,
  values: SqlValue[],
): Promise<MergedRows[Table][]> {
  return sql.getAll(
    `SELECT ${formatColumns(COLUMNS[table])} FROM ${table}
     WHERE ${column} IS NOT NULL AND ${column} IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(values)],
  );
}

/** Skips each row whose primary key or other unique key is taken. */
export async function insertMergedRows<Table extends MergedTable>(
  sql: SqlConnection,
  table: Table,
  rows: MergedRows[Table][],
): Promise<void> {
  // A page of entries can have more tags than one statement can bind.
  for (const batch of splitIntoBatches(rows, PAGE_ROW_COUNT)) {
    await insertRowsIfAbsent(sql, table, COLUMNS[table], batch);
  }
}

import type { ExportRecord, ExportSelection, ExportSummary } from '../types/export';
import type { SqlConnection, SqlValue } from '../types/services/storage';
import type { LocalDate } from '../types/time';

import { getRow } from './rows';

const PAGE_SIZE = 200;

type ExportCursor = Pick<ExportRecord, 'localDate' | 'createdAt' | 'id'>;

interface ExportRow extends Omit<ExportRecord, 'tagNames'> {
  tagNamesJson: string;
}

/** One arm of the compound query. An index returns its rows in the order of `sortKey`. */
interface RecordSource {
  kind: ExportRecord['kind'];
  /** The date, creation time and id columns. */
  sortKey: string;
  /** `FROM … WHERE …`, with one parameter. */
  clauses: string;
  parameter: SqlValue;
}

const CONTENT_COLUMNS = {
  entry: `series, stepNumber, bodyHtml, NULL,
    (SELECT json_group_array(tag.name ORDER BY tag.normalizedName)
     FROM entryTag AS link JOIN tag ON tag.id = link.tagId WHERE link.entryId = journalEntry.id)`,
  note: `series, stepNumber, note, quotedText, '[]'`,
};

function listSources({ scope, includesNotes }: ExportSelection): RecordSource[] {
  if (scope.kind === 'tag') {
    return [
      {
        kind: 'entry',
        sortKey: 'entryDate, entryCreatedAt, entryId',
        // SQLite omits a LEFT JOIN whose columns are unused, as in the summary.
        clauses: 'FROM entryTag LEFT JOIN journalEntry ON id = entryId WHERE tagId = ?',
        parameter: scope.tagId,
      },
    ];
  }

  const endDate: LocalDate = scope.kind === 'dateRange' ? scope.endDate : '9999-12-31';
  const entries: RecordSource = {
    kind: 'entry',
    sortKey: 'localDate, createdAt, id',
    clauses: 'FROM journalEntry WHERE deletedAt IS NULL AND localDate <= ?',
    parameter: endDate,
  };
  const notes: RecordSource = {
    ...entries,
    kind: 'note',
    clauses: 'FROM highlight WHERE note IS NOT NULL AND localDate <= ?',
  };
  return includesNotes ? [entries, notes] : [entries];
}

/** A cursor that sorts before every record of the selection. */
function getStartCursor({ scope }: ExportSelection): ExportCursor {
  const localDate = scope.kind === 'dateRange' ? scope.startDate : '';
  return { localDate, createdAt: Number.MIN_SAFE_INTEGER, id: '' };
}

function buildUnion(
  selection: ExportSelection,
  { localDate, createdAt, id }: ExportCursor,
  getColumns: (source: RecordSource) => string,
): { query: string; parameters: SqlValue[] } {
  const sources = listSources(selection);
  const selects = sources.map(
    (source) =>
      `SELECT ${getColumns(source)} ${source.clauses} AND (${source.sortKey}) > (?, ?, ?)`,
  );
  return {
    query: selects.join(' UNION ALL '),
    parameters: sources.flatMap(({ parameter }) => [parameter, localDate, createdAt, id]),
  };
}

export function getExportSummary(
  sql: SqlConnection,
  selection: ExportSelection,
): Promise<ExportSummary> {
  const { query, parameters } = buildUnion(
    selection,
    getStartCursor(selection),
    ({ sortKey, kind }) => `${sortKey}, '${kind}'`,
  );
  return getRow(
    sql,
    `WITH record (localDate, createdAt, id, kind) AS (${query})
     SELECT count(*) FILTER (WHERE kind = 'entry') AS entryCount,
       count(*) FILTER (WHERE kind = 'note') AS noteCount,
       count(DISTINCT substr(localDate, 1, 7)) AS monthCount,
       min(localDate) AS firstDate, max(localDate) AS lastDate
     FROM record`,
    parameters,
  );
}

/** The next page of entries and margin notes after `cursor`, oldest first. Empty at the end. */
export async function listExportRecords(
  sql: SqlConnection,
  selection: ExportSelection,
  cursor: ExportCursor = getStartCursor(selection),
): Promise<ExportRecord[]> {
  const { query, parameters } = buildUnion(
    selection,
    cursor,
    ({ sortKey, kind }) => `${sortKey}, '${kind}', ${CONTENT_COLUMNS[kind]}`,
  );
  const rows = await sql.getAll<ExportRow>(
    `WITH record (
       localDate, createdAt, id, kind, series, stepNumber, content, quotedText, tagNamesJson
     ) AS (${query} ORDER BY 1, 2, 3 LIMIT ${PAGE_SIZE})
     SELECT * FROM record ORDER BY localDate, createdAt, id`,
    parameters,
  );
  return rows.map(({ tagNamesJson, ...columns }) => ({
    ...columns,
    tagNames: JSON.parse(tagNamesJson) as string[],
  }));
}

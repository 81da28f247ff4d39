import { getExcerpt } from '../domain/entryHtml';
import type { EntryCursor, EntryPage } from '../types/journal';
import type { EntrySummary } from '../types/records';
import type { SqlConnection, SqlValue } from '../types/services/storage';
import type { LocalDate } from '../types/time';

const PAGE_SIZE = 20;

/** Enough HTML for an excerpt, so that a list never transfers or parses a whole entry. */
const EXCERPT_HTML_LENGTH = 600;

interface EntrySummaryRow extends Omit<EntrySummary, 'excerpt' | 'tagNames'> {
  excerptHtml: string;
  tagNamesJson: string;
}

/** `clauses` is the SQL after `FROM journalEntry AS entry`; values go in `parameters`. */
async function selectEntrySummaries(
  sql: SqlConnection,
  clauses: string,
  parameters: SqlValue[],
): Promise<EntrySummary[]> {
  const rows = await sql.getAll<EntrySummaryRow>(
    `SELECT entry.id, entry.createdAt, entry.deletedAt, entry.localDate, entry.cycleNumber,
       entry.series, entry.stepNumber,
       substr(entry.bodyHtml, 1, ${EXCERPT_HTML_LENGTH}) AS excerptHtml,
       (SELECT json_group_array(tag.name ORDER BY tag.normalizedName)
        FROM entryTag JOIN tag ON tag.id = entryTag.tagId
        WHERE entryTag.entryId = entry.id) AS tagNamesJson
     FROM journalEntry AS entry ${clauses}`,
    parameters,
  );
  return rows.map(({ excerptHtml, tagNamesJson, ...columns }) => ({
    ...columns,
    excerpt: getExcerpt(excerptHtml),
    tagNames: JSON.parse(tagNamesJson) as string[],
  }));
}

async function selectEntryPage(
  sql: SqlConnection,
  clauses: string,
  parameters: SqlValue[],
): Promise<EntryPage> {
  const entries = await selectEntrySummaries(sql, `${clauses} LIMIT ${PAGE_SIZE}`, parameters);
  const lastEntry = entries[PAGE_SIZE - 1];
  if (!lastEntry) return { entries, nextCursor: null };
  const { id, localDate, createdAt, deletedAt } = lastEntry;
  return { entries, nextCursor: { id, localDate, createdAt, deletedAt } };
}

/** The entries after `cursor`, newest first. A `null` cursor gives the first page. */
export function getEntryPage(sql: SqlConnection, cursor: EntryCursor | null): Promise<EntryPage> {
  return selectEntryPage(
    sql,
    `WHERE entry.deletedAt IS NULL
       ${cursor ? 'AND (entry.localDate, entry.createdAt, entry.id) < (?, ?, ?)' : ''}
     ORDER BY entry.localDate DESC, entry.createdAt DESC, entry.id DESC`,
    cursor ? [cursor.localDate, cursor.createdAt, cursor.id] : [],
  );
}

export function getEntryPageByTag(
  sql: SqlConnection,
  tagId: string,
  cursor: EntryCursor | null,
): Promise<EntryPage> {
  return selectEntryPage(
    sql,
    `JOIN entryTag AS link ON link.entryId = entry.id
     WHERE link.tagId = ? AND link.entryDate IS NOT NULL
       ${cursor ? 'AND (link.entryDate, link.entryCreatedAt, link.entryId) < (?, ?, ?)' : ''}
     ORDER BY link.entryDate DESC, link.entryCreatedAt DESC, link.entryId DESC`,
    cursor ? [tagId, cursor.localDate, cursor.createdAt, cursor.id] : [tagId],
  );
}

/** The most recently deleted first. */
export function getDeletedEntryPage(
  sql: SqlConnection,
  cursor: EntryCursor | null,
): Promise<EntryPage> {
  return selectEntryPage(
    sql,
    `WHERE entry.deletedAt IS NOT NULL ${cursor ? 'AND (entry.deletedAt, entry.id) < (?, ?)' : ''}
     ORDER BY entry.deletedAt DESC, entry.id DESC`,
    cursor ? [cursor.deletedAt, cursor.id] : [],
  );
}

/** The entries with the month and day of `today` in earlier years, newest first. */
export function listEntriesOnThisDay(
  sql: SqlConnection,
  today: LocalDate,
): Promise<EntrySummary[]> {
  return selectEntrySummaries(
    sql,
    `WHERE entry.deletedAt IS NULL
       AND substr(entry.localDate, 6) = substr(?, 6) AND entry.localDate < ?
     ORDER BY entry.localDate DESC, entry.createdAt DESC`,
    [today, today],
  );
}

/** In the order of `entryIds`. */
export function listEntriesById(sql: SqlConnection, entryIds: string[]): Promise<EntrySummary[]> {
  return selectEntrySummaries(
    sql,
    'JOIN json_each(?) AS ids ON ids.value = entry.id WHERE +deletedAt IS NULL ORDER BY ids.key',
    [JSON.stringify(entryIds)],
  );
}

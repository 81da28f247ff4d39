/** What the search index reads from the journal database. */
import { getPlainText } from '../domain/entryHtml';
import type { SearchKind, SearchRevision, SearchSource } from '../types/search';
import type { SqlConnection } from '../types/services/storage';

import { getRow, selectIds } from './rows';

interface SearchChange extends SearchRevision {
  kind: SearchKind;
  sourceId: string;
  isErasure: number;
}

/** In date order, in which FTS5 inserts much faster than in any other. */
const ID_QUERIES: Record<SearchKind, string> = {
  entry: 'SELECT id FROM journalEntry WHERE deletedAt IS NULL ORDER BY localDate, createdAt',
  note: 'SELECT id FROM highlight WHERE note IS NOT NULL ORDER BY localDate, createdAt',
  tag: 'SELECT id FROM tag ORDER BY createdAt',
};

const SOURCE_QUERIES: Record<SearchKind, string> = {
  entry: `SELECT entry.id, localDate, createdAt, series, stepNumber, NULL AS language,
      bodyHtml AS text,
      (SELECT json_group_array(name) FROM entryTag JOIN tag ON tag.id = tagId
       WHERE entryId = entry.id) AS tagNamesJson
    FROM json_each(?) AS ids CROSS JOIN journalEntry AS entry ON entry.id = ids.value
    WHERE deletedAt IS NULL`,
  note: `SELECT highlight.id, localDate, createdAt, series, stepNumber, language,
      note AS text, '[]' AS tagNamesJson
    FROM json_each(?) AS ids CROSS JOIN highlight ON highlight.id = ids.value
    WHERE note IS NOT NULL`,
  tag: `SELECT tag.id, date(createdAt / 1000, 'unixepoch') AS localDate, createdAt,
      NULL AS series, NULL AS stepNumber, NULL AS language, name AS text, '[]' AS tagNamesJson
    FROM json_each(?) AS ids CROSS JOIN tag ON tag.id = ids.value`,
};

export function listSourceIds(sql: SqlConnection, kind: SearchKind): Promise<string[]> {
  return selectIds(sql, ID_QUERIES[kind]);
}

/** In the order of `sourceIds`, without the sources that are deleted. */
export async function listSources(
  sql: SqlConnection,
  kind: SearchKind,
  sourceIds: string[],
): Promise<SearchSource[]> {
  const rows = await sql.getAll<Omit<SearchSource, 'tagNames'> & { tagNamesJson: string }>(
    `${SOURCE_QUERIES[kind]} ORDER BY ids.key`,
    [JSON.stringify(sourceIds)],
  );
  return rows.map(({ text, tagNamesJson, ...columns }) => ({
    ...columns,
    text: kind === 'entry' ? getPlainText(text) : text,
    tagNames: JSON.parse(tagNamesJson) as string[],
  }));
}

export function getLatestRevision(sql: SqlConnection): Promise<SearchRevision> {
  return getRow(sql, 'SELECT sequence, token FROM searchChange ORDER BY sequence DESC LIMIT 1');
}

/** Resolves `null` when `revision` is not in the log: too old, or from another history. */
export async function listChangesSince(
  sql: SqlConnection,
  revision: SearchRevision,
): Promise<SearchChange[] | null> {
  const [firstChange, ...laterChanges] = await sql.getAll<SearchChange>(
    'SELECT * FROM searchChange WHERE sequence >= ? ORDER BY sequence',
    [revision.sequence],
  );
  return firstChange?.token === revision.token ? laterChanges : null;
}

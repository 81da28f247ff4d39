/** The search index: a second encrypted database with one FTS5 trigram table for each kind. */
import { MS_PER_DAY, MS_PER_MINUTE } from '../constants/time';
import { normalizeSearchText } from '../domain/searchText';
import type { SearchKind, SearchRevision, SearchSource } from '../types/search';
import type { SqlConnection } from '../types/services/storage';
import { clamp } from '../utils/numbers';

import { findRow, getRow, upsertRow } from './rows';

/** An index with another version is rebuilt. */
const SEARCH_INDEX_VERSION = 1;

export const SEARCH_KINDS: readonly SearchKind[] = ['tag', 'note', 'entry'];

const TRIGRAM_LENGTH = 3;

const MAX_RETAINED_LOG_BYTE_COUNT = 8_000_000;

/** A text row's id holds a day, a minute and a document id in 53 bits, so it sorts by time. */
const MAX_EPOCH_DAY = 2 ** 16;
const MINUTE_KEY_COUNT = 2 ** 12;
const DOCUMENT_ID_COUNT = 2 ** 24;

/** Bounds the time for which a purge delays a search. */
const PURGE_STEP_PAGE_COUNT = 500;

/** Kana, Han and Hangul. */
const CJK_PATTERN = /[\u3005\u3040-\u30FF\u3400-\u9FFF\uAC00-\uD7AF\u{20000}-\u{3FFFF}]/gu;

interface IndexState extends SearchRevision {
  /** 1 while trigrams of erased text remain in the index's segments. */
  hasErasedText: number;
}

interface SearchHit {
  sourceId: string;
  /** Pass it to `findHits` to get the hits after this one. */
  cursor: number;
}

/** Makes each CJK character a trigram, so that words of one or two characters use the index. */
const padCjkCharacters = (text: string): string => text.replace(CJK_PATTERN, '\u001F$&\u001F');

function getTimeKey({ localDate, createdAt }: SearchSource): number {
  const utcMidnightMs = Date.parse(localDate);
  const epochDay = clamp(utcMidnightMs / MS_PER_DAY, -MAX_EPOCH_DAY, MAX_EPOCH_DAY);
  // A local day starts up to 14 hours before its UTC midnight.
  const minuteIndex = Math.floor((createdAt - utcMidnightMs + MS_PER_DAY) / MS_PER_MINUTE);
  return epochDay * MINUTE_KEY_COUNT + clamp(minuteIndex, 0, MINUTE_KEY_COUNT - 1);
}

export async function createIndexTables(sql: SqlConnection): Promise<void> {
  await sql.execute(`
    CREATE TABLE indexState (
      id INTEGER PRIMARY KEY, sequence INTEGER, token TEXT, hasErasedText INTEGER
    ) STRICT;
    CREATE TABLE document (
      id INTEGER PRIMARY KEY, kind TEXT, sourceId TEXT, timeKey INTEGER,
      textRowId INTEGER AS (timeKey * ${DOCUMENT_ID_COUNT} + id),
      UNIQUE (kind, sourceId)
    ) STRICT`);
  for (const kind of SEARCH_KINDS) {
    await sql.execute(`CREATE VIRTUAL TABLE ${kind}Text USING fts5(
      sourceId UNINDEXED, text, tokenize = 'trigram case_sensitive 1', columnsize = 0)`);
  }
}

/** Resolves `null` for an unfinished index and for one of another version. */
export function findIndexState(sql: SqlConnection): Promise<IndexState | null> {
  return findRow(sql, 'SELECT sequence, token, hasErasedText FROM indexState WHERE id = ?', [
    SEARCH_INDEX_VERSION,
  ]);
}

export function saveIndexState(sql: SqlConnection, state: IndexState): Promise<void> {
  return upsertRow(sql, 'indexState', { ...state, id: SEARCH_INDEX_VERSION });
}

export async function insertDocuments(
  sql: SqlConnection,
  kind: SearchKind,
  sources: SearchSource[],
): Promise<void> {
  const timeKeys = sources.map((source) => [source.id, getTimeKey(source)]);
  // An entry's text includes its tag names, so a search for a tag also lists its entries.
  const texts = sources.map(({ id, text, tagNames }) => [
    id,
    padCjkCharacters(normalizeSearchText([text, ...tagNames].join('\n'))),
  ]);
  await sql.run(
    'INSERT INTO document (kind, sourceId, timeKey) SELECT ?, key, value FROM json_each(?)',
    [kind, JSON.stringify(Object.fromEntries(timeKeys))],
  );
  // FTS5 writes a new segment whenever a rowid is lower than the previous one.
  await sql.run(
    `INSERT INTO ${kind}Text (rowid, sourceId, text) SELECT textRowId, key, value
     FROM json_each(?) CROSS JOIN document ON kind = ? AND sourceId = key ORDER BY textRowId`,
    [JSON.stringify(Object.fromEntries(texts)), kind],
  );
}

export async function deleteDocuments(
  sql: SqlConnection,
  kind: SearchKind,
  sourceIds: string[],
): Promise<void> {
  const documents = 'document WHERE kind = ? AND sourceId IN (SELECT value FROM json_each(?))';
  const parameters = [kind, JSON.stringify(sourceIds)];
  await sql.run(
    `DELETE FROM ${kind}Text WHERE rowid IN (SELECT textRowId FROM ${documents})`,
    parameters,
  );
  await sql.run(`DELETE FROM ${documents}`, parameters);
}

async function getTotalChangeCount(sql: SqlConnection): Promise<number> {
  const row = await getRow<{ changeCount: number }>(sql, 'SELECT total_changes() AS changeCount');
  return row.changeCount;
}

/**
 * FTS5 keeps the trigrams of deleted rows until it has merged all of its segments. Runs one step of
 * that merge, and resolves whether another is needed.
 */
export async function runPurgeStep(sql: SqlConnection): Promise<boolean> {
  if (!(await findIndexState(sql))?.hasErasedText) return false;
  for (const kind of SEARCH_KINDS) {
    const previousChangeCount = await getTotalChangeCount(sql);
    await sql.execute(
      `INSERT INTO ${kind}Text (${kind}Text, rank) VALUES ('merge', -${PURGE_STEP_PAGE_COUNT})`,
    );
    // A merge command that finds no work counts as one change.
    if ((await getTotalChangeCount(sql)) - previousChangeCount > 1) return true;
  }
  await sql.run('UPDATE indexState SET hasErasedText = 0');
  return false;
}

/** The newest documents before `cursor` that contain every one of the normalized `terms`. */
export function findHits(
  sql: SqlConnection,
  { kind, terms, cursor }: { kind: SearchKind; terms: string[]; cursor: number | null },
  limit: number,
): Promise<SearchHit[]> {
  const paddedTerms = terms.map(padCjkCharacters);
  const shortTerms = paddedTerms.filter((term) => [...term].length < TRIGRAM_LENGTH);
  const phrases = paddedTerms
    .filter((term) => !shortTerms.includes(term))
    .map((term) => `"${term.replaceAll('"', '""')}"`);
  const matchExpressions = phrases.length > 0 ? [phrases.join(' ')] : [];
  const conditions = [
    // A phone binds every number as a real, which FTS5 does not use as a rowid bound.
    'rowid < CAST(? AS INTEGER)',
    ...matchExpressions.map(() => `${kind}Text MATCH ?`),
    ...shortTerms.map(() => 'instr(text, ?) > 0'),
  ];
  return sql.getAll(
    `SELECT sourceId, rowid AS cursor FROM ${kind}Text
     WHERE ${conditions.join(' AND ')} ORDER BY rowid DESC LIMIT ?`,
    [cursor ?? Number.MAX_SAFE_INTEGER, ...matchExpressions, ...shortTerms, limit],
  );
}

/**
 * Lets the index commit without waiting for the disk. A power failure then loses its latest
 * commits but leaves it consistent, and the journal's change log supplies them again.
 */
export function enableWriteAheadLog(sql: SqlConnection): Promise<void> {
  return sql.execute(
    `PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL;
     PRAGMA journal_size_limit = ${MAX_RETAINED_LOG_BYTE_COUNT}`,
  );
}

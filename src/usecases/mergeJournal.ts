import type { Database } from '../database/database';
import { saveEntry } from '../database/entries';
import { saveHighlight } from '../database/highlights';
import {
  countPagedRows,
  findPage,
  insertMergedRows,
  listRowsByColumn,
  type MergedRows,
  type PagedTable,
} from '../database/mergeTables';
import { sanitizeEntryHtml } from '../domain/entryHtml';
import { mergeEntryVersions, mergeHighlightVersions } from '../domain/mergeVersions';
import type { Highlight, JournalEntry, Tag } from '../types/records';
import type { SqlConnection } from '../types/services/storage';

/** Maps the id of a restored record to the id of the local record that it matched. */
type LocalIds = Map<string, string>;

interface MergeOptions {
  nowMs: number;
  /** Called after each page with the share of rows merged, from 0 to 1. */
  onProgress: (ratio: number) => void;
}

const listIds = (rows: { id: string }[]): string[] => rows.map(({ id }) => id);

/** Matches by name. A tag that has been renamed locally still matches by its id. */
async function mergeTags(sql: SqlConnection, tags: Tag[], localIds: LocalIds): Promise<void> {
  await insertMergedRows(sql, 'tag', tags);
  const names = tags.map((tag) => tag.normalizedName);
  const localTags = await listRowsByColumn(sql, 'tag', 'normalizedName', names);
  const idsByName = new Map(localTags.map((tag) => [tag.normalizedName, tag.id]));
  for (const tag of tags) localIds.set(tag.id, idsByName.get(tag.normalizedName) ?? tag.id);
}

/** Matches by id, or by `importSourceId` when both journals imported the same entry. */
async function mergeEntries(
  sql: SqlConnection,
  entries: JournalEntry[],
  nowMs: number,
): Promise<LocalIds> {
  const sourceIds = entries.map((entry) => entry.importSourceId);
  const idMatches = await listRowsByColumn(sql, 'journalEntry', 'id', listIds(entries));
  const sourceMatches = await listRowsByColumn(sql, 'journalEntry', 'importSourceId', sourceIds);
  const entriesById = new Map(idMatches.map((entry) => [entry.id, entry]));
  const entriesBySourceId = new Map(sourceMatches.map((entry) => [entry.importSourceId, entry]));
  const localIds: LocalIds = new Map();
  const newEntries: JournalEntry[] = [];

  for (const entry of entries) {
    const restored = { ...entry, bodyHtml: sanitizeEntryHtml(entry.bodyHtml) };
    const local = entriesById.get(entry.id) ?? entriesBySourceId.get(entry.importSourceId);
    if (!local) {
      newEntries.push(restored);
      continue;
    }
    localIds.set(entry.id, local.id);
    const { current, superseded } = mergeEntryVersions(local, restored, nowMs);
    if (current !== local) await saveEntry(sql, current);
    if (superseded) newEntries.push(superseded);
  }
  await insertMergedRows(sql, 'journalEntry', newEntries);
  return localIds;
}

async function mergeHighlights(sql: SqlConnection, highlights: Highlight[]): Promise<void> {
  const matches = await listRowsByColumn(sql, 'highlight', 'id', listIds(highlights));
  const highlightsById = new Map(matches.map((highlight) => [highlight.id, highlight]));
  for (const restored of highlights) {
    const local = highlightsById.get(restored.id);
    if (!local) continue;
    const merged = mergeHighlightVersions(local, restored);
    if (merged !== local) await saveHighlight(sql, merged);
  }
  await insertMergedRows(sql, 'highlight', highlights);
}

async function mergeTables(
  source: Database,
  sql: SqlConnection,
  { nowMs, onProgress }: MergeOptions,
): Promise<void> {
  const totalRowCount = await source.read(countPagedRows);
  const localTagIds: LocalIds = new Map();
  let mergedRowCount = 0;

  async function mergeTable<Table extends PagedTable>(
    table: Table,
    mergeRows: (rows: MergedRows[Table][]) => Promise<void>,
  ): Promise<void> {
    let page = await source.read((sourceSql) => findPage(sourceSql, table, 0));
    while (page) {
      const { rows, lastRowId } = page;
      await mergeRows(rows);
      mergedRowCount += rows.length;
      onProgress(mergedRowCount / totalRowCount);
      page = await source.read((sourceSql) => findPage(sourceSql, table, lastRowId));
    }
  }

  async function mergeEntriesWithTags(entries: JournalEntry[]): Promise<void> {
    const localEntryIds = await mergeEntries(sql, entries, nowMs);
    const entryTags = await source.read((sourceSql) =>
      listRowsByColumn(sourceSql, 'entryTag', 'entryId', listIds(entries)),
    );
    const localEntryTags = entryTags.map(({ entryId, tagId }) => ({
      entryId: localEntryIds.get(entryId) ?? entryId,
      tagId: localTagIds.get(tagId) ?? tagId,
    }));
    await insertMergedRows(sql, 'entryTag', localEntryTags);
  }

  await mergeTable('tag', (tags) => mergeTags(sql, tags, localTagIds));
  await mergeTable('journalEntry', mergeEntriesWithTags);
  await mergeTable('highlight', (highlights) => mergeHighlights(sql, highlights));
  for (const table of ['practiceSession', 'stepDone'] as const) {
    await mergeTable(table, (rows) => insertMergedRows(sql, table, rows));
  }
}

/** Adds the records of `source` to `target` in one transaction, and removes none. */
export function mergeJournal(
  source: Database,
  target: Database,
  options: MergeOptions,
): Promise<void> {
  return target.write((sql) => mergeTables(source, sql, options));
}

import type { ImportedEntry } from '../types/import';
import type { SqlConnection } from '../types/services/storage';

import { insertRowsIfAbsent } from './rows';

interface NewEntry extends Omit<ImportedEntry, 'tagNames'> {
  id: string;
  cycleNumber: number;
  tagIds: string[];
}

const ENTRY_COLUMNS = [
  'id',
  'createdAt',
  'updatedAt',
  'localDate',
  'cycleNumber',
  'importSourceId',
  'bodyHtml',
] as const;

/** Includes the entries in "Recently deleted". */
export async function listImportSourceIds(sql: SqlConnection): Promise<string[]> {
  const rows = await sql.getAll<{ importSourceId: string }>(
    'SELECT importSourceId FROM journalEntry WHERE importSourceId IS NOT NULL',
  );
  return rows.map(({ importSourceId }) => importSourceId);
}

/**
 * Inserts a batch with its tag links in two statements, and resolves the number of new entries.
 * An entry whose `importSourceId` is taken is skipped.
 */
export async function insertImportedEntries(
  sql: SqlConnection,
  entries: readonly NewEntry[],
): Promise<number> {
  const insertedCount = await insertRowsIfAbsent(sql, 'journalEntry', ENTRY_COLUMNS, entries);
  const links = entries.flatMap(({ id, tagIds }) => tagIds.map((tagId) => [id, tagId]));
  await sql.run(
    `INSERT INTO entryTag (entryId, tagId)
     SELECT link.value ->> 0, link.value ->> 1 FROM json_each(?) AS link
     WHERE EXISTS (SELECT 1 FROM journalEntry WHERE journalEntry.id = link.value ->> 0)
     ON CONFLICT DO NOTHING`,
    [JSON.stringify(links)],
  );
  return insertedCount;
}

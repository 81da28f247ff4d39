import type { ImportedEntry } from '../types/import';
import type { SqlConnection } from '../types/services/storage';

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
  const placeholders = `(${ENTRY_COLUMNS.map(() => '?').join()})`;
  const insertedCount = await sql.run(
    `INSERT INTO journalEntry (${ENTRY_COLUMNS.join()})
     VALUES ${entries.map(() => placeholders).join()} ON CONFLICT DO NOTHING`,
    entries.flatMap((entry) => ENTRY_COLUMNS.map((column) => entry[column])),
  );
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

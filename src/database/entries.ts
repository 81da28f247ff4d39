import type { TaggedEntry } from '../types/journal';
import type { JournalEntry } from '../types/records';
import type { SqlConnection } from '../types/services/storage';
import { AppError } from '../utils/errors';

import { findRow, getRow, upsertRow } from './rows';
import { listEntryTags } from './tags';

/** `entry.bodyHtml` must come from `sanitizeEntryHtml`. */
export function saveEntry(sql: SqlConnection, entry: JournalEntry): Promise<void> {
  return upsertRow(sql, 'journalEntry', entry);
}

export async function getTaggedEntry(sql: SqlConnection, entryId: string): Promise<TaggedEntry> {
  const entry = await findRow<JournalEntry>(sql, 'SELECT * FROM journalEntry WHERE id = ?', [
    entryId,
  ]);
  if (!entry) throw new AppError('entryNotFound', `No journalEntry has id ${entryId}`);
  const tags = await listEntryTags(sql, entryId);
  return { ...entry, tagNames: tags.map(({ name }) => name) };
}

/** Whether there is an entry or a margin note to search and export. */
export async function hasWriting(sql: SqlConnection): Promise<boolean> {
  const row = await getRow<{ hasWriting: number }>(
    sql,
    `SELECT EXISTS (SELECT 1 FROM journalEntry WHERE deletedAt IS NULL)
       OR EXISTS (SELECT 1 FROM highlight WHERE note IS NOT NULL) AS hasWriting`,
  );
  return row.hasWriting === 1;
}

export async function restoreEntry(
  sql: SqlConnection,
  entryId: string,
  nowMs: number,
): Promise<void> {
  await sql.run('UPDATE journalEntry SET deletedAt = NULL, updatedAt = ? WHERE id = ?', [
    nowMs,
    entryId,
  ]);
}

/** Removes the row permanently. Deleting an entry only sets its `deletedAt`. */
export async function eraseEntry(sql: SqlConnection, entryId: string): Promise<void> {
  await sql.run('DELETE FROM journalEntry WHERE id = ?', [entryId]);
}

/** Erases the entries that were deleted at or before `cutoffMs`, and resolves their number. */
export function eraseDeletedEntries(sql: SqlConnection, cutoffMs: number): Promise<number> {
  return sql.run('DELETE FROM journalEntry WHERE deletedAt <= ?', [cutoffMs]);
}

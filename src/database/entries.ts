import { findRow, upsertRow } from './rows';
import type { JournalEntry } from '../types/records';
import type { SqlConnection } from '../types/services/storage';

/** `entry.bodyHtml` must come from `sanitizeEntryHtml`. */
export function saveEntry(sql: SqlConnection, entry: JournalEntry): Promise<void> {
  return upsertRow(sql, 'journalEntry', entry);
}

export function findEntry(sql: SqlConnection, entryId: string): Promise<JournalEntry | null> {
  return findRow(sql, 'SELECT * FROM journalEntry WHERE id = ?', [entryId]);
}

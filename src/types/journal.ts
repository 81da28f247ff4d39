import type { EntrySummary, JournalEntry } from './records';

export interface TagSummary {
  id: string;
  name: string;
  /** Deleted entries are not counted. */
  entryCount: number;
}

export interface TaggedEntry extends JournalEntry {
  tagNames: string[];
}

/** An entry as the editor holds it. `bodyHtml` is not sanitized until it is saved. */
export interface EntryDraft extends Omit<TaggedEntry, 'updatedAt' | 'deletedAt'> {
  /** The body when the editor opened, or `null` for a new entry. */
  originalHtml: string | null;
  isDeleted: boolean;
}

/** The sort keys of the last entry of a page. */
export type EntryCursor = Pick<JournalEntry, 'id' | 'localDate' | 'createdAt' | 'deletedAt'>;

export interface EntryPage {
  entries: EntrySummary[];
  /** `null` on the last page. */
  nextCursor: EntryCursor | null;
}

import type { JournalEntry } from './records';
import type { LocalDate } from './time';

export interface ImportedEntry extends Pick<
  JournalEntry,
  'createdAt' | 'updatedAt' | 'localDate' | 'bodyHtml'
> {
  importSourceId: string;
  /** Valid tag names, which may repeat. */
  tagNames: string[];
}

export type SkipReason = 'duplicate' | 'attachment' | 'empty' | 'tooLong' | 'invalid';

/** What an import would add and skip. It holds no writing. */
export interface ImportSummary {
  entryCount: number;
  tagCount: number;
  hasShortenedTags: boolean;
  /** `null` when there is no entry to add. */
  period: { firstDate: LocalDate; lastDate: LocalDate } | null;
  skippedCounts: Record<SkipReason, number>;
}

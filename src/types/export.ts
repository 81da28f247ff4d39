import type { Series } from './course';
import type { LocalDate } from './time';

/** Includes both ends. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export type ExportScope =
  { kind: 'all' } | ({ kind: 'dateRange' } & DateRange) | { kind: 'tag'; tagId: string };

export type ExportFormat = 'pdf' | 'text' | 'book';

/** The state of the export form. `null` stands for the default value. */
export interface ExportChoices {
  format: ExportFormat;
  scopeKind: ExportScope['kind'];
  dateRange: DateRange | null;
  tagId: string | null;
  includesNotes: boolean;
}

export interface ExportSelection {
  scope: ExportScope;
  /** Margin notes have no tags, so a tag scope never includes them. */
  includesNotes: boolean;
}

export interface ExportSummary {
  entryCount: number;
  noteCount: number;
  monthCount: number;
  /** Both dates are `null` when the selection is empty. */
  firstDate: LocalDate | null;
  lastDate: LocalDate | null;
}

/** An entry or a margin note, as the database returns it. */
export interface ExportRecord {
  id: string;
  localDate: LocalDate;
  createdAt: number;
  kind: 'entry' | 'note';
  series: Series | null;
  stepNumber: number | null;
  /** HTML for an entry, plain text for a margin note. */
  content: string;
  quotedText: string | null;
  tagNames: string[];
}

/** An entry or a margin note, as a document shows it. All fields but `bodyHtml` are plain text. */
export interface ExportItem {
  dateLine: string;
  stepHeading: string | null;
  quotedText: string | null;
  bodyHtml: string;
  tagNames: string[];
}

/** The plain text that opens a document. */
export interface ExportHeading {
  title: string;
  period: string;
  details: string;
}

export interface ChapterHeading {
  overline: string;
  title: string;
  details: string;
}

import type { JournalEntry } from './records';
import type { StepLanguage } from '../constants/languages';

export type SearchKind = 'entry' | 'note' | 'tag';

/** Identifies one row of the journal's change log. */
export interface SearchRevision {
  sequence: number;
  token: string;
}

/** An entry, a margin note or a tag, as search sees it. */
export interface SearchSource extends Pick<
  JournalEntry,
  'id' | 'localDate' | 'createdAt' | 'series' | 'stepNumber'
> {
  text: string;
  tagNames: string[];
  /** The step language of a margin note. */
  language: StepLanguage | null;
}

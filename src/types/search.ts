import type { StepLanguage } from '../constants/languages';

import type { JournalEntry } from './records';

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

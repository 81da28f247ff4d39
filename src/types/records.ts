/** The rows of the journal database. Fields that end in `At` are epoch milliseconds. */
import type { StepLanguage } from '../constants/languages';

import type { Series } from './course';
import type { LocalDate } from './time';
import type { BackgroundSound } from './timer';

export interface Progress {
  series: Series;
  currentNumber: number;
  cycleNumber: number;
  lastDoneSeries: Series | null;
  lastDoneNumber: number | null;
  lastDoneDate: LocalDate | null;
  startedAt: number;
  continuationUnlocked: boolean;
  isCourseComplete: boolean;
  /** The state before the latest "Mark done", which an undo restores. */
  previousState: Progress | null;
}

export interface StepDone {
  id: string;
  series: Series;
  number: number;
  cycleNumber: number;
  date: LocalDate;
}

export interface PracticeSession {
  id: string;
  series: Series;
  stepNumber: number;
  cycleNumber: number;
  startedAt: number;
  localDate: LocalDate;
  plannedSec: number;
  actualSec: number;
  bell: string;
  sound: BackgroundSound;
  completed: boolean;
}

export interface JournalEntry {
  id: string;
  createdAt: number;
  updatedAt: number;
  deletedAt: number | null;
  localDate: LocalDate;
  cycleNumber: number;
  series: Series | null;
  stepNumber: number | null;
  sessionId: string | null;
  importSourceId: string | null;
  bodyHtml: string;
}

/** What an entry card shows. */
export interface EntrySummary extends Pick<
  JournalEntry,
  'id' | 'createdAt' | 'deletedAt' | 'localDate' | 'cycleNumber' | 'series' | 'stepNumber'
> {
  excerpt: string;
  tagNames: string[];
}

export type HighlightColor = 'yellow' | 'green' | 'blue' | 'pink';

export interface Highlight {
  id: string;
  series: Series;
  stepNumber: number;
  language: StepLanguage;
  /** UTF-16 offsets into the step's reading and practice paragraphs, joined by newlines. */
  start: number;
  end: number;
  quotedText: string;
  color: HighlightColor;
  note: string | null;
  createdAt: number;
  updatedAt: number;
  localDate: LocalDate;
}

export interface Tag {
  id: string;
  name: string;
  normalizedName: string;
  createdAt: number;
}

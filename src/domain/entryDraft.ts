import { addDays } from 'date-fns/addDays';

import type { StepRef } from '../types/course';
import type { EntryDraft, TaggedEntry } from '../types/journal';
import type { LocalDate } from '../types/time';

import { countDaysBetween } from './localDate';

type EntryTime = Pick<EntryDraft, 'localDate' | 'createdAt'>;

interface NewDraftFields extends EntryTime, Pick<EntryDraft, 'id' | 'cycleNumber'> {
  step?: StepRef;
  sessionId?: string;
}

export function createEntryDraft({ step, sessionId, ...fields }: NewDraftFields): EntryDraft {
  return {
    ...fields,
    series: step?.series ?? null,
    stepNumber: step?.number ?? null,
    sessionId: sessionId ?? null,
    importSourceId: null,
    bodyHtml: '',
    tagNames: [],
    originalHtml: null,
    isDeleted: false,
  };
}

export function toEntryDraft({ updatedAt, deletedAt, ...fields }: TaggedEntry): EntryDraft {
  return { ...fields, originalHtml: fields.bodyHtml, isDeleted: false };
}

/** Keeps the time of day, which orders the entry among the others of `localDate`. */
export function moveEntryToDate(entry: EntryTime, localDate: LocalDate): EntryTime {
  const dayCount = countDaysBetween(entry.localDate, localDate);
  return { localDate, createdAt: addDays(entry.createdAt, dayCount).getTime() };
}

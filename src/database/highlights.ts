import type { StepLanguage } from '../constants/languages';
import type { StepRef } from '../types/course';
import type { Highlight } from '../types/records';
import type { SqlConnection } from '../types/services/storage';
import type { LocalDate } from '../types/time';

import { findRow, upsertRow } from './rows';

export interface StepTextRef extends StepRef {
  language: StepLanguage;
}

/** A highlight without its note, which may be shown while the journal is locked. */
export interface HighlightRange extends Pick<
  Highlight,
  'id' | 'start' | 'end' | 'quotedText' | 'color'
> {
  hasNote: boolean;
}

export function saveHighlight(sql: SqlConnection, highlight: Highlight): Promise<void> {
  return upsertRow(sql, 'highlight', highlight);
}

export function findHighlight(sql: SqlConnection, highlightId: string): Promise<Highlight | null> {
  return findRow(sql, 'SELECT * FROM highlight WHERE id = ?', [highlightId]);
}

export async function deleteHighlight(sql: SqlConnection, highlightId: string): Promise<void> {
  await sql.run('DELETE FROM highlight WHERE id = ?', [highlightId]);
}

export function listStepHighlights(sql: SqlConnection, step: StepTextRef): Promise<Highlight[]> {
  return sql.getAll(
    'SELECT * FROM highlight WHERE series = ? AND stepNumber = ? AND language = ? ORDER BY start',
    [step.series, step.number, step.language],
  );
}

export async function listHighlightRanges(
  sql: SqlConnection,
  step: StepTextRef,
): Promise<HighlightRange[]> {
  const highlights = await listStepHighlights(sql, step);
  return highlights.map(({ id, start, end, quotedText, color, note }) => ({
    id,
    start,
    end,
    quotedText,
    color,
    hasNote: note !== null,
  }));
}

/** Newest first. */
export function listAllHighlights(sql: SqlConnection): Promise<Highlight[]> {
  return sql.getAll('SELECT * FROM highlight ORDER BY localDate DESC, createdAt DESC');
}

export function listNotesOnDate(sql: SqlConnection, date: LocalDate): Promise<Highlight[]> {
  return sql.getAll(
    'SELECT * FROM highlight WHERE note IS NOT NULL AND localDate = ? ORDER BY createdAt',
    [date],
  );
}

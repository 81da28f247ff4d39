import type { DateRange, ExportChoices, ExportScope } from '../types/export';
import type { LocalDate } from '../types/time';

interface ScopeDefaults {
  /** The date of the oldest writing. */
  firstDate: LocalDate;
  today: LocalDate;
  /** The first one is the default. */
  tagIds: string[];
}

/** Returns `null` for a tag scope when there is no tag to choose. */
export function resolveExportScope(
  { scopeKind, dateRange, tagId: chosenTagId }: ExportChoices,
  { firstDate, today, tagIds }: ScopeDefaults,
): ExportScope | null {
  if (scopeKind === 'all') return { kind: 'all' };
  if (scopeKind === 'dateRange') {
    const defaultRange = moveEndDate({ startDate: firstDate, endDate: firstDate }, today);
    return { kind: 'dateRange', ...(dateRange ?? defaultRange) };
  }
  const tagId = tagIds.find((id) => id === chosenTagId) ?? tagIds[0];
  return tagId ? { kind: 'tag', tagId } : null;
}

/** The end follows a start that passes it. */
export function moveStartDate({ endDate }: DateRange, startDate: LocalDate): DateRange {
  return { startDate, endDate: endDate < startDate ? startDate : endDate };
}

/** The start follows an end that passes it. */
export function moveEndDate({ startDate }: DateRange, endDate: LocalDate): DateRange {
  return { startDate: startDate > endDate ? endDate : startDate, endDate };
}

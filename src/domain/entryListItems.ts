import type { EntrySummary } from '../types/records';
import type { LocalDate } from '../types/time';

import { getFirstDateOf, getMonthOf, type Month } from './calendar';

export type EntryListItem =
  | { type: 'month'; key: string; firstDate: LocalDate }
  | { type: 'entry'; key: string; entry: EntrySummary };

/** Inserts a heading before the first entry of each month. `entries` must be sorted by date. */
export function buildEntryListItems(entries: EntrySummary[]): EntryListItem[] {
  const items: EntryListItem[] = [];
  let previousMonth: Month | undefined;
  for (const entry of entries) {
    const month = getMonthOf(entry.localDate);
    if (month !== previousMonth) {
      items.push({ type: 'month', key: month, firstDate: getFirstDateOf(month) });
    }
    items.push({ type: 'entry', key: entry.id, entry });
    previousMonth = month;
  }
  return items;
}

import type { WidgetEntry } from '../types/services/widgets';

/** The latest entry that has started, or the first one when the clock was set back. */
export function findCurrentEntry(entries: WidgetEntry[], nowMs: number): WidgetEntry | undefined {
  return entries.findLast(({ startMs }) => startMs <= nowMs) ?? entries[0];
}

/** For a scanned state, the states that need no scan of their own: it shows all of their parts. */
export const SHARED_SCANS: Record<string, string[]> = {
  'export-long': ['export-all'],
  'import-failed': ['import-start'],
  'journal-list-error': ['export-error', 'search-error', 'year-error'],
  'journal-list-loading': ['export-loading', 'search-loading', 'year-loading'],
  'journal-list-locked': ['editor-locked', 'export-locked', 'import-locked', 'privacy-locked'],
  'journal-list-on-this-day': ['journal-list', 'journal-list-filtered', 'privacy-code-offer'],
  'reader-highlight': ['reader-step'],
  'reminders-denied': ['reminders-off'],
  'restore-error': ['restore-sheet'],
  'search-too-long': ['search-start'],
  'settings-list': ['privacy-settings'],
  'startup-wrong-code': ['startup-missing-key'],
  'tags-long-name': ['tags-filled'],
  'today-day': ['today-dawn'],
  'trail-map-summit': ['trail-map', 'trail-map-start'],
  'trail-overview-steps': ['trail-overview'],
};

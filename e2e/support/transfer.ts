import { buildDayOneJson } from '../../test/fixtures/dayOne';

import {
  chainActions,
  goBack,
  openRow,
  openSettingsRow,
  pickFile,
  pressControl,
  type Action,
} from './actions';
import { press } from './phone';

export function pickImportFile(content: string): Action {
  return pickFile(pressControl('import.chooseFile'), 'Journal.json', Buffer.from(content));
}

/** Starts on Today, and ends on the import's confirmation. */
export function importEntries(entries: unknown[]): Action {
  return chainActions(
    openSettingsRow('import.title'),
    pickImportFile(buildDayOneJson(entries)),
    (page, t) => press(page, t('import.confirm', { count: entries.length })),
    (page, t) => page.getByText(t('import.doneTitle', { count: entries.length })).waitFor(),
  );
}

export function openExportWithEntries(entries: unknown[]): Action {
  return chainActions(importEntries(entries), goBack, openRow('export.title'));
}

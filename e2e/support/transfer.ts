import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { press, pressRow } from './phone';
import { openSettingsRow } from './privacy';
import { buildDayOneJson } from '../../test/fixtures/dayOne';

export async function chooseImportFile(page: Page, t: TFunction, content: string) {
  const chooserPromise = page.waitForEvent('filechooser');
  await press(page, t('import.chooseFile'));
  const chooser = await chooserPromise;
  await chooser.setFiles({
    name: 'Journal.json',
    mimeType: 'application/json',
    buffer: Buffer.from(content),
  });
}

/** Starts on Today, and ends on the import's confirmation. */
export async function importEntries(page: Page, t: TFunction, entries: unknown[]) {
  await openSettingsRow(page, t, t('import.title'));
  await chooseImportFile(page, t, buildDayOneJson(entries));
  await press(page, t('import.confirm', { count: entries.length }));
  await page.getByText(t('import.doneTitle', { count: entries.length })).waitFor();
}

export async function openExportWithEntries(page: Page, t: TFunction, entries: unknown[]) {
  await importEntries(page, t, entries);
  await press(page, t('common.back'));
  await pressRow(page, t('export.title'));
}

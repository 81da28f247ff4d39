import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { press, pressRow } from './phone';

export const PASSPHRASE = 'seven quiet stones';

export function fillField(page: Page, label: string, text: string) {
  return page.getByLabel(label, { exact: true }).last().fill(text);
}

export async function openSettingsRow(page: Page, t: TFunction, title: string) {
  await press(page, t('settings.title'));
  await pressRow(page, title);
}

/** Leads from Today to the Backup screen, and resolves the content of the downloaded file. */
export async function saveBackupFile(page: Page, t: TFunction) {
  await openSettingsRow(page, t, t('backup.title'));
  await fillField(page, t('backup.passphrase'), PASSPHRASE);
  await fillField(page, t('backup.repeatPassphrase'), PASSPHRASE);
  const download = page.waitForEvent('download');
  await press(page, t('backup.create'));
  return readFile(await (await download).path());
}

export async function pickBackupFile(page: Page, buttonTitle: string, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressRow(page, buttonTitle);
  const file = { name: 'backup-2027-09-16.daycairn', mimeType: 'application/octet-stream', buffer };
  await (await fileChooser).setFiles(file);
}

export async function submitPassphrase(page: Page, t: TFunction, passphrase: string) {
  await fillField(page, t('backup.passphrase'), passphrase);
  await press(page, t('restore.confirm'));
}

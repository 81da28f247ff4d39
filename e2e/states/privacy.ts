import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import {
  chainActions,
  fillField,
  openRow,
  openSettings,
  openSettingsRow,
  openTab,
  pickFile,
  pressControl,
  refusePrompt,
  type Action,
} from '../support/actions';
import { setAppStatus } from '../support/phone';

import { createState, type ScreenState } from './screenState';

const PASSPHRASE = 'seven quiet stones';
const WRONG_RECOVERY_CODE = `${'K7QM-4XD9-TB2W-'.repeat(4)}2EQG`;

const showJournalSettings = chainActions(openSettings, (page, t) =>
  page.getByRole('switch', { name: t('lock.setting') }).evaluate((row) => row.scrollIntoView()),
);

function submitBackupForm(passphrase: string, repeatedPassphrase = passphrase): Action {
  return chainActions(
    openSettingsRow('backup.title'),
    fillField('backup.passphrase', passphrase),
    fillField('backup.repeatPassphrase', repeatedPassphrase),
    pressControl('backup.create'),
  );
}

/** Leads from Today to the Backup screen, and resolves the content of the downloaded file. */
async function saveBackupFile(page: Page, t: TFunction) {
  const downloadPromise = page.waitForEvent('download');
  await submitBackupForm(PASSPHRASE)(page, t);
  const download = await downloadPromise;
  return readFile(await download.path());
}

const openRestoreSheet: Action = async (page, t) => {
  const content = await saveBackupFile(page, t);
  await pickFile(openRow('onboarding.restore'), 'backup-2027-09-16.daycairn', content)(page, t);
  await page.getByRole('button', { name: t('restore.confirm'), exact: true }).waitFor();
};

function submitRestoreForm(passphrase: string): Action {
  return chainActions(fillField('backup.passphrase', passphrase), pressControl('restore.confirm'));
}

/** A restore ends by deleting its temporary file, so this keeps its progress on screen. */
const hangFileDeletion: Action = (page) =>
  page.evaluate(() => {
    window.previewDevice.files.deletePath = () => new Promise(() => undefined);
  });

const typeConfirmationWord: Action = (page, t) =>
  page.getByRole('dialog').getByRole('textbox').fill(t('startup.freshWord'));

export const PRIVACY_STATES: ScreenState[] = [
  createState('privacy-locked', 'locked', openSettingsRow('recoveryCode.title'), refusePrompt),
  createState('privacy-cover', 'locked', (page) => setAppStatus(page, 'inactive')),
  createState('privacy-settings', 'locked', showJournalSettings),
  createState('privacy-settings-warnings', 'privacy-warnings', showJournalSettings),
  createState('privacy-code-offer', 'step-40', openTab('Journal')),
  createState('privacy-code', 'empty-journal', openSettingsRow('recoveryCode.title')),
  createState('privacy-erase', 'empty-journal', openSettingsRow('erase.action')),

  createState('backup-invalid', 'empty-journal', submitBackupForm('short', '')),
  createState('backup-saved', 'empty-journal', saveBackupFile),

  createState('restore-onboarding', 'first-launch', pressControl('onboarding.restore')),
  createState('restore-sheet', 'empty-journal', openRestoreSheet),
  createState('restore-error', 'empty-journal', openRestoreSheet, submitRestoreForm('wrong words')),
  createState(
    'restore-progress',
    'step-40',
    openRestoreSheet,
    hangFileDeletion,
    submitRestoreForm(PASSPHRASE),
  ),
  createState('restore-earlier', 'privacy-warnings', openSettingsRow('restore.earlierTitle')),

  createState('startup-missing-key', 'missing-key'),
  createState(
    'startup-wrong-code',
    'missing-key',
    fillField('recoveryCode.title', WRONG_RECOVERY_CODE),
    pressControl('startup.open'),
  ),
  createState('startup-fresh', 'missing-key', openRow('startup.fresh'), typeConfirmationWord),
  createState('startup-keychain-error', 'keychain-error'),
  createState('startup-newer-version', 'newer-version'),
];

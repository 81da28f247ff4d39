import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { ScreenState } from './screenState';
import { answerPrompt, press, pressRow, setAppStatus } from '../support/phone';
import {
  fillField,
  openSettingsRow,
  PASSPHRASE,
  pickBackupFile,
  saveBackupFile,
  submitPassphrase,
} from '../support/privacy';

async function showJournalSettings(page: Page, t: TFunction) {
  await press(page, t('settings.title'));
  await page
    .getByRole('switch', { name: t('lock.setting') })
    .evaluate((row) => row.scrollIntoView());
}

async function openRestoreSheet(page: Page, t: TFunction) {
  await pickBackupFile(page, t('onboarding.restore'), await saveBackupFile(page, t));
  await page.getByRole('button', { name: t('restore.confirm'), exact: true }).waitFor();
}

export const PRIVACY_STATES: ScreenState[] = [
  {
    name: 'privacy-locked',
    scenario: 'locked',
    async open(page, t) {
      await openSettingsRow(page, t, t('recoveryCode.title'));
      await answerPrompt(page, false);
    },
  },
  { name: 'privacy-cover', scenario: 'locked', open: (page) => setAppStatus(page, 'inactive') },
  { name: 'privacy-settings', scenario: 'locked', open: showJournalSettings },
  { name: 'privacy-settings-warnings', scenario: 'privacy-warnings', open: showJournalSettings },
  {
    name: 'privacy-code-offer',
    scenario: 'step-40',
    open: (page, t) => press(page, t('tabs.Journal'), 'tab'),
  },
  {
    name: 'privacy-code',
    scenario: 'empty-journal',
    open: (page, t) => openSettingsRow(page, t, t('recoveryCode.title')),
  },
  {
    name: 'privacy-backup-invalid',
    scenario: 'empty-journal',
    async open(page, t) {
      await openSettingsRow(page, t, t('backup.title'));
      await fillField(page, t('backup.passphrase'), 'short');
      await press(page, t('backup.create'));
    },
  },
  { name: 'privacy-backup-saved', scenario: 'empty-journal', open: saveBackupFile },
  {
    name: 'privacy-restore-onboarding',
    scenario: 'first-launch',
    open: (page, t) => press(page, t('onboarding.restore')),
  },
  { name: 'privacy-restore-sheet', scenario: 'empty-journal', open: openRestoreSheet },
  {
    name: 'privacy-restore-error',
    scenario: 'empty-journal',
    async open(page, t) {
      await openRestoreSheet(page, t);
      await submitPassphrase(page, t, 'another passphrase');
    },
  },
  {
    name: 'privacy-restore-progress',
    scenario: 'step-40',
    async open(page, t) {
      await openRestoreSheet(page, t);
      // A restore ends by deleting its temporary file, so this keeps the progress on screen.
      await page.evaluate(() => {
        window.previewDevice.files.deletePath = () => new Promise(() => undefined);
      });
      await submitPassphrase(page, t, PASSPHRASE);
    },
  },
  {
    name: 'privacy-restore-earlier',
    scenario: 'privacy-warnings',
    open: (page, t) => openSettingsRow(page, t, t('restore.earlierTitle')),
  },
  {
    name: 'privacy-erase',
    scenario: 'empty-journal',
    open: (page, t) => openSettingsRow(page, t, t('erase.action')),
  },
  { name: 'privacy-startup-missing-key', scenario: 'missing-key' },
  {
    name: 'privacy-startup-wrong-code',
    scenario: 'missing-key',
    async open(page, t) {
      await fillField(page, t('recoveryCode.title'), `${'K7QM-4XD9-TB2W-'.repeat(4)}2EQG`);
      await press(page, t('startup.open'));
    },
  },
  {
    name: 'privacy-startup-fresh',
    scenario: 'missing-key',
    async open(page, t) {
      const word = t('startup.freshWord');
      await pressRow(page, t('startup.fresh'));
      await fillField(page, t('typedConfirmation.instruction', { word }), word);
    },
  },
  { name: 'privacy-startup-keychain-error', scenario: 'keychain-error' },
  { name: 'privacy-startup-newer-version', scenario: 'newer-version' },
];

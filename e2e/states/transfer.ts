import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { ScreenState } from './screenState';
import { buildDayOneEntry, buildDayOneJson } from '../../test/fixtures/dayOne';
import { answerPrompt, press, pressRow } from '../support/phone';
import { openSettingsRow } from '../support/privacy';
import { chooseImportFile, importEntries, openExportWithEntries } from '../support/transfer';

const LONG_TAG_NAME = 'letters that I meant to send and never did, year';

const ENTRIES = Array.from({ length: 1200 }, (_, index) =>
  buildDayOneEntry({
    creationDate: new Date(Date.UTC(2019, 0, 3 + index, 9)).toISOString(),
    tags: [index % 4 === 0 ? LONG_TAG_NAME : `walk ${index % 20}`],
  }),
);

const SKIPPED_ENTRIES = [
  buildDayOneEntry({ text: undefined, photos: [{}, {}, {}] }),
  buildDayOneEntry({ creationDate: undefined }),
];

function createState(
  screenName: 'export' | 'import',
  stateName: string,
  scenario: string,
  interact?: ScreenState['open'],
): ScreenState {
  return {
    name: `transfer-${screenName}-${stateName}`,
    scenario,
    async open(page, t) {
      await openSettingsRow(page, t, t(`${screenName}.title`));
      await interact?.(page, t);
    },
  };
}

const selectTagScope = (page: Page, t: TFunction) => press(page, t('export.scopes.tag'), 'radio');

export const TRANSFER_STATES: ScreenState[] = [
  createState('export', 'all', 'step-40'),
  createState('export', 'empty', 'empty-journal', selectTagScope),
  createState('export', 'locked', 'locked', (page) => answerPrompt(page, false)),
  createState('export', 'book', 'one-year-history', async (page, t) => {
    await press(page, t('export.scopes.dateRange'), 'radio');
    await press(page, t('export.formats.book.title'), 'radio');
  }),
  createState('export', 'date', 'step-40', async (page, t) => {
    await press(page, t('export.scopes.dateRange'), 'radio');
    await pressRow(page, t('export.startDate'));
  }),
  createState('export', 'progress', 'step-40', async (page, t) => {
    await page.evaluate(() => {
      window.previewDevice.printing.createPdf = () => new Promise(() => undefined);
    });
    await press(page, t('export.formats.pdf.action'));
  }),
  createState('export', 'failed', 'step-40', async (page, t) => {
    await page.evaluate(() => {
      window.previewDevice.printing.createPdf = () => Promise.reject(new Error('EIO'));
    });
    await selectTagScope(page, t);
    await press(page, t('export.formats.pdf.action'));
    await page.getByText(t('errors.exportFailed')).waitFor();
  }),
  {
    name: 'transfer-export-long',
    scenario: 'empty-journal',
    open: (page, t) => openExportWithEntries(page, t, ENTRIES),
  },
  {
    name: 'transfer-export-many-tags',
    scenario: 'empty-journal',
    async open(page, t) {
      await openExportWithEntries(page, t, ENTRIES.slice(0, 40));
      await selectTagScope(page, t);
    },
  },
  createState('import', 'start', 'empty-journal'),
  createState('import', 'locked', 'locked', (page) => answerPrompt(page, false)),
  createState('import', 'progress', 'empty-journal', async (page, t) => {
    await page.evaluate(() => {
      window.previewDevice.files.pickFile = () => new Promise(() => undefined);
    });
    await press(page, t('import.chooseFile'));
  }),
  createState('import', 'failed', 'empty-journal', (page, t) => chooseImportFile(page, t, 'Rain')),
  createState('import', 'preview', 'empty-journal', async (page, t) => {
    await chooseImportFile(page, t, buildDayOneJson([...ENTRIES, ...SKIPPED_ENTRIES]));
    await page.getByText(t('import.previewTitle')).waitFor();
  }),
  createState('import', 'nothing-new', 'empty-journal', (page, t) =>
    chooseImportFile(page, t, buildDayOneJson(SKIPPED_ENTRIES)),
  ),
  {
    name: 'transfer-import-done',
    scenario: 'empty-journal',
    open: (page, t) => importEntries(page, t, ENTRIES.slice(0, 312)),
  },
];

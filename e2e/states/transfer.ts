import { buildDayOneEntry, buildDayOneJson } from '../../test/fixtures/dayOne';
import {
  chainActions,
  interceptSql,
  openRow,
  openSettingsRow,
  pressControl,
  refusePrompt,
  waitForText,
  type Action,
} from '../support/actions';
import { importEntries, openExportWithEntries, pickImportFile } from '../support/transfer';

import { createState, type ScreenState } from './screenState';

const SUMMARY_SQL = 'AS monthCount';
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

const openExport = openSettingsRow('export.title');
const openImport = openSettingsRow('import.title');
const selectTagScope = pressControl('export.scopes.tag', 'radio');
const selectDateScope = pressControl('export.scopes.dateRange', 'radio');
const selectBook = pressControl('export.formats.book.title', 'radio');
const exportPdf = pressControl('export.formats.pdf.action');

/** Rejects on shutdown, which releases the export mutex for the page's next phone. */
const hangPdfCreation: Action = (page) =>
  page.evaluate(() => {
    const { printing, system } = window.previewDevice;
    printing.createPdf = () =>
      new Promise((_resolve, reject) => system.shutdownSignal.addEventListener('abort', reject));
  });

const failPdfCreation: Action = (page) =>
  page.evaluate(() => {
    window.previewDevice.printing.createPdf = () => Promise.reject(new Error('EIO'));
  });

const hangFilePicker: Action = (page) =>
  page.evaluate(() => {
    window.previewDevice.files.pickFile = () => new Promise(() => undefined);
  });

function previewImport(entries: unknown[]): Action {
  return chainActions(openImport, pickImportFile(buildDayOneJson(entries)));
}

export const TRANSFER_STATES: ScreenState[] = [
  createState('export-all', 'step-40', openExport),
  createState('export-empty', 'empty-journal', openExport, selectTagScope),
  createState('export-loading', 'empty-journal', interceptSql(SUMMARY_SQL, 'hang'), openExport),
  createState('export-error', 'empty-journal', interceptSql(SUMMARY_SQL, 'reject'), openExport),
  createState('export-locked', 'locked', openExport, refusePrompt),
  createState('export-book', 'step-40', openExport, selectDateScope, selectBook),
  createState('export-date', 'step-40', openExport, selectDateScope, openRow('export.startDate')),
  createState('export-progress', 'step-40', openExport, hangPdfCreation, exportPdf),
  createState(
    'export-failed',
    'step-40',
    openExport,
    failPdfCreation,
    selectTagScope,
    exportPdf,
    waitForText('errors.exportFailed'),
  ),
  createState('export-long', 'empty-journal', openExportWithEntries(ENTRIES)),
  createState(
    'export-many-tags',
    'empty-journal',
    openExportWithEntries(ENTRIES.slice(0, 40)),
    selectTagScope,
  ),

  createState('import-start', 'empty-journal', openImport),
  createState('import-locked', 'locked', openImport, refusePrompt),
  createState(
    'import-progress',
    'empty-journal',
    openImport,
    hangFilePicker,
    pressControl('import.chooseFile'),
  ),
  createState('import-failed', 'empty-journal', openImport, pickImportFile('Rain')),
  createState(
    'import-preview',
    'empty-journal',
    previewImport([...ENTRIES, ...SKIPPED_ENTRIES]),
    waitForText('import.previewTitle'),
  ),
  createState('import-nothing-new', 'empty-journal', previewImport(SKIPPED_ENTRIES)),
  createState('import-done', 'empty-journal', importEntries(ENTRIES.slice(0, 312))),
];

import type { Database } from '../database/database';
import { getExportSummary, listExportRecords } from '../database/exportRecords';
import { getMonthOf } from '../domain/calendar';
import { getLinkedStep } from '../domain/course';
import {
  renderChapter,
  renderHtmlDocument,
  renderHtmlItem,
  renderTitleBlock,
  renderTitlePage,
} from '../domain/exportHtml';
import { BOOK_PAGE, getRegionalPage } from '../domain/exportPage';
import { renderPageRules, renderStyleSheet } from '../domain/exportStyles';
import { renderTextDocument, renderTextItem } from '../domain/exportText';
import {
  formatChapterHeading,
  formatExportHeading,
  formatExportItem,
  type ExportLocale,
} from '../i18n/exportLabels';
import type { StepRef } from '../types/course';
import type { ExportHeading, ExportRecord, ExportSelection } from '../types/export';
import type { ProgressReporter } from '../types/progressReporter';
import type { Services } from '../types/services';
import type { PageLayout, PrintJob } from '../types/services/printing';
import type { LocalDate } from '../types/time';

/** The rest of the progress stands for writing the file, which reports none. */
const READING_PROGRESS_RATIO = 0.8;

export interface ExportContext {
  services: Pick<Services, 'files' | 'printing'>;
  database: Database;
  locale: ExportLocale;
  selection: ExportSelection;
  reportProgress: ProgressReporter;
}

interface RenderedMonth {
  firstDate: LocalDate;
  /** The steps that the month's entries link to. */
  steps: StepRef[];
  items: string[];
}

/** Each page is a separate asynchronous read, so rendering and other queries run between pages. */
async function renderMonths(
  { database, locale, selection, reportProgress }: ExportContext,
  renderRecord: (record: ExportRecord) => string,
): Promise<{ heading: ExportHeading; months: RenderedMonth[] }> {
  const summary = await database.read((sql) => getExportSummary(sql, selection));
  const recordCount = summary.entryCount + summary.noteCount;
  const monthsByKey = new Map<string, RenderedMonth>();

  function addRecord(record: ExportRecord): void {
    const key = getMonthOf(record.localDate);
    const month = monthsByKey.get(key) ?? { firstDate: record.localDate, steps: [], items: [] };
    const step = record.kind === 'entry' && getLinkedStep(record);
    if (step) month.steps.push(step);
    month.items.push(renderRecord(record));
    monthsByKey.set(key, month);
  }

  let renderedCount = 0;
  let page = await database.read((sql) => listExportRecords(sql, selection));
  while (page.length > 0) {
    page.forEach(addRecord);
    renderedCount += page.length;
    reportProgress(READING_PROGRESS_RATIO * Math.min(renderedCount / recordCount, 1));
    page = await database.read((sql) => listExportRecords(sql, selection, page.at(-1)));
  }

  const months = [...monthsByKey.values()];
  const steps = months.flatMap((month) => month.steps);
  return { heading: formatExportHeading(locale, summary, steps), months };
}

async function createPrintJob(
  { services: { printing }, locale }: ExportContext,
  { title }: ExportHeading,
  contentParts: string[],
  page: PageLayout,
): Promise<PrintJob> {
  const language = locale.uiLanguage;
  const fonts = {
    serifRegular: await printing.loadAsset('serifRegular'),
    serifItalic: await printing.loadAsset('serifItalic'),
    serifBold: await printing.loadAsset('serifBold'),
    sansSemiBold: await printing.loadAsset('sansSemiBold'),
  };
  const pageRules = printing.supportsPageRule ? renderPageRules(page) : '';
  const styleSheet = renderStyleSheet(language, fonts) + pageRules;
  const contentHtml = contentParts.join('\n');
  return { html: renderHtmlDocument({ title, language, styleSheet, contentHtml }), page };
}

export async function buildText(context: ExportContext): Promise<string> {
  const { locale } = context;
  const formatTags = (tagNames: string[]): string =>
    locale.t('export.document.tags', { tagNames: tagNames.join(', ') });
  const { heading, months } = await renderMonths(context, (record) =>
    renderTextItem(formatExportItem(locale, record, 'text'), formatTags),
  );
  const items = months.flatMap((month) => month.items);
  return renderTextDocument(heading, items);
}

export async function buildPdfJob(context: ExportContext): Promise<PrintJob> {
  const { locale } = context;
  const { heading, months } = await renderMonths(context, (record) =>
    renderHtmlItem(formatExportItem(locale, record, 'pdf')),
  );
  const contentParts = [renderTitleBlock(heading), ...months.flatMap((month) => month.items)];
  return createPrintJob(context, heading, contentParts, getRegionalPage(locale.regionCode));
}

export async function buildBookJob(context: ExportContext): Promise<PrintJob> {
  const { locale, services } = context;
  const { heading, months } = await renderMonths(context, (record) =>
    renderHtmlItem(formatExportItem(locale, record, 'book')),
  );
  const titlePage = renderTitlePage(heading, await services.printing.loadAsset('cover'));
  const chapters = months.map((month, index) =>
    renderChapter(formatChapterHeading(locale, index + 1, month), month.items),
  );
  return createPrintJob(context, heading, [titlePage, ...chapters], BOOK_PAGE);
}

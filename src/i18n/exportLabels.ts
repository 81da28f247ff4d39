import type { TFunction } from 'i18next';

import type { StepLanguage, UiLanguage } from '../constants/languages';
import { getLinkedStep } from '../domain/course';
import { convertTextToHtml } from '../domain/textToHtml';
import type { Series, StepRef } from '../types/course';
import type {
  ChapterHeading,
  ExportHeading,
  ExportFormat,
  ExportItem,
  ExportRecord,
  ExportSummary,
} from '../types/export';
import type { LocalDate } from '../types/time';

import type { Formatters } from './formatters';
import { formatStepHeading, formatStepLabel, getStep } from './steps';

export interface ExportLocale {
  t: TFunction;
  formatters: Formatters;
  uiLanguage: UiLanguage;
  stepLanguage: StepLanguage;
  regionCode: string | null;
}

const RANGE_KEYS = {
  main: 'step.range',
  continuation: 'export.document.continuationRange',
} as const;

/** Joins the labels that are present with a middle dot. */
function joinLabels(labels: (string | false | null)[]): string {
  return labels.filter(Boolean).join(' · ');
}

function formatStepRange(t: TFunction, steps: StepRef[], series: Series): string | null {
  const numbers = new Set(
    steps.filter((step) => step.series === series).map(({ number }) => number),
  );
  if (numbers.size === 0) return null;
  const firstNumber = Math.min(...numbers);
  const lastNumber = Math.max(...numbers);
  if (firstNumber === lastNumber) return formatStepLabel(t, { series, number: firstNumber });
  return t(RANGE_KEYS[series], { firstNumber, lastNumber });
}

function formatStepRanges(t: TFunction, steps: StepRef[]): string {
  return joinLabels([formatStepRange(t, steps, 'main'), formatStepRange(t, steps, 'continuation')]);
}

function formatPeriod(
  { t, formatters: { formatDate } }: ExportLocale,
  firstDate: LocalDate,
  lastDate: LocalDate,
): string {
  const start = formatDate(firstDate, 'monthYear');
  const end = formatDate(lastDate, 'monthYear');
  const year = formatDate(lastDate, 'year');
  if (start === end) return start;
  if (formatDate(firstDate, 'year') !== year) return t('export.document.period', { start, end });
  return t('export.document.periodInYear', {
    startMonth: formatDate(firstDate, 'month'),
    endMonth: formatDate(lastDate, 'month'),
    year,
  });
}

/** The live count under the export form. */
export function formatExportCount(
  t: TFunction,
  { entryCount, noteCount, monthCount }: ExportSummary,
  format: ExportFormat,
  tagName?: string,
): string {
  if (entryCount + noteCount === 0) return t('export.empty');
  const entriesLabel = tagName
    ? t('export.taggedCount', { count: entryCount, tagName })
    : t('units.entries', { count: entryCount });
  return joinLabels([
    entryCount > 0 && entriesLabel,
    noteCount > 0 && t('export.noteCount', { count: noteCount }),
    format === 'book' && t('export.chapterCount', { count: monthCount }),
  ]);
}

/** `summary` must not be empty. `steps` are those that the exported entries link to. */
export function formatExportHeading(
  locale: ExportLocale,
  { entryCount, noteCount, firstDate, lastDate }: ExportSummary,
  steps: StepRef[],
): ExportHeading {
  const { t } = locale;
  if (!firstDate || !lastDate) throw new Error('The export selection has no records');
  return {
    title: t('export.document.title'),
    period: formatPeriod(locale, firstDate, lastDate),
    details: joinLabels([
      formatStepRanges(t, steps),
      entryCount > 0 && t('units.entries', { count: entryCount }),
      noteCount > 0 && t('export.noteCount', { count: noteCount }),
    ]),
  };
}

export function formatChapterHeading(
  { t, formatters: { formatDate } }: ExportLocale,
  chapterNumber: number,
  { firstDate, steps }: { firstDate: LocalDate; steps: StepRef[] },
): ChapterHeading {
  return {
    overline: t('export.document.chapter', { number: chapterNumber }),
    title: formatDate(firstDate, 'month'),
    details: joinLabels([formatDate(firstDate, 'year'), formatStepRanges(t, steps)]),
  };
}

export function formatExportItem(
  { t, formatters, stepLanguage }: ExportLocale,
  record: ExportRecord,
  format: ExportFormat,
): ExportItem {
  const step = getLinkedStep(record);
  const isNote = record.kind === 'note';
  // In a book, the chapter heading gives the year.
  const date = formatters.formatDate(record.localDate, format === 'book' ? 'weekdayDate' : 'full');
  return {
    dateLine: joinLabels([date, isNote && t('export.document.note')]),
    stepHeading: step && formatStepHeading(t, getStep(step, stepLanguage)),
    quotedText: record.quotedText,
    bodyHtml: isNote ? convertTextToHtml(record.content) : record.content,
    tagNames: record.tagNames,
  };
}

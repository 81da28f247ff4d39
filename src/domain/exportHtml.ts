import { escapeText } from 'entities/escape';

import { APP_NAME } from '../constants/app';
import type { UiLanguage } from '../constants/languages';
import type { ChapterHeading, ExportHeading, ExportItem } from '../types/export';

import { sanitizeEntryHtml } from './entryHtml';
import { getTextDirection } from './language';

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; font-src data:; img-src data:";

interface HtmlDocument {
  title: string;
  language: UiLanguage;
  styleSheet: string;
  contentHtml: string;
}

export function renderHtmlItem(item: ExportItem): string {
  const { dateLine, stepHeading, quotedText, tagNames } = item;
  const bodyHtml = sanitizeEntryHtml(item.bodyHtml).replace(/<(ul|ol)>/g, '<$1 dir="auto">');
  const tagsHtml = tagNames.map((name) => `<bdi>${escapeText(name)}</bdi>`).join(', ');
  return [
    '<article>',
    `<header><h3 class="overline">${escapeText(dateLine)}</h3>`,
    stepHeading ? `<h4>${escapeText(stepHeading)}</h4>` : '',
    '</header>',
    quotedText ? `<blockquote dir="auto">${escapeText(quotedText)}</blockquote>` : '',
    bodyHtml,
    tagsHtml ? `<footer>${tagsHtml}</footer>` : '',
    '</article>',
  ].join('');
}

function renderHeading({ title, period, details }: ExportHeading): string {
  return `<h1>${escapeText(title)}</h1><hr>
    <div class="period">${escapeText(period)}</div>
    <div class="details">${escapeText(details)}</div>`;
}

/** The heading above the first item of a plain PDF. */
export function renderTitleBlock(heading: ExportHeading): string {
  return `<header class="title-block">${renderHeading(heading)}</header>`;
}

export function renderTitlePage(heading: ExportHeading, coverDataUri: string): string {
  return `<section class="title-page">
    <img src="${coverDataUri}" alt="">
    ${renderHeading(heading)}
    <div class="overline imprint" lang="en">${APP_NAME}</div>
  </section>`;
}

export function renderChapter(heading: ChapterHeading, renderedItems: string[]): string {
  return `<section class="chapter">
    <header>
      <div class="overline">${escapeText(heading.overline)}</div>
      <h2>${escapeText(heading.title)}</h2>
      <div class="details">${escapeText(heading.details)}</div><hr>
    </header>
    ${renderedItems.join('\n')}
  </section>`;
}

export function renderHtmlDocument({
  title,
  language,
  styleSheet,
  contentHtml,
}: HtmlDocument): string {
  return `<!DOCTYPE html>
<html lang="${language}" dir="${getTextDirection(language)}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>${escapeText(title)}</title>
<style>${styleSheet}</style>
</head>
<body>${contentHtml}</body>
</html>`;
}

import { Parser } from 'htmlparser2';

import type { ExportHeading, ExportItem } from '../types/export';

/** Without it, some viewers read the file in a legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const ITEM_SEPARATOR = `\n\n${'-'.repeat(40)}\n\n`;

interface OpenList {
  isOrdered: boolean;
  itemCount: number;
  /** The indentation of the list's markers. */
  indentation: string;
}

/** The text of an entry, with its lists marked and indented. */
export function convertHtmlToText(bodyHtml: string): string {
  const lines: string[] = [];
  const openLists: OpenList[] = [];
  let indentation = '';
  let isAfterMarker = false;

  function startListItem(list: OpenList): void {
    list.itemCount += 1;
    const marker = list.indentation + (list.isOrdered ? `${list.itemCount}. ` : '- ');
    lines.push(marker);
    indentation = ' '.repeat(marker.length);
  }

  new Parser({
    onopentag(name) {
      const list = openLists.at(-1);
      if (name === 'ul' || name === 'ol') {
        openLists.push({ isOrdered: name === 'ol', itemCount: 0, indentation });
      } else if (name === 'li' && list) {
        startListItem(list);
      } else if (name === 'br' || (name === 'p' && !isAfterMarker)) {
        lines.push(indentation);
      }
      isAfterMarker = name === 'li';
    },
    ontext(text) {
      lines.push((lines.pop() ?? '') + text);
      isAfterMarker = false;
    },
    onclosetag(name) {
      if (name === 'ul' || name === 'ol') indentation = openLists.pop()?.indentation ?? '';
    },
  }).end(bodyHtml);
  return lines.join('\n').trimEnd();
}

export function renderTextItem(
  item: ExportItem,
  formatTags: (tagNames: string[]) => string,
): string {
  const heading = [item.dateLine, item.stepHeading].filter(Boolean).join('\n');
  const quotation = item.quotedText?.replace(/^/gm, '> ');
  const tagLine = item.tagNames.length > 0 && formatTags(item.tagNames);
  return [heading, quotation, convertHtmlToText(item.bodyHtml), tagLine]
    .filter(Boolean)
    .join('\n\n');
}

export function renderTextDocument(heading: ExportHeading, renderedItems: string[]): string {
  const opening = [heading.title, heading.period, heading.details].join('\n');
  return `${BYTE_ORDER_MARK}${[opening, ...renderedItems].join(ITEM_SEPARATOR)}\n`;
}

import { escapeText } from 'entities/escape';
import { Parser } from 'htmlparser2';

/** Maps each accepted element to the element that is stored. */
const STORED_ELEMENTS = new Map([
  ['p', 'p'],
  ['ul', 'ul'],
  ['ol', 'ol'],
  ['li', 'li'],
  ['br', 'br'],
  ['strong', 'strong'],
  ['b', 'strong'],
  ['em', 'em'],
  ['i', 'em'],
]);

const EXCERPT_LENGTH = 200;

/** Keeps paragraphs, line breaks, bold, italic and lists, without attributes, and all text. */
export function sanitizeEntryHtml(html: string): string {
  let output = '';
  new Parser({
    onopentag(name) {
      const element = STORED_ELEMENTS.get(name);
      if (element) output += `<${element}>`;
    },
    ontext(text) {
      output += escapeText(text);
    },
    onclosetag(name) {
      const element = STORED_ELEMENTS.get(name);
      if (element && element !== 'br') output += `</${element}>`;
    },
  }).end(html);
  return output;
}

/** The text of stored HTML, with one line for each paragraph, list item or line break. */
export function getPlainText(bodyHtml: string): string {
  let output = '';
  new Parser({
    onopentag(name) {
      const startsBlock = (name === 'p' || name === 'li') && !output.endsWith('\n');
      if (startsBlock || name === 'br') output += '\n';
    },
    ontext(text) {
      output += text;
    },
  }).end(bodyHtml);
  return output.trim();
}

/** The start of an entry's text on one line. */
export function getExcerpt(bodyHtml: string): string {
  return getPlainText(bodyHtml).replace(/\s+/g, ' ').slice(0, EXCERPT_LENGTH);
}

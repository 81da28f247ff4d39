import { escapeText } from 'entities/escape';
import { Parser } from 'htmlparser2';

const PARAGRAPH_ELEMENTS = ['p', 'h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'pre'];

/** Maps each accepted element to the element that is stored. */
const STORED_ELEMENTS = new Map<string, string>([
  ...PARAGRAPH_ELEMENTS.map((name) => [name, 'p'] as const),
  ['ul', 'ul'],
  ['ol', 'ol'],
  ['li', 'li'],
  ['br', 'br'],
  ['strong', 'strong'],
  ['b', 'strong'],
  ['em', 'em'],
  ['i', 'em'],
]);

const STORED_BLOCKS = new Set(['p', 'ul', 'ol', 'li']);

/** Elements that end a line, whether or not they are stored. */
const LINE_BREAKING_ELEMENTS = new Set([
  ...PARAGRAPH_ELEMENTS,
  ...STORED_BLOCKS,
  ...['br', 'hr', 'div', 'blockquote', 'section', 'dt', 'dd', 'td', 'th'],
]);

const EXCERPT_LENGTH = 200;

/** The element to store for `name` inside the stored elements `ancestors`, if it may be there. */
function getStoredElement(name: string, ancestors: string[]): string | undefined {
  const element = STORED_ELEMENTS.get(name);
  if (element === undefined || !STORED_BLOCKS.has(element)) return element;
  if (ancestors.includes('p')) return undefined;
  const isInList = ancestors.at(-1) === 'ul' || ancestors.at(-1) === 'ol';
  return element === 'li' && !isInList ? 'p' : element;
}

/** Keeps paragraphs, line breaks, bold, italic and lists, without attributes, and all text. */
export function sanitizeEntryHtml(html: string): string {
  const ancestors: string[] = [];
  /** For each open element of `html`, whether it was stored. */
  const storedFlags: boolean[] = [];
  let output = '';
  let hasTextOnLine = false;
  let isLineBreakPending = false;

  /** A dropped block leaves a `<br>` between the text on its two sides. */
  function trackLineEnd(name: string, isStored: boolean): void {
    if (!LINE_BREAKING_ELEMENTS.has(name)) return;
    if (isStored) hasTextOnLine = false;
    isLineBreakPending = hasTextOnLine;
  }

  const parser = new Parser({
    onopentag(name) {
      const element = getStoredElement(name, ancestors);
      storedFlags.push(element !== undefined);
      trackLineEnd(name, element !== undefined);
      if (element === undefined) return;
      ancestors.push(element);
      output += `<${element}>`;
    },
    ontext(text) {
      if (text.trim() !== '') {
        if (isLineBreakPending) output += '<br>';
        isLineBreakPending = false;
        hasTextOnLine = true;
      }
      output += escapeText(text);
    },
    onclosetag(name) {
      const element = storedFlags.pop() ? ancestors.pop() : undefined;
      trackLineEnd(name, element !== undefined);
      if (element !== undefined && element !== 'br') output += `</${element}>`;
    },
  });
  // SQLite's text functions stop at a NUL character.
  parser.end(html.replaceAll('\0', ''));
  return output;
}

/** The text of stored HTML, with one line for each paragraph, list item or line break. */
export function getPlainText(bodyHtml: string): string {
  const lines: string[] = [];
  let line = '';

  function endLine(): void {
    lines.push(line);
    line = '';
  }

  new Parser({
    onopentag(name) {
      if (name === 'br' || (STORED_BLOCKS.has(name) && line !== '')) endLine();
    },
    ontext(text) {
      const isBetweenBlocks = line === '' && text === '\n';
      if (!isBetweenBlocks) line += text;
    },
    onclosetag(name) {
      if (STORED_BLOCKS.has(name) && line !== '') endLine();
    },
  }).end(bodyHtml);
  return [...lines, line].join('\n').trim();
}

/** The start of an entry's text on one line. `bodyHtml` may be truncated at any character. */
export function getExcerpt(bodyHtml: string): string {
  const withoutPartialMarkup = bodyHtml.replace(/(&\w*|<\/?)$/, '');
  const excerpt = getPlainText(withoutPartialMarkup).slice(0, EXCERPT_LENGTH).replace(/\s+/g, ' ');
  // The slice can end between the two halves of a surrogate pair.
  return excerpt.replace(/[\uD800-\uDBFF]$/, '');
}

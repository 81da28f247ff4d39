import { escapeText } from 'entities/escape';
import { Marked, type MarkedToken, type Token, type Tokens } from 'marked';

import { sanitizeEntryHtml } from './entryHtml';
import { convertTextToHtml } from './textToHtml';

/** Attachments and links between entries, which only Day One can open. */
const DAY_ONE_URL_PATTERN = /^dayone[\w-]*:/i;
const ESCAPED_PUNCTUATION_PATTERN = /\\([!-/:-@[-`{-~])/g;

const disableTokenizer = (): undefined => undefined;

/** HTML, link definitions, tables and strikethrough stay as typed, so their text is not lost. */
const markdownParser = new Marked({
  gfm: false,
  tokenizer: { html: disableTokenizer, tag: disableTokenizer, def: disableTokenizer },
});

/** Day One escapes punctuation inside code too, where Markdown keeps the backslash. */
const unescapePunctuation = (text: string): string =>
  text.replace(ESCAPED_PUNCTUATION_PATTERN, '$1');

function renderLink({ href, title, tokens }: Tokens.Link | Tokens.Image): string {
  const labelHtml = renderInlines(tokens);
  const address = DAY_ONE_URL_PATTERN.test(href) ? '' : href.replace(/^mailto:/, '');
  const targetHtml = escapeText([address, title].filter(Boolean).join(' '));
  if (!labelHtml || !targetHtml || labelHtml === targetHtml) return labelHtml || targetHtml;
  return `${labelHtml} (${targetHtml})`;
}

function renderInline(token: MarkedToken): string {
  switch (token.type) {
    case 'strong':
    case 'em':
      return `<${token.type}>${renderInlines(token.tokens)}</${token.type}>`;
    case 'link':
    case 'image':
      return renderLink(token);
    case 'escape':
      return escapeText(token.text);
    case 'codespan':
      return escapeText(unescapePunctuation(token.text));
    case 'br':
      return '\n';
    default:
      return escapeText(token.raw);
  }
}

function renderInlines(tokens: Token[] = []): string {
  return (tokens as MarkedToken[]).map(renderInline).join('');
}

function renderParagraph(tokens: Token[] | undefined, isBold = false): string {
  const html = renderInlines(tokens).trim().replace(/\n/g, '<br>');
  if (!html) return '';
  return isBold ? `<p><strong>${html}</strong></p>` : `<p>${html}</p>`;
}

/** The editor requires a paragraph at the start of every list item. */
function renderItemContent({ tokens }: Tokens.ListItem): string {
  const html = renderBlocks(tokens);
  return html.startsWith('<p>') ? html : `<p></p>${html}`;
}

function renderList({ ordered, items }: Tokens.List): string {
  const getNumber = (item: Tokens.ListItem): number => parseInt(item.raw, 10);
  const countsFromOne = items.every((item, index) => [1, index + 1].includes(getNumber(item)));
  // A stored list always counts from 1, so other numbers, such as years, are kept as text.
  if (ordered && !countsFromOne) {
    return items
      .map((item) => renderItemContent(item).replace('<p>', `<p>${getNumber(item)}. `))
      .join('');
  }
  const itemsHtml = items.map((item) => `<li>${renderItemContent(item)}</li>`).join('');
  return ordered ? `<ol>${itemsHtml}</ol>` : `<ul>${itemsHtml}</ul>`;
}

function renderBlock(token: MarkedToken): string {
  switch (token.type) {
    case 'paragraph':
    case 'text':
      return renderParagraph(token.tokens);
    case 'heading':
      return renderParagraph(token.tokens, true);
    case 'blockquote':
      return renderBlocks(token.tokens);
    case 'list':
      return renderList(token);
    case 'code':
      return convertTextToHtml(unescapePunctuation(`${token.lang ?? ''}\n${token.text}`.trim()));
    case 'space':
    case 'hr':
      return '';
    default:
      return convertTextToHtml(token.raw);
  }
}

function renderBlocks(tokens: Token[]): string {
  return (tokens as MarkedToken[]).map(renderBlock).join('');
}

/** Converts Day One's Markdown to entry HTML. Formatting that entries lack becomes plain text. */
export function convertMarkdownToHtml(markdown: string): string {
  try {
    return sanitizeEntryHtml(renderBlocks(markdownParser.lexer(markdown)));
  } catch (error) {
    // Thousands of nested quotations or lists overflow the call stack.
    if (error instanceof RangeError) return convertTextToHtml(markdown);
    throw error;
  }
}

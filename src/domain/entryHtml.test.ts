import { escapeText } from 'entities/escape';
import fc from 'fast-check';
import { Parser } from 'htmlparser2';

import { getExcerpt, getPlainText, sanitizeEntryHtml } from './entryHtml';

describe('sanitizeEntryHtml', () => {
  test.each([
    ['removes attributes', '<p onclick="x()" dir="rtl">a</p>', '<p>a</p>'],
    ['renames b and i', '<b>a</b><I>b</I>', '<strong>a</strong><em>b</em>'],
    ['unwraps other elements', '<p><a href="x">a</a><img src="x"></p>', '<p>a</p>'],
    ['keeps a script as inert text', '<script>a < b</script>', 'a &lt; b'],
    ['stores a heading as a paragraph', '<h1>a</h1>', '<p>a</p>'],
    ['separates the text of dropped blocks', '<div>a</div><div>b</div>', 'a<br>b'],
    ['adds no break around stored blocks', '<blockquote><p>a</p></blockquote>b', '<p>a</p>b'],
    ['stores a list item outside a list as a paragraph', '<li>a</li>', '<p>a</p>'],
    ['closes open elements', '<ul><li><em>a', '<ul><li><em>a</em></li></ul>'],
    ['removes NUL characters', '<p>a\0b</p>', '<p>ab</p>'],
  ])('%s', (_name, html, expectedHtml) => {
    expect(sanitizeEntryHtml(html)).toBe(expectedHtml);
  });
});

describe('sanitizeEntryHtml on generated input', () => {
  const FUZZ_OPTIONS = { seed: 365, numRuns: 2000 };
  const STORED_TAG_PATTERN = /<\/?(?:p|ul|ol|li|strong|em)>|<br>/g;
  const ELEMENT_NAMES = 'p ul ol li b EM br h2 div td a img script style svg textarea form';

  const tagArbitrary = fc
    .tuple(
      fc.constantFrom('<', '<', '</'),
      fc.constantFrom(...ELEMENT_NAMES.split(' ')),
      fc.constantFrom('>', '>', '>', '/>', ' onload="x()">', " title='>'>", ' '),
    )
    .map((parts) => parts.join(''));
  const textArbitrary = fc.string({ unit: 'grapheme', maxLength: 5 });
  const syntaxArbitrary = fc.constantFrom('<', '>', '&', '&lt;', '&#60;', '<!--', '-->', '\n');
  const htmlArbitrary = fc
    .array(fc.oneof(tagArbitrary, tagArbitrary, textArbitrary, syntaxArbitrary), { size: 'medium' })
    .map((parts) => parts.join(''));

  function assertForAllHtml(assertion: (html: string) => void) {
    fc.assert(fc.property(htmlArbitrary, assertion), FUZZ_OPTIONS);
  }

  function getTextContent(html: string) {
    let content = '';
    new Parser({ ontext: (text) => (content += text) }).end(html);
    return content;
  }

  test('emits no markup except the stored tags', () => {
    assertForAllHtml((html) => {
      expect(sanitizeEntryHtml(html).replace(STORED_TAG_PATTERN, '')).not.toMatch(/[<>]/);
    });
  });

  test('keeps all text', () => {
    assertForAllHtml((html) => {
      expect(getTextContent(sanitizeEntryHtml(html))).toBe(getTextContent(html));
    });
  });

  test('is idempotent', () => {
    assertForAllHtml((html) => {
      const sanitizedHtml = sanitizeEntryHtml(html);
      expect(sanitizeEntryHtml(sanitizedHtml)).toBe(sanitizedHtml);
    });
  });

  test('leaves markup that was typed as text unchanged', () => {
    assertForAllHtml((html) => {
      const paragraph = `<p>${escapeText(html)}</p>`;
      expect(sanitizeEntryHtml(paragraph)).toBe(paragraph);
    });
  });
});

describe('getPlainText', () => {
  test('gives a line for each paragraph, list item and line break', () => {
    const html = '<p>a<br>b</p><ul><li><p>c</p></li><li>d</li></ul>e';

    expect(getPlainText(html)).toBe('a\nb\nc\nd\ne');
  });

  test('is empty for blocks without text', () => {
    expect(getPlainText('<p>&nbsp;</p><ul><li><p><br></p></li></ul>')).toBe('');
  });
});

describe('getExcerpt', () => {
  test('joins lines with a space', () => {
    expect(getExcerpt('<p>a &amp; b</p><p><em>c</em></p>')).toBe('a & b c');
  });

  test.each(['<p>a &am', '<p>a <', '<p>a </', '<p>a <stro', '<p>a</p'])(
    'drops the truncated markup of %s',
    (html) => expect(getExcerpt(html)).toBe('a'),
  );

  test('does not split a surrogate pair', () => {
    expect(getExcerpt(`<p>${'a'.repeat(199)}🌄</p>`)).toBe('a'.repeat(199));
  });
});

import fc from 'fast-check';

import { convertMarkdownToHtml } from './dayOneMarkdown';
import { getPlainText } from './entryHtml';

test.each([
  ['escapes', 'Well\\-earned \\(mostly\\)\\! 3 \\* 4\\.', '<p>Well-earned (mostly)! 3 * 4.</p>'],
  ['emphasis', '**bold** and *italic*', '<p><strong>bold</strong> and <em>italic</em></p>'],
  ['a heading', '# Monday\nRain', '<p><strong>Monday</strong></p><p>Rain</p>'],
  ['line breaks', 'one\ntwo\n\nthree', '<p>one<br>two</p><p>three</p>'],
  ['nested lists', '1. a\n\t- b', '<ol><li><p>a</p><ul><li><p>b</p></li></ul></li></ol>'],
  ['a line after a list', '- a\nb', '<ul><li><p>a<br>b</p></li></ul>'],
  ['a checklist', '- [X] milk', '<ul><li><p>[X] milk</p></li></ul>'],
  ['a line that starts with a year', '2020. What a year', '<p>2020. What a year</p>'],
  ['a quotation', '> Begin again', '<p>Begin again</p>'],
  ['a link', '[map](https://example.org/a)', '<p>map (https://example.org/a)</p>'],
  ['an autolink', '<https://example.org>', '<p>https://example.org</p>'],
  ['a link to an entry', '[that day](dayone://view?entryId=A1)', '<p>that day</p>'],
  ['a photo', '![](dayone-moment://A1)\n\nRain', '<p>Rain</p>'],
  ['a captioned recording', '![Thrush](dayone-moment:/audio/A1)', '<p>Thrush</p>'],
  ['code', '```\nnpm run dev\\.\n```', '<p>npm run dev.</p>'],
  ['HTML', '<script>a & b</script>', '<p>&lt;script&gt;a &amp; b&lt;/script&gt;</p>'],
  ['a link definition', '[Anna]: hello', '<p>[Anna]: hello</p>'],
  ['strikethrough', '~~never~~', '<p>~~never~~</p>'],
])('converts %s', (_name, markdown, expectedHtml) => {
  expect(convertMarkdownToHtml(markdown)).toBe(expectedHtml);
});

test('keeps text that is nested too deeply to parse', () => {
  expect(convertMarkdownToHtml(`${'>'.repeat(20_000)} rain`)).toMatch(/ rain<\/p>$/);
});

test('loses no word between random Markdown punctuation', () => {
  const separator = fc.constantFrom(
    ...[' ', '\n', '\n\n', '\t', '*', '**', '_', '`', '\n```', '\n# ', '\n> ', '\n- ', '\n7. '],
    ...['[', ']', '](', ')', '![', ']: ', ' "', '<', '>', '<!--', '|', '\n---\n', '\\', '&', ';'],
  );

  fc.assert(
    fc.property(fc.array(fc.array(separator, { maxLength: 3 }), { size: 'medium' }), (gaps) => {
      const words = gaps.map((_, index) => `w${index}x`);
      const markdown = gaps.map((gap, index) => gap.join('') + words[index]).join('');

      expect(getPlainText(convertMarkdownToHtml(markdown)).match(/w\d+x/g) ?? []).toEqual(words);
    }),
    { seed: 20240229, numRuns: 2000 },
  );
});

import { convertHtmlToText } from './exportText';

test.each([
  ['paragraphs', '<p>one</p><p></p><p>two<br>three</p>', 'one\n\ntwo\nthree'],
  ['typed markup', '<p><strong>a</strong> &lt;b&gt; &amp;</p>', 'a <b> &'],
  ['a bulleted list', '<ul><li><p>a</p></li><li><p>b</p></li></ul><p>c</p>', '- a\n- b\nc'],
  ['a list item of two paragraphs', '<ul><li><p>a</p><p>b</p></li></ul>', '- a\n  b'],
  [
    'a list inside a numbered list',
    '<ol><li><p>a</p><ul><li><p>b</p></li></ul></li><li><p>c</p></li></ol>',
    '1. a\n   - b\n2. c',
  ],
])('keeps %s', (_name, bodyHtml, expectedText) => {
  expect(convertHtmlToText(bodyHtml)).toBe(expectedText);
});

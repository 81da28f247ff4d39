import { listParagraphs, listTokens, locateHighlight, splitParagraph } from './highlights';

const toPassage = (text) => ({ text, start: 10, end: 10 + text.length });

test('practice paragraphs continue the offsets of the reading', () => {
  expect(listParagraphs({ body: ['One.', 'Two.'], practice: ['Sit.'] }).at(-1)).toEqual({
    text: 'Sit.',
    start: 10,
    end: 14,
  });
});

test.each([
  ['Ask once, “then” wait.', ['Ask', 'once,', '“then”', 'wait.']],
  ['山を見る。', ['山', 'を', '見', 'る。']],
  ['मन में शांति', ['मन', 'में', 'शांति']],
])('the tokens of %j are %j', (text, expectedTokens) => {
  expect(listTokens(toPassage(text)).map((token) => token.text)).toEqual(expectedTokens);
});

test('a repeated passage is located at its nearest occurrence', () => {
  const highlight = { start: 14, quotedText: 'wait' };

  expect(locateHighlight('wait, and again wait', highlight)).toEqual({ start: 16, end: 20 });
});

test('the shorter of two overlapping ranges is on top', () => {
  const ranges = [
    { id: 'long', start: 10, end: 19 },
    { id: 'short', start: 14, end: 17 },
  ];
  const segments = splitParagraph(toPassage('one two three'), ranges);

  expect(segments.map(({ text, range }) => [text, range?.id])).toEqual([
    ['one ', 'long'],
    ['two', 'short'],
    [' t', 'long'],
    ['hree', undefined],
  ]);
});

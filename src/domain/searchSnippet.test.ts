import fc from 'fast-check';

import { buildSnippet, markMatches } from './searchSnippet';
import { parseSearchQuery } from './searchText';

function formatSnippet(text, query) {
  return buildSnippet(text, parseSearchQuery(query))
    .map((part) => (part.isMatch ? `[${part.text}]` : part.text))
    .join('');
}

test.each([
  ['Un été très calme.', 'ETE', 'Un [été] très calme.'],
  ['Ein großer Schritt.', 'gross', 'Ein [groß]er Schritt.'],
  ['I didn’t hurry.', 'didnt', 'I [didn’t] hurry.'],
  ['今天我的内心很平静。', '心', '今天我的内[心]很平静。'],
  ['Thankful🙏🏽 today', '🙏', 'Thankful[🙏🏽] today'],
  ['Quiet, so quiet.', 'quiet', '[Quiet], so [quiet].'],
  ['One\n\ntwo', 'two one', '[One] [two]'],
])('marks the original text of %j for %j', (text, query, expectedSnippet) => {
  expect(formatSnippet(text, query)).toBe(expectedSnippet);
});

test('a late match is shown after a few whole words', () => {
  const text = `${'Nothing happened again. '.repeat(40)}Then a heron.`;

  expect(formatSnippet(text, 'heron')).toBe('…Nothing happened again. Then a [heron].');
});

test('a late match in a script without spaces is shown after 16 characters', () => {
  expect(formatSnippet(`${'山'.repeat(500)}心`, '心')).toBe(`…${'山'.repeat(16)}[心]`);
});

test('a text without a match is shown from its start', () => {
  expect(formatSnippet('A quiet walk.', 'gratitude')).toBe('A quiet walk.');
});

test('marking never changes the text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      const parts = markMatches(text, parseSearchQuery(text.slice(1, 5)));
      expect(parts.map((part) => part.text).join('')).toBe(text);
    }),
    { seed: 12, numRuns: 1000 },
  );
});

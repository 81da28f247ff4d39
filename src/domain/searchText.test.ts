import fc from 'fast-check';

import { normalizeSearchText, parseSearchQuery } from './searchText';

test.each([
  ['Sérénité', 'serenite'],
  ['GROẞER', 'grosser'],
  ['İçimde', 'icimde'],
  ['didn’t', 'didnt'],
  ['ＡＢＣ１２', 'abc12'],
  ['산에서', '산에서'],
  ['かぎ', 'かぎ'],
])('normalizes %s to %s', (text, expectedText) => {
  expect(normalizeSearchText(text)).toBe(expectedText);
});

test('a query is split at spaces and punctuation', () => {
  expect(parseSearchQuery(' “Self-compassion”,  today ')).toEqual(['self', 'compassion', 'today']);
});

test('the Arabic article stays on a word that would have under three letters without it', () => {
  expect(parseSearchQuery('الله الصبر')).toEqual(['الله', 'صبر']);
});

test('a query of 201 characters is refused', () => {
  expect(() => parseSearchQuery('a'.repeat(201))).toThrow('Query length 201 exceeds 200');
});

test('no query yields an empty term, or one with a space or a quotation mark', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 100 }), (query) =>
      parseSearchQuery(query).every((term) => /^[^\s"]+$/.test(term)),
    ),
    { seed: 11, numRuns: 2000 },
  );
});

test('an accented word does not change how the ASCII and Han text before it is normalized', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[ -~心静]*$/), (text) => {
      expect(normalizeSearchText(`${text} É`)).toBe(`${normalizeSearchText(text)} e`);
    }),
    { seed: 12, numRuns: 500 },
  );
});

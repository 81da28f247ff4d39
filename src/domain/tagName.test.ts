import { cleanTagName, isSameTagName, suggestTags, validateTagName } from './tagName';

test('cleanTagName collapses whitespace', () => {
  expect(cleanTagName('  cold \n days ')).toBe('cold days');
});

test.each([
  ['Été', 'e\u0301te\u0301'],
  ['РАБОТА', 'работа'],
  ['Straße', 'STRASSE'],
  ['ΦΩΣ', 'φως'],
])('%s and %s are the same tag name', (first, second) => {
  expect(isSameTagName(first, second)).toBe(true);
});

test('names that differ by an accent are different tag names', () => {
  expect(isSameTagName('año', 'ano')).toBe(false);
});

test('validateTagName counts code points', () => {
  expect(validateTagName('🌄'.repeat(40))).toBe('🌄'.repeat(40));
});

test.each([
  [' ', 'Tag length 0 is outside 1-40'],
  ['a'.repeat(41), 'Tag length 41 is outside 1-40'],
])('validateTagName rejects "%s"', (input, expectedMessage) => {
  expect(() => validateTagName(input)).toThrow(expectedMessage);
});

test('suggestTags puts an exact match before the other matches', () => {
  const tags = [{ name: 'homework' }, { name: 'rest' }, { name: 'Work' }];

  expect(suggestTags(tags, 'work')).toEqual([{ name: 'Work' }, { name: 'homework' }]);
});

test('suggestTags returns at most 30 tags', () => {
  const tags = Array.from({ length: 31 }, (_, index) => ({ name: `tag ${index}` }));

  expect(suggestTags(tags, '')).toHaveLength(30);
});

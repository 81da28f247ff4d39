import { installPluralRules } from './pluralRules';

test.each([
  ['ar', 1003, 'few'],
  ['ar', 1011, 'many'],
  ['ro', 1001, 'few'],
])('in %s the four-digit count %i is in category %s', (language, count, expectedCategory) => {
  installPluralRules();

  expect(new Intl.PluralRules(language).select(count)).toBe(expectedCategory);
});

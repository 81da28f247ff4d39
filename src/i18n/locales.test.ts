import { UI_LANGUAGES } from '../constants/languages';

import { getTranslator } from './index';
import { LOCALE_LOADERS } from './localeLoaders';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

function flattenStrings(strings, prefix = '') {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

const loadStrings = (language) => Object.fromEntries(flattenStrings(LOCALE_LOADERS[language]()));

const english = loadStrings('en');
const getEnglishText = (key) => english[key.replace(PLURAL_SUFFIX_PATTERN, '_other')];

/** A form for one particular count, such as the Arabic dual, may spell the count out. */
function listPlaceholders(key, text) {
  const placeholders = new Set(text.match(/\{\{.*?\}\}/g));
  if (/_(zero|one|two)$/.test(key)) placeholders.delete('{{count, number}}');
  return [...placeholders].sort().join();
}

test('there are 41 interface languages', () => {
  expect(UI_LANGUAGES).toHaveLength(41);
});

test.each([
  [1, '1 минута'],
  [2, '2 минуты'],
  [5, '5 минут'],
  [21, '21 минута'],
])('without a native PluralRules, the count %i selects its Russian form', (count, expectedText) => {
  expect(getTranslator('ru')('units.minutes', { count })).toBe(expectedText);
});

describe.each(UI_LANGUAGES.filter((language) => language !== 'en'))('%s', (language) => {
  const strings = loadStrings(language);
  const keys = Object.keys(strings);

  test('has the English keys, each plural in every form of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = Object.keys(english).flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`)),
    );

    expect([...keys].sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test('has the English placeholders', () => {
    const mismatchedKeys = keys.filter(
      (key) => listPlaceholders(key, strings[key]) !== listPlaceholders(key, getEnglishText(key)),
    );

    expect(mismatchedKeys).toEqual([]);
  });

  test('shares under 10% of its strings with English', () => {
    const sharedKeys = keys.filter((key) => strings[key] === getEnglishText(key));

    expect(sharedKeys.length / keys.length).toBeLessThan(0.1);
  });

  test('shares no string of three or more words with English', () => {
    const sharedKeys = keys.filter(
      (key) => strings[key] === getEnglishText(key) && /\w+ \w+ \w+/.test(strings[key]),
    );

    expect(sharedKeys).toEqual([]);
  });

  test('is what the translator returns', () => {
    expect(getTranslator(language)('onboarding.summary')).toBe(strings['onboarding.summary']);
  });
});

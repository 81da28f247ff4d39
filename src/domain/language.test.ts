import { STEP_LANGUAGES, UI_LANGUAGES } from '../constants/languages';

import { detectTextDirection, findLanguages, matchLanguage } from './language';

test.each([
  ['pt-PT', 'pt'],
  ['zh-HK', 'zh-Hant'],
  ['zh-Hans-HK', 'zh-Hans'],
  ['zh-Hant-CN', 'zh-Hant'],
  ['zh', 'zh-Hans'],
  ['no-NO', 'nb'],
  ['iw-IL', 'he'],
  ['in-ID', 'id'],
  ['tl-PH', 'fil'],
  ['is-IS', 'en'],
])('the device language %s selects %s', (languageTag, expectedLanguage) => {
  expect(matchLanguage([languageTag], UI_LANGUAGES)).toBe(expectedLanguage);
});

test('a later preference is used when the first has no step texts', () => {
  expect(matchLanguage(['ca-ES', 'es-ES'], STEP_LANGUAGES)).toBe('es');
});

test.each([
  ['francais', ['fr']],
  [' Japanese ', ['ja']],
  ['中文', ['zh-Hans', 'zh-Hant']],
])('the query %j finds %j', (query, expectedLanguages) => {
  expect(findLanguages(query)).toEqual(expectedLanguages);
});

test.each([
  ['12. שלום world', 'rtl'],
  ['“Hello” صبر', 'ltr'],
  ['🙏', 'ltr'],
])('the direction of %j is %s', (text, expectedDirection) => {
  expect(detectTextDirection(text)).toBe(expectedDirection);
});

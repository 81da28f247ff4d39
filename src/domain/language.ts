import { ENGLISH_LANGUAGE_NAMES } from '../constants/englishLanguageNames';
import {
  LANGUAGE_NAMES,
  UI_LANGUAGES,
  RIGHT_TO_LEFT_LANGUAGES,
  type TextDirection,
  type UiLanguage,
} from '../constants/languages';

import { normalizeSearchText } from './searchText';

/** Legacy and macrolanguage codes that devices still report. */
const LANGUAGE_ALIASES: Record<string, UiLanguage> = {
  no: 'nb',
  nn: 'nb',
  iw: 'he',
  in: 'id',
  tl: 'fil',
};

const TRADITIONAL_CHINESE_SUBTAGS = ['hant', 'tw', 'hk', 'mo'];

/** The blocks from Hebrew to Arabic Extended, and their presentation forms. */
const RIGHT_TO_LEFT_LETTER_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

function toLanguageCode(languageTag: string): string {
  const [language = '', ...subtags] = languageTag.toLowerCase().split(/[-_]/);
  if (language !== 'zh' && language !== 'yue') return LANGUAGE_ALIASES[language] ?? language;
  const isTraditional =
    !subtags.includes('hans') &&
    subtags.some((subtag) => TRADITIONAL_CHINESE_SUBTAGS.includes(subtag));
  return isTraditional ? 'zh-Hant' : 'zh-Hans';
}

/** The first of the device's `languageTags` that is supported, or English. */
export function matchLanguage<Language extends UiLanguage>(
  languageTags: readonly string[],
  supportedLanguages: readonly Language[],
): Language | 'en' {
  for (const code of languageTags.map(toLanguageCode)) {
    const match = supportedLanguages.find((language) => language === code);
    if (match) return match;
  }
  return 'en';
}

/** The interface languages whose own or English name contains `query`. */
export function findLanguages(query: string): UiLanguage[] {
  const normalizedQuery = normalizeSearchText(query.trim());
  return UI_LANGUAGES.filter((language) =>
    [LANGUAGE_NAMES[language], ENGLISH_LANGUAGE_NAMES[language]].some((name) =>
      normalizeSearchText(name).includes(normalizedQuery),
    ),
  );
}

export function getTextDirection(language: UiLanguage): TextDirection {
  return RIGHT_TO_LEFT_LANGUAGES.includes(language) ? 'rtl' : 'ltr';
}

/** The direction of the first letter in `text`. */
export function detectTextDirection(text: string): TextDirection {
  const [firstLetter = ''] = /\p{L}/u.exec(text) ?? [];
  return RIGHT_TO_LEFT_LETTER_PATTERN.test(firstLetter) ? 'rtl' : 'ltr';
}

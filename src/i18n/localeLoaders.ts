import type { ResourceKey } from 'i18next';

import type { UiLanguage } from '../constants/languages';

/** `require` inside a function evaluates a locale only when it is first used. */
export const LOCALE_LOADERS: Partial<Record<UiLanguage, () => ResourceKey>> = {
  ar: () => require('./locales/ar.json'),
  de: () => require('./locales/de.json'),
  en: () => require('./locales/en.json'),
  fi: () => require('./locales/fi.json'),
  hi: () => require('./locales/hi.json'),
  it: () => require('./locales/it.json'),
  ja: () => require('./locales/ja.json'),
  ko: () => require('./locales/ko.json'),
  pt: () => require('./locales/pt.json'),
  ru: () => require('./locales/ru.json'),
  ta: () => require('./locales/ta.json'),
  'zh-Hans': () => require('./locales/zh-Hans.json'),
  'zh-Hant': () => require('./locales/zh-Hant.json'),
};

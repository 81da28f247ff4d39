import type { ResourceKey } from 'i18next';

import type { UiLanguage } from '../constants/languages';

/** `require` inside a function evaluates a locale only when it is first used. */
export const LOCALE_LOADERS: Partial<Record<UiLanguage, () => ResourceKey>> = {
  ar: () => require('./locales/ar.json'),
  de: () => require('./locales/de.json'),
  en: () => require('./locales/en.json'),
  fi: () => require('./locales/fi.json'),
  hi: () => require('./locales/hi.json'),
  ja: () => require('./locales/ja.json'),
  ko: () => require('./locales/ko.json'),
  ru: () => require('./locales/ru.json'),
  ta: () => require('./locales/ta.json'),
};

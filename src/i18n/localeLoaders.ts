import type { ResourceKey } from 'i18next';

import type { UiLanguage } from '../constants/languages';

/** `require` inside a function evaluates a locale only when it is first used. */
export const LOCALE_LOADERS: Partial<Record<UiLanguage, () => ResourceKey>> = {
  de: () => require('./locales/de.json'),
  en: () => require('./locales/en.json'),
  fi: () => require('./locales/fi.json'),
  ru: () => require('./locales/ru.json'),
};

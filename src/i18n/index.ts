import { createInstance, type BackendModule, type TFunction } from 'i18next';

import { UI_LANGUAGES, type UiLanguage } from '../constants/languages';

import { LOCALE_LOADERS } from './localeLoaders';
import { installPluralRules } from './pluralRules';

const bundledLocaleBackend: BackendModule = {
  type: 'backend',
  init: () => undefined,
  read: (language, _namespace, callback) =>
    callback(null, LOCALE_LOADERS[language as UiLanguage]()),
};

installPluralRules();

export const i18n = createInstance().use(bundledLocaleBackend);

// With `initAsync: false` and a synchronous backend, every load completes before its call returns.
void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  supportedLngs: UI_LANGUAGES,
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** The translation function for code outside React. Its results are not HTML-escaped. */
export function getTranslator(language: UiLanguage): TFunction {
  void i18n.loadLanguages(language);
  return i18n.getFixedT(language);
}

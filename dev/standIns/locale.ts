import { locale as browserLocale } from '../../src/services/locale';
import type { LocaleService } from '../../src/types/services/system';

import type { PreviewSystem } from './system';

export interface PreviewLocale extends LocaleService {
  /** Changes the simulated phone's language, which is the browser's until then. */
  setLanguage(languageTag: string): void;
}

export function createPreviewLocale({ lifecycle }: PreviewSystem): PreviewLocale {
  let { languageTags } = browserLocale.getDeviceLocale();
  return {
    getDeviceLocale: () => ({ ...browserLocale.getDeviceLocale(), languageTags }),
    setLanguage(languageTag) {
      languageTags = [languageTag];
      // The app reads the locale again on each status event.
      lifecycle.setStatus(lifecycle.getStatus());
    },
  };
}

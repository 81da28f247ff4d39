import { createContext, use } from 'react';

import type { TextDirection, UiLanguage } from '../constants/languages';
import { getTextDirection } from '../domain/language';

/** The language of the text in a subtree: the interface language, except around step text. */
export const TextLanguageContext = createContext<UiLanguage>('en');

export function useTextLanguage(): { language: UiLanguage; direction: TextDirection } {
  const language = use(TextLanguageContext);
  return { language, direction: getTextDirection(language) };
}

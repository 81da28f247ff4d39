import type { StepLanguage, UiLanguage } from '../constants/languages';
import type { READING_SIZES, THEME_MODES } from '../constants/settings';

export type ThemeMode = (typeof THEME_MODES)[number];

export type ReadingSize = (typeof READING_SIZES)[number];

export interface Settings {
  /** `null` follows the device's preferred languages. */
  stepLanguage: StepLanguage | null;
  /** `null` follows the device's preferred languages. */
  uiLanguage: UiLanguage | null;
  targetMinutes: number;
  dayStartHour: number;
  themeMode: ThemeMode;
  readingSize: ReadingSize;
}

export type TextDirection = 'ltr' | 'rtl';

/** The interface languages, each with its name in that language. */
export const LANGUAGE_NAMES = {
  id: 'Bahasa Indonesia',
  ms: 'Bahasa Melayu',
  ca: 'Català',
  cs: 'Čeština',
  da: 'Dansk',
  de: 'Deutsch',
  en: 'English',
  es: 'Español',
  fil: 'Filipino',
  fr: 'Français',
  hr: 'Hrvatski',
  it: 'Italiano',
  sw: 'Kiswahili',
  hu: 'Magyar',
  nl: 'Nederlands',
  nb: 'Norsk bokmål',
  pl: 'Polski',
  pt: 'Português',
  ro: 'Română',
  sk: 'Slovenčina',
  fi: 'Suomi',
  sv: 'Svenska',
  vi: 'Tiếng Việt',
  tr: 'Türkçe',
  el: 'Ελληνικά',
  bg: 'Български',
  ru: 'Русский',
  sr: 'Српски',
  uk: 'Українська',
  he: 'עברית',
  ur: 'اردو',
  ar: 'العربية',
  fa: 'فارسی',
  hi: 'हिन्दी',
  bn: 'বাংলা',
  ta: 'தமிழ்',
  th: 'ไทย',
  ko: '한국어',
  ja: '日本語',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
} as const;

export type UiLanguage = keyof typeof LANGUAGE_NAMES;

export const UI_LANGUAGES = Object.keys(LANGUAGE_NAMES) as UiLanguage[];

export const STEP_LANGUAGES = [
  'en',
  'es',
  'pt',
  'fr',
  'de',
  'it',
  'ru',
  'ar',
  'hi',
  'id',
  'zh-Hans',
  'ja',
  'ko',
] as const satisfies readonly UiLanguage[];

export type StepLanguage = (typeof STEP_LANGUAGES)[number];

export const RIGHT_TO_LEFT_LANGUAGES: readonly UiLanguage[] = ['ar', 'fa', 'he', 'ur'];

/** Scripts whose marks stack above and below the letters, and so need taller lines. */
export const TALL_SCRIPT_LANGUAGES: readonly UiLanguage[] = [
  'ar',
  'fa',
  'ur',
  'hi',
  'bn',
  'ta',
  'th',
];

/** Languages outside the Latin, Greek and Cyrillic scripts of the bundled fonts. */
export const SYSTEM_FONT_LANGUAGES: readonly UiLanguage[] = [
  ...TALL_SCRIPT_LANGUAGES,
  'he',
  'ja',
  'ko',
  'zh-Hans',
  'zh-Hant',
];

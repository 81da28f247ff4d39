import type { TextStyle } from 'react-native';

import {
  SYSTEM_FONT_LANGUAGES,
  TALL_SCRIPT_LANGUAGES,
  type UiLanguage,
} from '../constants/languages';
import type { ReadingSize } from '../types/settings';

/** The bundled faces, each with the system font's weight that stands in for it. */
const FONT_WEIGHTS = {
  NotoSansLight: '300',
  NotoSansRegular: '400',
  NotoSansMedium: '500',
  NotoSansSemiBold: '600',
  NotoSerifRegular: '400',
  NotoSerifItalic: '400',
  NotoSerifMedium: '500',
} as const;

export type FontFamily = keyof typeof FONT_WEIGHTS;

interface TypeStyle {
  fontFamily: FontFamily;
  fontSize: number;
  lineHeight: number;
  letterSpacing?: number;
}

const TYPE_STYLES = {
  wordmark: { fontFamily: 'NotoSerifMedium', fontSize: 48, lineHeight: 64 },
  display: { fontFamily: 'NotoSerifMedium', fontSize: 30, lineHeight: 38 },
  title: { fontFamily: 'NotoSerifMedium', fontSize: 26, lineHeight: 34 },
  subtitle: { fontFamily: 'NotoSerifMedium', fontSize: 20, lineHeight: 28 },
  stepTitle: { fontFamily: 'NotoSerifMedium', fontSize: 16, lineHeight: 24 },
  reading: { fontFamily: 'NotoSerifRegular', fontSize: 18, lineHeight: 29 },
  quotation: { fontFamily: 'NotoSerifItalic', fontSize: 16, lineHeight: 26 },
  instruction: { fontFamily: 'NotoSansRegular', fontSize: 16, lineHeight: 25 },
  numeral: { fontFamily: 'NotoSansLight', fontSize: 64, lineHeight: 72 },
  numberField: { fontFamily: 'NotoSansLight', fontSize: 40, lineHeight: 52 },
  statistic: { fontFamily: 'NotoSansMedium', fontSize: 24, lineHeight: 32 },
  dayNumber: { fontFamily: 'NotoSansSemiBold', fontSize: 20, lineHeight: 26 },
  label: { fontFamily: 'NotoSansSemiBold', fontSize: 16, lineHeight: 24 },
  labelSmall: { fontFamily: 'NotoSansMedium', fontSize: 14, lineHeight: 20 },
  body: { fontFamily: 'NotoSansRegular', fontSize: 16, lineHeight: 24 },
  bodySmall: { fontFamily: 'NotoSansRegular', fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: 'NotoSansMedium', fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: 'NotoSansSemiBold', fontSize: 12, lineHeight: 16 },
  overline: { fontFamily: 'NotoSansSemiBold', fontSize: 12, lineHeight: 16, letterSpacing: 1 },
} satisfies Record<string, TypeStyle>;

export type TextVariant = keyof typeof TYPE_STYLES;

/** The variants that follow the reading size setting. */
const READING_VARIANTS: readonly TextVariant[] = ['reading', 'quotation', 'instruction'];

export const READING_SCALES: Record<ReadingSize, number> = {
  small: 0.9,
  medium: 1,
  large: 1.17,
  extraLarge: 1.34,
};

/** The largest system font scale that fits in headers, bars and columns. */
export const MAX_COMPACT_FONT_SCALE = 1.4;
/** The limit where even that is too large, as in tab labels and weekday names. */
export const MAX_DENSE_FONT_SCALE = 1.2;

const TALL_SCRIPT_LINE_HEIGHT_RATIO = 1.6;

export function getTextStyle(
  variant: TextVariant,
  language: UiLanguage,
  readingScale = 1,
): TextStyle & { fontSize: number; lineHeight: number } {
  const typeStyle: TypeStyle = TYPE_STYLES[variant];
  const scale = READING_VARIANTS.includes(variant) ? readingScale : 1;
  const fontSize = Math.round(typeStyle.fontSize * scale);
  const lineHeight = Math.round(typeStyle.lineHeight * scale);
  if (!SYSTEM_FONT_LANGUAGES.includes(language)) return { ...typeStyle, fontSize, lineHeight };

  const minimumLineHeight = TALL_SCRIPT_LANGUAGES.includes(language)
    ? Math.round(fontSize * TALL_SCRIPT_LINE_HEIGHT_RATIO)
    : 0;
  return {
    fontSize,
    fontWeight: FONT_WEIGHTS[typeStyle.fontFamily],
    lineHeight: Math.max(lineHeight, minimumLineHeight),
  };
}

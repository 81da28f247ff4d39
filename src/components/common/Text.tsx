import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { UiLanguage } from '../../constants/languages';
import { useTextLanguage } from '../../contexts/TextLanguageContext';
import { useTheme } from '../../contexts/ThemeContext';
import { getTextDirection } from '../../domain/language';
import { getTextStyle, type ColorName, type TextVariant } from '../../theme';

/** System scaling doubles text up to this size, and enlarges bigger text by less. */
const MAX_SCALED_FONT_SIZE = 44;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Set for text, such as a step's title, that may differ from the language around it. */
  language?: UiLanguage;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  isCentered = false,
  language: ownLanguage,
  maxFontSizeMultiplier,
  style,
  children,
  ...props
}: TextProps): ReactNode {
  const { colors, readingScale } = useTheme();
  const { language: contextLanguage } = useTextLanguage();
  const language = ownLanguage ?? contextLanguage;
  const textStyle = getTextStyle(variant, language, readingScale);
  // `textTransform` would use the device's locale, which breaks Turkish and Greek.
  const isUppercase = variant === 'overline' && typeof children === 'string';

  return (
    <NativeText
      accessibilityLanguage={language}
      maxFontSizeMultiplier={
        maxFontSizeMultiplier ?? Math.max(MAX_SCALED_FONT_SIZE / textStyle.fontSize, 1)
      }
      {...props}
      style={[
        textStyle,
        {
          color: colors[color],
          // Both platforms mirror an explicit `left` in a right-to-left layout.
          textAlign: isCentered ? 'center' : 'left',
          writingDirection: getTextDirection(language),
        },
        style,
      ]}
    >
      {isUppercase ? children.toLocaleUpperCase(language) : children}
    </NativeText>
  );
}

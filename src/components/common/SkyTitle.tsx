import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';

import type { UiLanguage } from '../../constants/languages';
import { useTextLanguage } from '../../contexts/TextLanguageContext';
import { getTextStyle, MAX_COMPACT_FONT_SCALE, MAX_DENSE_FONT_SCALE, spacing } from '../../theme';

import { Text } from './Text';

const MAX_DISPLAY_LINE_COUNT = 2;

interface SkyTitleProps {
  overline: string;
  title: string;
  titleLanguage?: UiLanguage;
  onLayout?: (event: LayoutChangeEvent) => void;
}

/** A heading over the painted sky. A title of more than two lines steps down a size. */
export function SkyTitle({ overline, title, titleLanguage, onLayout }: SkyTitleProps): ReactNode {
  const { language } = useTextLanguage();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_DENSE_FONT_SCALE);
  const [overflowingTitle, setOverflowingTitle] = useState<string | null>(null);

  function detectOverflow({ nativeEvent }: LayoutChangeEvent): void {
    const { lineHeight } = getTextStyle('display', titleLanguage ?? language);
    const lineCount = Math.round(nativeEvent.layout.height / (lineHeight * fontScale));
    if (lineCount > MAX_DISPLAY_LINE_COUNT) setOverflowingTitle(title);
  }

  return (
    <View onLayout={onLayout} style={styles.heading}>
      <Text
        variant="overline"
        color="onPainting"
        isCentered
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {overline}
      </Text>
      <Text
        key={title}
        role="heading"
        variant={overflowingTitle === title ? 'title' : 'display'}
        color="onPainting"
        language={titleLanguage}
        isCentered
        maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
        textBreakStrategy="balanced"
        lineBreakStrategyIOS="standard"
        onLayout={detectOverflow}
      >
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingTop: spacing.lg },
});

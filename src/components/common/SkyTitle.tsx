import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';

import { Text } from './Text';
import type { UiLanguage } from '../../constants/languages';
import { useTextLanguage } from '../../contexts/TextLanguageContext';
import { getTextStyle, spacing } from '../../theme';

const MAX_DISPLAY_LINE_COUNT = 2;

interface SkyTitleProps {
  overline: string;
  title: string;
  titleLanguage?: UiLanguage;
}

/** A heading over the painted sky. A title of more than two lines steps down a size. */
export function SkyTitle({ overline, title, titleLanguage }: SkyTitleProps): ReactNode {
  const { language } = useTextLanguage();
  const { fontScale } = useWindowDimensions();
  const [overflowingTitle, setOverflowingTitle] = useState<string | null>(null);

  function detectOverflow({ nativeEvent }: LayoutChangeEvent): void {
    const { lineHeight } = getTextStyle('display', titleLanguage ?? language);
    const lineCount = Math.round(nativeEvent.layout.height / (lineHeight * fontScale));
    if (lineCount > MAX_DISPLAY_LINE_COUNT) setOverflowingTitle(title);
  }

  return (
    <View style={styles.heading}>
      <Text variant="overline" color="onPainting" isCentered maxFontSizeMultiplier={1.4}>
        {overline}
      </Text>
      <Text
        key={title}
        role="heading"
        variant={overflowingTitle === title ? 'title' : 'display'}
        color="onPainting"
        language={titleLanguage}
        isCentered
        maxFontSizeMultiplier={1.2}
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

import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { StepLanguage } from '../../constants/languages';
import { spacing } from '../../theme';
import { LanguageScope } from '../common/LanguageScope';
import { Text } from '../common/Text';

interface StepParagraphsProps {
  paragraphs: readonly string[];
  language: StepLanguage;
  variant: 'reading' | 'instruction';
  isSelectable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A step's reading or practice in a sheet, without highlights. */
export function StepParagraphs({
  paragraphs,
  language,
  variant,
  isSelectable,
  style,
}: StepParagraphsProps): ReactNode {
  return (
    <LanguageScope language={language} style={[styles.paragraphs, style]}>
      {paragraphs.map((paragraph, index) => (
        <Text key={index} variant={variant} selectable={isSelectable}>
          {paragraph}
        </Text>
      ))}
    </LanguageScope>
  );
}

const styles = StyleSheet.create({
  paragraphs: { gap: spacing.md, paddingHorizontal: spacing.sm },
});

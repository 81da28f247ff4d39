import type { ReactNode } from 'react';

import { useTheme } from '../../contexts/ThemeContext';
import type { Highlight } from '../../types/records';
import { LanguageScope } from '../common/LanguageScope';
import { Text } from '../common/Text';

import { HIGHLIGHT_COLOR_NAMES } from './highlightColors';

interface QuotedPassageProps {
  highlight: Highlight;
  numberOfLines?: number;
}

export function QuotedPassage({ highlight, numberOfLines = 3 }: QuotedPassageProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = colors[HIGHLIGHT_COLOR_NAMES[highlight.color]];

  return (
    <LanguageScope language={highlight.language}>
      <Text variant="quotation" numberOfLines={numberOfLines}>
        <Text variant="quotation" style={{ backgroundColor }}>
          {highlight.quotedText}
        </Text>
      </Text>
    </LanguageScope>
  );
}

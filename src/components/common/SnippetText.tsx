import type { ReactNode } from 'react';

import { useTheme } from '../../contexts/ThemeContext';
import type { SnippetPart } from '../../domain/searchSnippet';

import { Text } from './Text';
import { UserText } from './UserText';

interface SnippetTextProps {
  snippet: SnippetPart[];
}

export function SnippetText({ snippet }: SnippetTextProps): ReactNode {
  const { colors } = useTheme();

  return (
    <UserText variant="bodySmall" numberOfLines={2} text={snippet.map(({ text }) => text).join('')}>
      {snippet.map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text
            key={index}
            variant="labelSmall"
            style={{ backgroundColor: colors.highlightYellow }}
          >
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </UserText>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { detectTextDirection } from '../../domain/language';

import { Text, type TextProps } from './Text';

interface UserTextProps extends TextProps {
  /** Decides the direction, and is the content unless `children` is given. */
  text: string;
}

/** The user's writing, which takes its direction from its own first letter. */
export function UserText({ text, children = text, style, ...props }: UserTextProps): ReactNode {
  const direction = detectTextDirection(text);

  return (
    <View style={{ direction }}>
      <Text {...props} style={[{ writingDirection: direction }, style]}>
        {children}
      </Text>
    </View>
  );
}

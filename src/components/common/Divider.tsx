import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';

interface DividerProps {
  inset?: number;
}

export function Divider({ inset = 0 }: DividerProps): ReactNode {
  const { colors } = useTheme();

  return <View style={{ height: 1, marginStart: inset, backgroundColor: colors.border }} />;
}

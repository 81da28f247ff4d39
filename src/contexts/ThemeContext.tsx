import { createContext, use, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useAppSelector } from '../store/hooks';
import { selectSettings } from '../store/selectors';
import { DARK_COLORS, LIGHT_COLORS, READING_SCALES, type Colors } from '../theme';

interface Theme {
  colors: Colors;
  isDark: boolean;
  readingScale: number;
}

const ThemeContext = createContext<Theme>({ colors: LIGHT_COLORS, isDark: false, readingScale: 1 });

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { themeMode, readingSize } = useAppSelector(selectSettings);
  const systemScheme = useColorScheme();
  const isDark = (themeMode === 'system' ? systemScheme : themeMode) === 'dark';
  const theme = useMemo(
    () => ({
      colors: isDark ? DARK_COLORS : LIGHT_COLORS,
      isDark,
      readingScale: READING_SCALES[readingSize],
    }),
    [isDark, readingSize],
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

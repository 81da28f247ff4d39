import { use, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SkyHeightContext } from '../../contexts/SkyHeightContext';
import { useTheme } from '../../contexts/ThemeContext';
import { radii, spacing } from '../../theme';

interface PaintingPanelProps {
  /** Drawn at the top, over the sky. */
  heading: ReactNode;
  color?: 'surface' | 'background';
  children: ReactNode;
}

/** A heading in the sky and a panel at the bottom, which scroll together when they overflow. */
export function PaintingPanel({
  heading,
  color = 'surface',
  children,
}: PaintingPanelProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const setSkyHeight = use(SkyHeightContext);

  return (
    <ScrollView
      bounces={false}
      overScrollMode="never"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <View style={styles.sky}>
        <View onLayout={({ nativeEvent }) => setSkyHeight(insets.top + nativeEvent.layout.height)}>
          {heading}
        </View>
      </View>
      <View style={[styles.panel, { backgroundColor: colors[color] }]}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  sky: { flexGrow: 1, paddingBottom: spacing.xl },
  panel: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
});

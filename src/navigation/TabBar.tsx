import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../components/common/Icon';
import { Text } from '../components/common/Text';
import { Touchable } from '../components/common/Touchable';
import { ActiveTimerBar } from '../components/timer/ActiveTimerBar';
import { useTheme } from '../contexts/ThemeContext';
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';
import { MAX_DENSE_FONT_SCALE, radii, spacing } from '../theme';
import type { TabParamList } from '../types/navigation';

const TAB_ICONS = {
  Today: 'sunny',
  Journal: 'book',
  Trail: 'trail-sign',
  Year: 'calendar',
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isNarrow = useIsNarrowScreen();

  return (
    <View style={{ backgroundColor: colors.surface, paddingBottom: insets.bottom }}>
      <ActiveTimerBar />
      <View
        role="tablist"
        style={[styles.tabs, !isNarrow && styles.inset, { borderColor: colors.border }]}
      >
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParamList;
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'textSecondary';

          function selectTab(): void {
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!isSelected) navigation.navigate(name, route.params);
          }

          return (
            <Touchable
              key={route.key}
              role="tab"
              label={t(`tabs.${name}`)}
              aria-selected={isSelected}
              onPress={selectTab}
              style={styles.tab}
            >
              <View
                style={[
                  styles.pill,
                  { backgroundColor: isSelected ? colors.primaryContainer : colors.surface },
                ]}
              >
                <Icon
                  name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
                  color={color}
                />
              </View>
              <Text
                variant={isSelected ? 'captionStrong' : 'caption'}
                color={color}
                isCentered
                maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
              >
                {t(`tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', borderTopWidth: 1 },
  inset: { paddingHorizontal: spacing.xl },
  tab: { flex: 1, alignItems: 'center', gap: 1, paddingTop: spacing.xs, paddingBottom: 2 },
  pill: {
    width: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});

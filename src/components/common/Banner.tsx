import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radii, spacing } from '../../theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: IconName;
  title?: string;
  message: string;
  tone?: 'primary' | 'secondary' | 'error';
  action?: { label: string; icon?: IconName; onPress: () => void };
}

export function Banner({ icon, title, message, tone = 'primary', action }: BannerProps): ReactNode {
  const { colors } = useTheme();

  useAnnouncement(tone === 'error' ? (title ?? message) : title);

  return (
    <View style={[styles.banner, { backgroundColor: colors[`${tone}Container`] }]}>
      <Icon name={icon} size={22} color={tone} />
      <View style={styles.texts}>
        {title !== undefined && <Text variant="label">{title}</Text>}
        <Text variant="bodySmall">{message}</Text>
        {action && (
          <Touchable label={action.label} onPress={() => action.onPress()} style={styles.action}>
            <Text variant="label" color={tone} style={styles.actionLabel}>
              {action.label}
            </Text>
            {action.icon && <Icon name={action.icon} size={18} color={tone} />}
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radii.card,
  },
  texts: { flex: 1, gap: 2 },
  action: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: -10 },
  actionLabel: { flexShrink: 1 },
});

import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import appIcon from '../../../assets/icons/icon.png';
import { useTheme } from '../../contexts/ThemeContext';
import { parseReminderTime } from '../../domain/reminderSettings';
import { useFormatters } from '../../hooks/useFormatters';
import { useProgress } from '../../hooks/useProgress';
import { useStepLookup } from '../../hooks/useStepLookup';
import { formatReminderText } from '../../i18n/reminderText';
import { radii, sizes, spacing } from '../../theme';
import { Text } from '../common/Text';

interface ReminderPreviewProps {
  /** `HH:mm`. */
  time: string;
}

/** Today's morning reminder, drawn like a system notification. */
export function ReminderPreview({ time }: ReminderPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatTimeOfDay } = useFormatters();
  const { displayedStep } = useProgress();
  const lookUpStep = useStepLookup();
  const step = displayedStep && lookUpStep(displayedStep);
  const { title, body } = formatReminderText(t, 'morning', step);
  const { hour, minute } = parseReminderTime(time);

  return (
    <View accessible style={[styles.notification, { borderColor: colors.border }]}>
      <Image source={appIcon} accessibilityLabel="" style={styles.icon} />
      <View style={styles.texts}>
        <View style={styles.heading}>
          <Text variant="labelSmall" style={styles.texts}>
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatTimeOfDay(hour, minute)}
          </Text>
        </View>
        <Text variant="bodySmall" language={step?.language}>
          {body}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notification: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  icon: { width: sizes.iconTile, height: sizes.iconTile, borderRadius: radii.tile },
  texts: { flex: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});

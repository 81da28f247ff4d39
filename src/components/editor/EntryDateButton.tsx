import { isSameYear } from 'date-fns/isSameYear';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { parseLocalDate } from '../../domain/localDate';
import { useFormatters } from '../../hooks/useFormatters';
import { MAX_COMPACT_FONT_SCALE, spacing } from '../../theme';
import type { LocalDate } from '../../types/time';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

/** Longer than the gap between keystrokes, so that "Saved" does not blink while the user types. */
const SAVED_LABEL_DELAY_MS = 700;

interface EntryDateButtonProps {
  localDate: LocalDate;
  today: LocalDate;
  isSaved: boolean;
  onPress: () => void;
}

export function EntryDateButton({
  localDate,
  today,
  isSaved,
  onPress,
}: EntryDateButtonProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isThisYear = isSameYear(parseLocalDate(localDate), parseLocalDate(today));
  const labelParts = [t('editor.changeDate'), formatDate(localDate, 'full')];
  if (isSaved) labelParts.push(t('editor.saved'));

  return (
    <Touchable label={labelParts.join(', ')} onPress={() => onPress()} style={styles.button}>
      <View style={styles.row}>
        <Text
          variant="label"
          isCentered
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.date}
        >
          {formatDate(localDate, isThisYear ? 'shortWeekdayDate' : 'medium')}
        </Text>
        <Icon name="chevron-down" size={14} color="textSecondary" />
      </View>
      <View style={styles.status}>
        {isSaved && (
          <Animated.View entering={FadeIn.delay(SAVED_LABEL_DELAY_MS)} style={styles.row}>
            <Icon name="checkmark" size={13} color="textSecondary" />
            <Text
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {t('editor.saved')}
            </Text>
          </Animated.View>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: '100%', alignItems: 'center', paddingTop: spacing.sm },
  row: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  date: { flexShrink: 1 },
  // Reserves the label's height at `MAX_COMPACT_FONT_SCALE`, so that the page below never moves.
  status: { minHeight: spacing.xl },
});

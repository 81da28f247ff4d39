import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DateTimePrompt, type DateTimePromptProps } from './DateTimePrompt';
import { RowContent } from './RowContent';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useTheme } from '../../contexts/ThemeContext';
import { toLocalDate } from '../../domain/localDate';
import { useFormatters } from '../../hooks/useFormatters';
import { radii, spacing } from '../../theme';

type DateTimeRowProps = Omit<DateTimePromptProps, 'onClose'>;

/** A row that shows a date or a time, and opens the system picker. */
export function DateTimeRow(props: DateTimeRowProps): ReactNode {
  const { title, mode, value } = props;
  const { colors } = useTheme();
  const { formatDate, formatTime } = useFormatters();
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  const valueText =
    mode === 'date' ? formatDate(toLocalDate(value), 'medium') : formatTime(value.getTime());

  return (
    <>
      <Touchable label={`${title}, ${valueText}`} onPress={() => setIsPromptOpen(true)}>
        <RowContent
          title={title}
          accessory={
            <View style={[styles.value, { backgroundColor: colors.primaryContainer }]}>
              <Text variant="label" color="primary" isCentered>
                {valueText}
              </Text>
            </View>
          }
        />
      </Touchable>
      {isPromptOpen && <DateTimePrompt {...props} onClose={() => setIsPromptOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  value: {
    maxWidth: '65%',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.tile,
  },
});

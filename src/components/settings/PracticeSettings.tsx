import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_DAY_START_HOUR } from '../../constants/limits';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/selectors';
import { settingsChanged } from '../../store/slices/settings';
import { spacing } from '../../theme';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { OptionRow } from '../common/OptionRow';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { RemindersRow } from '../reminders/RemindersRow';

import { TargetSheet } from './TargetSheet';

export function PracticeSettings(): ReactNode {
  const { t } = useTranslation();
  const { formatTimeOfDay } = useFormatters();
  const { targetMinutes, dayStartHour } = useAppSelector(selectSettings);
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const [isTargetSheetOpen, setIsTargetSheetOpen] = useState(false);
  const dayStartOptions = Array.from({ length: MAX_DAY_START_HOUR + 1 }, (_, hour) => ({
    value: hour,
    label: formatTimeOfDay(hour, 0),
  }));

  return (
    <Section title={t('step.practice')}>
      <ListGroup>
        <ListRow
          icon="timer-outline"
          title={t('settings.target')}
          value={t('units.minutesShort', { minutes: targetMinutes })}
          onPress={() => setIsTargetSheetOpen(true)}
        />
        <RemindersRow />
        <ListRow
          icon="grid-outline"
          title={t('widgets.title')}
          onPress={() => navigation.navigate('Widgets')}
        />
        <OptionRow
          icon="moon-outline"
          title={t('settings.dayStart')}
          options={dayStartOptions}
          value={dayStartHour}
          onChange={(hour) => dispatch(settingsChanged({ dayStartHour: hour }))}
        >
          <Text variant="bodySmall" color="textSecondary" style={styles.description}>
            {t('settings.dayStartDescription')}
          </Text>
        </OptionRow>
      </ListGroup>
      {isTargetSheetOpen && <TargetSheet onClose={() => setIsTargetSheetOpen(false)} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  description: { marginHorizontal: spacing.sm },
});

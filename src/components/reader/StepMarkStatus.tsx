import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getStepIndex } from '../../domain/course';
import { useFormatters } from '../../hooks/useFormatters';
import { useMarkStepDone } from '../../hooks/useMarkStepDone';
import { useProgress } from '../../hooks/useProgress';
import { useListStepDoneDatesQuery } from '../../store/api/progress';
import { spacing } from '../../theme';
import type { StepRef } from '../../types/course';
import { Button } from '../common/Button';
import { Text } from '../common/Text';

interface StepMarkStatusProps {
  step: StepRef;
}

/** When the step was last done, and a button to mark a step that the user has reached. */
export function StepMarkStatus({ step }: StepMarkStatusProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { today, displayedStep } = useProgress();
  const { currentData: doneDates } = useListStepDoneDatesQuery(step);
  const markStepDone = useMarkStepDone();
  if (!doneDates) return null;
  const [latestDate] = doneDates;
  const isAhead = displayedStep !== null && getStepIndex(step) > getStepIndex(displayedStep);
  const canMark = !doneDates.includes(today) && (!isAhead || latestDate !== undefined);

  return (
    <View style={styles.status}>
      {latestDate !== undefined && (
        <Text aria-live="polite" variant="bodySmall" color="textSecondary" isCentered>
          {t('reader.doneOn', { date: formatDate(latestDate, 'medium') })}
        </Text>
      )}
      {canMark && (
        <Button
          label={t('reader.markToday')}
          icon="checkmark-circle-outline"
          variant="text"
          onPress={() => markStepDone(step)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { padding: spacing.lg },
});

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { toDisplayHours } from '../../domain/practiceRing';
import { useGetCourseTotalsQuery } from '../../store/api/progress';
import { sizes, spacing } from '../../theme';
import type { Series } from '../../types/course';
import { Button } from '../common/Button';
import { PaintingPanel } from '../common/PaintingPanel';
import { SettingsButton } from '../common/SettingsButton';
import { SkyTitle } from '../common/SkyTitle';
import { Statistics } from '../common/Statistics';
import { Text } from '../common/Text';
import { RestartDialog } from '../settings/RestartDialog';

export function CourseComplete(): ReactNode {
  const { t } = useTranslation();
  const { data: totals } = useGetCourseTotalsQuery();
  const [seriesToRepeat, setSeriesToRepeat] = useState<Series | null>(null);
  const { stepCount = 0, entryCount = 0, practisedSec = 0 } = totals ?? {};
  const hours = toDisplayHours(practisedSec);

  return (
    <PaintingPanel
      heading={
        <>
          <View style={styles.header}>
            <SettingsButton variant="overPainting" />
          </View>
          <SkyTitle overline={t('complete.overline')} title={t('complete.title')} />
        </>
      }
    >
      <View style={styles.content}>
        <Text variant="reading" isCentered>
          {t('complete.message')}
        </Text>
        {totals && (
          <Statistics
            isNested
            statistics={[
              { value: stepCount, label: t('statistics.steps', { count: stepCount }) },
              { value: hours, label: t('statistics.hours', { count: hours }) },
              { value: entryCount, label: t('statistics.entries', { count: entryCount }) },
            ]}
          />
        )}
        <View style={styles.buttons}>
          <Button label={t('complete.repeatMain')} onPress={() => setSeriesToRepeat('main')} />
          <Button
            label={t('complete.repeatContinuation')}
            variant="text"
            onPress={() => setSeriesToRepeat('continuation')}
          />
        </View>
      </View>
      {seriesToRepeat && (
        <RestartDialog series={seriesToRepeat} onClose={() => setSeriesToRepeat(null)} />
      )}
    </PaintingPanel>
  );
}

const styles = StyleSheet.create({
  header: {
    height: sizes.header,
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: 20, paddingBottom: spacing.md },
  buttons: { gap: 6 },
});

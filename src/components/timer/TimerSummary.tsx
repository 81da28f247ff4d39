import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MS_PER_SECOND } from '../../constants/time';
import { toDisplayMinutes } from '../../domain/practiceRing';
import { canExtendTimer } from '../../domain/timer';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { formatStepLabel } from '../../i18n/steps';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectHasUnsavedSessions } from '../../store/slices/timer';
import { extendPractice } from '../../store/thunks/timer';
import { spacing } from '../../theme';
import type { Timer } from '../../types/timer';
import { Button } from '../common/Button';
import { Footer } from '../common/Footer';
import { PaintingPanel } from '../common/PaintingPanel';
import { SkyTitle } from '../common/SkyTitle';
import { Text } from '../common/Text';

import { PracticeTotalCard } from './PracticeTotalCard';
import { SaveErrorBanner } from './SaveErrorBanner';
import { SoundErrorBanner } from './SoundErrorBanner';

interface TimerSummaryProps {
  timer: Timer;
}

export function TimerSummary({ timer }: TimerSummaryProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const isUnsaved = useAppSelector(selectHasUnsavedSessions);
  const saveError = useAppSelector((state) => state.timer.saveError);
  const { step, sessionId } = timer.plan;
  const stepLabel = formatStepLabel(t, step);
  const title = t('timer.summary', { count: toDisplayMinutes(timer.elapsedMs / MS_PER_SECOND) });

  useAnnouncement(title);

  return (
    <PaintingPanel
      heading={
        <View style={styles.heading}>
          <SkyTitle
            overline={isUnsaved ? stepLabel : `${stepLabel} · ${t('timer.saved')}`}
            title={title}
          />
        </View>
      }
    >
      <View style={styles.content}>
        <SoundErrorBanner />
        {saveError ? <SaveErrorBanner error={saveError} /> : <PracticeTotalCard />}
        <Text variant="subtitle" isCentered style={styles.prompt}>
          {t('timer.prompt')}
        </Text>
      </View>
      <Footer>
        <Button
          label={t('timer.writeNow')}
          icon="create-outline"
          onPress={() => navigation.replace('Editor', { step, sessionId })}
        />
        <View style={styles.secondaryActions}>
          {canExtendTimer(timer) && (
            <Button
              label={t('timer.keepSitting')}
              variant="text"
              onPress={() => dispatch(extendPractice())}
              style={styles.secondaryAction}
            />
          )}
          <Button
            label={t('timer.backToToday')}
            variant="text"
            onPress={() => navigation.popTo('Tabs', { screen: 'Today' })}
            style={styles.secondaryAction}
          />
        </View>
      </Footer>
    </PaintingPanel>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.xxl },
  content: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.sm },
  prompt: { marginVertical: spacing.lg },
  secondaryActions: { flexDirection: 'row', flexWrap: 'wrap' },
  secondaryAction: { flexGrow: 1, flexShrink: 1 },
});

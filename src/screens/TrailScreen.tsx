import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../components/common/IconButton';
import { ProgressBar } from '../components/common/ProgressBar';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { SettingsButton } from '../components/common/SettingsButton';
import { Text } from '../components/common/Text';
import { PositionCard } from '../components/trail/PositionCard';
import { TrailMap, type TrailMapHandle } from '../components/trail/TrailMap';
import { STEP_COUNTS } from '../domain/course';
import { useProgress } from '../hooks/useProgress';
import { MAX_COMPACT_FONT_SCALE } from '../theme';
import type { StepRef } from '../types/course';
import type { TabScreenProps } from '../types/navigation';

const LAST_STEP: StepRef = { series: 'continuation', number: STEP_COUNTS.continuation };

export function TrailScreen({ route, navigation }: TabScreenProps<'Trail'>): ReactNode {
  const { t } = useTranslation();
  const { progress, displayedStep } = useProgress();
  const mapRef = useRef<TrailMapHandle>(null);
  const requestedStageNumber = route.params?.stageNumber;
  const step = displayedStep ?? LAST_STEP;
  const stepCount = STEP_COUNTS[step.series];
  const positionText = displayedStep
    ? t(`trail.position.${step.series}`, { number: step.number, stepCount })
    : t('complete.title');

  useEffect(() => {
    if (requestedStageNumber === undefined) return;
    mapRef.current?.scrollToStage(requestedStageNumber);
    navigation.setParams({ stageNumber: undefined });
  }, [navigation, requestedStageNumber]);

  return (
    <Screen color="surface">
      <ScreenHeader
        title={t('tabs.Trail')}
        start={
          <IconButton
            icon="locate-outline"
            label={t('trail.showPosition')}
            onPress={() => mapRef.current?.scrollToPosition()}
          />
        }
        end={<SettingsButton />}
      >
        <Text
          variant="caption"
          color="textSecondary"
          isCentered
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {positionText}
        </Text>
      </ScreenHeader>
      <ProgressBar ratio={step.number / stepCount} label={positionText} height={2} />
      <TrailMap
        ref={mapRef}
        positionStep={step}
        isContinuationUnlocked={progress.continuationUnlocked}
      />
      {displayedStep && <PositionCard stepRef={displayedStep} positionText={positionText} />}
    </Screen>
  );
}

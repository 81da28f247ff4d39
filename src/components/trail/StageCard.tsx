import { Image } from 'expo-image';
import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listStageSteps } from '../../domain/trail';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useStepLookup } from '../../hooks/useStepLookup';
import { useStepStatusLookup } from '../../hooks/useStepStatusLookup';
import { radii, spacing } from '../../theme';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { IconButton } from '../common/IconButton';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { StepRow } from '../reader/StepRow';

import { describeStepStatus } from './describeStepStatus';
import { STAGE_IMAGES } from './trailImages';

interface StageCardProps {
  stageNumber: number;
}

/** A stage's progress. Pressing it shows the stage on the map; expanding it lists its steps. */
export function StageCard({ stageNumber }: StageCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasLargeText = useHasLargeText();
  const lookUpStatus = useStepStatusLookup();
  const [isExpanded, setIsExpanded] = useState(false);
  const steps = listStageSteps(stageNumber);
  const { stageName, language, number: firstNumber } = useStepLookup()(steps[0]);
  const statuses = steps.map(lookUpStatus);
  const coveredCount = statuses.filter((status) => status === 'done' || status === 'passed').length;
  const positionText = statuses.includes('current') ? t('trail.status.current') : null;
  const rangeText = t('step.range', { firstNumber, lastNumber: firstNumber + steps.length - 1 });
  const progressText = t('trail.stageProgress', { coveredCount, stepCount: steps.length });

  return (
    <Card>
      <View style={styles.header}>
        <Touchable
          label={[stageName, rangeText, progressText, positionText].filter(Boolean).join(', ')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Trail', params: { stageNumber } })}
          style={styles.stage}
        >
          {!hasLargeText && (
            <Image
              accessibilityLabel=""
              source={STAGE_IMAGES[stageNumber - 1]}
              style={styles.picture}
            />
          )}
          <View style={styles.texts}>
            {positionText !== null && (
              <Text variant="overline" color="primary">
                {positionText}
              </Text>
            )}
            <Text variant="stepTitle" language={language}>
              {stageName}
            </Text>
            <Text variant="caption" color="textSecondary" style={styles.range}>
              {rangeText}
            </Text>
            <ProgressBar ratio={coveredCount / steps.length} label={progressText} height={4} />
          </View>
        </Touchable>
        <IconButton
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={`${isExpanded ? t('trail.hideSteps') : t('trail.showSteps')}, ${stageName}`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </View>
      {isExpanded && (
        <View style={styles.steps}>
          {steps.map((step) => (
            <Fragment key={step.number}>
              <Divider />
              <StepRow stepRef={step} detail={describeStepStatus(t, step, lookUpStatus(step))} />
            </Fragment>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.xs },
  stage: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 10 },
  picture: { width: 72, height: 72, borderRadius: radii.tile },
  texts: { flex: 1 },
  range: { marginBottom: spacing.sm },
  steps: { paddingHorizontal: spacing.lg },
});

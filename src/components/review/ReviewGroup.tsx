import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { toDisplayMinutes } from '../../domain/practiceRing';
import { sumReviewedSteps, type ReviewedStep } from '../../domain/review';
import { useStepLookup } from '../../hooks/useStepLookup';
import { spacing } from '../../theme';
import { Icon } from '../common/Icon';
import { RowContent } from '../common/RowContent';
import { Touchable } from '../common/Touchable';

import { ReviewedSteps } from './ReviewedSteps';

interface ReviewGroupProps {
  unit: 'week' | 'stage';
  steps: ReviewedStep[];
}

export function ReviewGroup({ unit, steps }: ReviewGroupProps): ReactNode {
  const { t } = useTranslation();
  const lookUpStep = useStepLookup();
  const [isExpanded, setIsExpanded] = useState(false);
  const [firstStep] = steps;
  if (!firstStep) return null;
  const { practisedSec, entryIds } = sumReviewedSteps(steps);
  const title =
    unit === 'stage'
      ? lookUpStep(firstStep).stageName
      : t('step.range', { firstNumber: firstStep.number, lastNumber: steps.at(-1)?.number });
  const subtitle = [
    t('units.minutes', { count: toDisplayMinutes(practisedSec) }),
    t('units.entries', { count: entryIds.length }),
  ].join(' · ');

  return (
    <>
      <Touchable
        label={`${title}, ${subtitle}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <RowContent
          title={title}
          subtitle={subtitle}
          accessory={
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              size={18}
              color="textSecondary"
            />
          }
        />
      </Touchable>
      {isExpanded && (
        <View style={styles.steps}>
          <ReviewedSteps steps={steps} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  steps: { padding: spacing.sm, paddingTop: 0 },
});

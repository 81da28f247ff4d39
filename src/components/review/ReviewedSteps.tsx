import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { toDisplayMinutes } from '../../domain/practiceRing';
import { sumReviewedSteps, type ReviewedStep } from '../../domain/review';
import { spacing } from '../../theme';
import { Divider } from '../common/Divider';
import { EntryCards } from '../journal/EntryCards';
import { StepRow } from '../reader/StepRow';
import { WritingPart } from '../reader/WritingPart';

interface ReviewedStepsProps {
  steps: ReviewedStep[];
}

export function ReviewedSteps({ steps }: ReviewedStepsProps): ReactNode {
  const { t } = useTranslation();
  const { entryIds } = sumReviewedSteps(steps);

  function describeActivity(step: ReviewedStep): string {
    const minutes = toDisplayMinutes(step.practisedSec);
    return [
      minutes > 0 && t('units.minutes', { count: minutes }),
      step.entryIds.length > 0 && t('units.entries', { count: step.entryIds.length }),
    ]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <View style={styles.group}>
      <View style={styles.steps}>
        {steps.map((step, index) => (
          <Fragment key={step.number}>
            {index > 0 && <Divider />}
            <StepRow stepRef={step} detail={describeActivity(step)} />
          </Fragment>
        ))}
      </View>
      {entryIds.length > 0 && (
        <WritingPart icon="create-outline" title={t('review.entries')}>
          <EntryCards entryIds={entryIds} isNested />
        </WritingPart>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
  steps: { marginHorizontal: spacing.sm },
});

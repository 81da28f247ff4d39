import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { toDisplayMinutes } from '../../domain/practiceRing';
import { groupReviewedSteps, sumReviewedSteps } from '../../domain/review';
import { useGetReviewQuery } from '../../store/api/reviews';
import { spacing } from '../../theme';
import type { StepRef } from '../../types/course';
import { ErrorBanner } from '../common/ErrorBanner';
import { ListGroup } from '../common/ListGroup';
import { Statistics } from '../common/Statistics';

import { ReviewedSteps } from './ReviewedSteps';
import { ReviewGroup } from './ReviewGroup';

interface ReviewSummaryProps {
  reviewStep: StepRef;
}

export function ReviewSummary({ reviewStep }: ReviewSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { currentData: steps, error, refetch } = useGetReviewQuery(reviewStep);
  if (!steps) return error && <ErrorBanner onRetry={refetch} />;
  const { practisedSec, entryIds } = sumReviewedSteps(steps);
  const minutes = toDisplayMinutes(practisedSec);
  const { unit, groups } = groupReviewedSteps(steps);

  return (
    <View style={styles.summary}>
      <Statistics
        isNested
        statistics={[
          { value: steps.length, label: t('statistics.steps', { count: steps.length }) },
          { value: minutes, label: t('statistics.minutes', { count: minutes }) },
          { value: entryIds.length, label: t('statistics.entries', { count: entryIds.length }) },
        ]}
      />
      {groups.length === 1 ? (
        <ReviewedSteps steps={steps} />
      ) : (
        <ListGroup isNested hasIcons={false}>
          {groups.map((group, index) => (
            <ReviewGroup key={index} unit={unit} steps={group} />
          ))}
        </ListGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
});
